import { once } from 'node:events';

import { createSiteApp } from '../../functions/src/handlers/createSiteApp.js';
import { createTestServer } from './functions.js';

/**
 * A test server whose `site` function listens on a free loopback port for the calling test file.
 * Tests can change its `config`, which is restored before each test.
 */
export function createTestServerWithSite(overrides) {
  const server = createTestServer({ getConfig: () => server.config, ...overrides });
  let listener;

  beforeAll(async () => {
    listener = createSiteApp(server.dependencies).listen(0, '127.0.0.1');
    await once(listener, 'listening');
  });
  beforeEach(() => {
    const site = { url: `http://127.0.0.1:${listener.address().port}` };
    server.config = { ...JSON.parse(process.env.METWELL_CONFIG), site };
  });
  afterAll(() => listener.close());
  return server;
}
