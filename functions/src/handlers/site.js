import { onRequest } from 'firebase-functions/https';
import once from 'lodash/once.js';

/** Public pages, OAuth callbacks and store notifications. Its routes load on the first request. */
export function site(dependencies) {
  const loadApp = once(async () => {
    const { createSiteApp } = await import('./createSiteApp.js');
    return createSiteApp(dependencies);
  });
  return onRequest(async (request, response) => {
    const app = await loadApp();
    app(request, response);
  });
}
