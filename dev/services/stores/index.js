import { Router, urlencoded } from 'express';
import startCase from 'lodash/startCase.js';

import { compileTemplate } from '../../../functions/src/renderers/pages/compileTemplate.js';
import { sendFakePage } from '../providerKit/sendFakePage.js';
import { createFakePlayStore } from './createFakePlayStore.js';
import { deliverNotification } from './deliverNotification.js';
import { SUBSCRIPTION_EVENTS } from './subscriptionEvents.js';

const EVENTS = Object.keys(SUBSCRIPTION_EVENTS).map((name) => ({ name, label: startCase(name) }));

const renderSubscriptions = compileTemplate(`
<p class="secondary">Buy a plan in the app; nothing is charged. Each button changes the subscription and notifies Metwell.</p>
{{#each subscriptions}}
<article class="panel">
  <b>{{productId}}</b>
  <span class="secondary">{{state}} until {{endsAt}}, {{#if isRenewing}}renews{{else}}does not renew{{/if}}</span>
  <form class="actions" method="post">
    <input type="hidden" name="token" value="{{token}}">
    {{#each ../events}}<button class="button" name="event" value="{{name}}">{{label}}</button>{{/each}}
  </form>
</article>
{{/each}}`);

/**
 * The store of the development app on every platform, with a page that manages its subscriptions.
 * The fake App Store, whose receipts an app cannot sign, runs in the billing tests.
 */
export function createService({ baseUrl, siteUrl }) {
  const store = createFakePlayStore({ baseUrl: `${baseUrl}/google`, siteUrl });
  const router = Router().use('/google', store.router);

  router.get('/', (request, response) => {
    const subscriptions = [...store.subscriptions].reverse().map(([token, subscription]) => ({
      ...subscription,
      token,
      endsAt: new Date(subscription.endsMs).toUTCString(),
    }));
    sendFakePage(response, {
      title: 'Fake store',
      body: renderSubscriptions({ subscriptions, events: EVENTS }),
    });
  });

  router.post('/', urlencoded(), async ({ body }, response) => {
    const subscription = store.subscriptions.get(body.token);
    if (!subscription) return response.sendStatus(404);
    Object.assign(subscription, SUBSCRIPTION_EVENTS[body.event](subscription, Date.now()));
    await deliverNotification(store.createNotification(body.token));
    response.redirect(303, baseUrl);
  });

  return { router, config: { playStore: { ...store.config, managementUrl: baseUrl } } };
}
