import { Router, urlencoded } from 'express';
import pickBy from 'lodash/pickBy.js';

import { sendSignInExpiredPage } from '../../renderers/pages/sendSignInExpiredPage.js';
import { PRIVATE_RESPONSE_HEADERS } from '../../renderers/pages/sendPage.js';
import { finishAuthorization } from '../../services/providerSignIn/authorization.js';

/** The providers' redirect URI. Apple posts a form to it; Google and Microsoft use the query. */
export function createSignInRouter(dependencies) {
  async function handleCallback(request, response) {
    const callback = pickBy(
      { ...request.query, ...request.body },
      (value) => typeof value === 'string',
    );
    const returnUrl = await finishAuthorization(
      dependencies,
      request.params.providerName,
      callback,
    );
    if (returnUrl) response.set(PRIVATE_RESPONSE_HEADERS).redirect(303, returnUrl);
    else sendSignInExpiredPage(request, response);
  }

  const router = Router();
  router
    .route('/sign-in/:providerName/callback')
    .get(handleCallback)
    .post(urlencoded(), handleCallback);
  return router;
}
