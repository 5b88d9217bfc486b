import { CRM_NAMES } from '@metwell/core/crm/providers';
import { Router } from 'express';
import mapValues from 'lodash/mapValues.js';

import { compileTemplate } from '../../../functions/src/renderers/pages/compileTemplate.js';
import { DEFAULT_ACCOUNT_NAME } from '../providerKit/createFakeOAuthServer.js';
import { sendFakePage } from '../providerKit/sendFakePage.js';
import { createFakeCrm } from './createFakeCrm.js';

const renderCrms = compileTemplate(`
<p class="secondary">Connect a CRM under Me, CRM and imports, then send a contact. This page refreshes itself.</p>
{{#each crms}}
<section>
  <h2>{{name}} <span class="secondary">{{#if isConnected}}connected{{else}}not connected{{/if}}</span></h2>
  {{#if isConnected}}
  <form method="post" action="{{revokeUrl}}"><button class="button">Revoke Metwell's access</button></form>
  {{/if}}
  {{#each people}}
  <article class="panel">
    <b>{{name}}</b>
    <span class="secondary">{{company}} {{email}} {{phone}} (id {{id}})</span>
    {{#each notes}}<p class="note">{{this}}</p>{{/each}}
  </article>
  {{/each}}
</section>
{{/each}}`);

/** The four fake CRMs, and a page that lists the records of their default account. */
export function createService({ baseUrl, siteUrl }) {
  const crms = mapValues(CRM_NAMES, (name, provider) =>
    createFakeCrm({ provider, baseUrl: `${baseUrl}/${provider}`, siteUrl }),
  );
  const router = Router();

  router.get('/', (request, response) => {
    const summaries = Object.entries(crms).map(([provider, crm]) => ({
      name: CRM_NAMES[provider],
      isConnected: crm.oauth.listGrants(DEFAULT_ACCOUNT_NAME).length > 0,
      revokeUrl: `${baseUrl}/${provider}/accounts/${DEFAULT_ACCOUNT_NAME}/revoke`,
      people: crm.listPeople(DEFAULT_ACCOUNT_NAME).reverse(),
    }));
    sendFakePage(response, {
      title: 'Fake CRMs',
      body: renderCrms({ crms: summaries }),
      refreshSeconds: 3,
    });
  });

  for (const [provider, crm] of Object.entries(crms)) {
    router.use(`/${provider}`, crm.router);
    router.get(`/${provider}/accounts/:name/people`, ({ params }, response) =>
      response.json(crm.listPeople(params.name)),
    );
    router.post(`/${provider}/accounts/:name/revoke`, ({ params }, response) => {
      crm.oauth.revokeGrants(params.name);
      response.redirect(303, baseUrl);
    });
  }

  return { router, config: { integrations: mapValues(crms, 'config') } };
}
