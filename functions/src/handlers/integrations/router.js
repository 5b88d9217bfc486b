import { Router } from 'express';
import { z } from 'zod';

import { sendLinkUnavailablePage } from '../../renderers/pages/sendLinkUnavailablePage.js';
import { PRIVATE_RESPONSE_HEADERS } from '../../renderers/pages/sendPage.js';
import { CALLBACK_PATH, receiveCallback } from '../../services/integrations/authorization.js';

const callbackSchema = z
  .object({
    state: z.string(),
    code: z.string().max(4_000).optional(),
    'accounts-server': z.string().max(200).optional(),
  })
  .transform(({ state, code, 'accounts-server': accountsUrl }) => ({ state, code, accountsUrl }));

export function createIntegrationsRouter(dependencies) {
  return Router().get(CALLBACK_PATH, async (request, response) => {
    const { data: callback } = callbackSchema.safeParse(request.query);
    const appUrl = callback && (await receiveCallback(dependencies, callback));
    if (!appUrl) return sendLinkUnavailablePage(request, response);
    response.set(PRIVATE_RESPONSE_HEADERS).redirect(appUrl);
  });
}
