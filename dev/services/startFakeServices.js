import { once } from 'node:events';

import express from 'express';
import merge from 'lodash/merge.js';

import * as companySites from './companySites/index.js';
import * as contactImports from './contactImports/index.js';
import * as crm from './crm/index.js';
import * as identityProviders from './identityProviders/index.js';
import { startMailCatcher } from './mail/startMailCatcher.js';
import * as stores from './stores/index.js';
import * as wallet from './wallet/index.js';

const SERVICES = { companySites, contactImports, crm, identityProviders, stores, wallet };

/**
 * Serves the fake of every outside service from one port, each under its own name.
 * Returns the functions configuration that points the real clients at them.
 */
export async function startFakeServices({ listenHost, servicesUrl, siteUrl, onMail }) {
  const mailCatcher = await startMailCatcher({ onMail });
  const app = express().use('/mail', mailCatcher.router);
  const config = {
    ...mailCatcher.config,
    site: { url: siteUrl },
    signIn: { codeSecret: 'development-only-secret-for-email-codes' },
  };

  for (const [name, { createService }] of Object.entries(SERVICES)) {
    const service = await createService({ baseUrl: `${servicesUrl}/${name}`, siteUrl });
    if (service.router) app.use(`/${name}`, service.router);
    merge(config, service.config);
  }

  const server = app.listen(new URL(servicesUrl).port, listenHost);
  // Closing an idle socket can race with a busy client's next request on it.
  server.keepAliveTimeout = 0;
  await once(server, 'listening');
  return {
    config,
    stop() {
      mailCatcher.stop();
      server.close();
      server.closeAllConnections();
    },
  };
}
