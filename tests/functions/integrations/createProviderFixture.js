import { randomBytes } from 'node:crypto';
import { once } from 'node:events';

import express from 'express';

import { createSiteApp } from '../../../functions/src/handlers/createSiteApp.js';
import { createTestServer } from '../../support/functions.js';

export const RETURN_URL = 'metwell://integrations';

/**
 * The functions, the `site` routes and fake providers in this process, on a virtual clock that
 * `sleep` advances at once. Call it at the top of a test file; it registers its own hooks.
 */
export function createProviderFixture() {
  let currentMs = Date.parse('2027-02-16T09:00:00Z');
  let httpServer;
  const app = express();
  const config = {
    oauth: { tokenEncryptionKey: randomBytes(32).toString('base64') },
    integrations: {},
  };
  const getOrigin = () => `http://127.0.0.1:${httpServer.address().port}`;

  const fixture = {
    ...createTestServer({
      getConfig: () => config,
      getCurrentTime: () => new Date(currentMs),
      async sleep(durationMs) {
        fixture.sleepDurations.push(durationMs);
        fixture.advanceTime(durationMs);
      },
    }),
    config,
    sleepDurations: [],

    advanceTime(durationMs) {
      currentMs += durationMs;
    },

    mountFake(provider, createFake) {
      const baseUrl = `${getOrigin()}/${provider}`;
      const fake = createFake({
        provider,
        baseUrl,
        siteUrl: config.site.url,
        getCurrentMs: () => currentMs,
      });
      app.use(`/${provider}`, fake.router);
      return fake;
    },
  };

  beforeAll(async () => {
    httpServer = app.use('/site', createSiteApp(fixture.dependencies)).listen(0, '127.0.0.1');
    await once(httpServer, 'listening');
    config.site = { url: `${getOrigin()}/site` };
  });
  beforeEach(() => {
    fixture.sleepDurations = [];
  });
  afterAll(() => {
    httpServer.close().closeAllConnections();
  });
  return fixture;
}
