import path from 'node:path';
import { fileURLToPath } from 'node:url';

import express from 'express';
import * as logger from 'firebase-functions/logger';

import { createRequestCounter } from '../services/rateLimits.js';
import { createAccountRouter } from './account/router.js';
import { createBillingRouter } from './billing/router.js';
import { createEventsRouter } from './events/router.js';
import { getClientAddress } from './getClientAddress.js';
import { createIntegrationsRouter } from './integrations/router.js';

const FONT_DIRECTORY = path.resolve(fileURLToPath(import.meta.url), '../../renderers/pages/fonts');
const MAX_BODY_BYTES = 100_000;
// A speaker's whole audience can open a card from one IP address.
export const REQUEST_LIMIT = { name: 'siteRequests', maxCount: 3_000, windowSeconds: 60 };
const HTTP_STATUS_BY_REASON = { rateLimited: 429, notConfigured: 404, accountDeleted: 404 };

/** Cloud Functions parses the body before Express runs, so the parsers' own limits never apply. */
function createRequestGuard(dependencies) {
  const countRequest = createRequestCounter(dependencies, REQUEST_LIMIT);
  return (request, response, next) => {
    countRequest(getClientAddress(request));
    if (request.rawBody?.length > MAX_BODY_BYTES) response.sendStatus(413);
    else next();
  };
}

function handleError(error, request, response, next) {
  if (response.headersSent) return next(error);
  if (error.reason === 'notConfigured') logger.warn(error.message);
  // Express and its parsers set `status` on the error for a malformed request.
  const status = HTTP_STATUS_BY_REASON[error.reason] ?? error.status;
  if (status < 500) return response.sendStatus(status);

  // The route pattern is logged instead of the URL, which can hold a token.
  logger.error(`Route ${request.route?.path} failed`, { stack: error.stack });
  response.sendStatus(500);
}

export function createSiteApp(dependencies) {
  return express()
    .disable('x-powered-by')
    .use('/fonts', express.static(FONT_DIRECTORY, { maxAge: '1y', immutable: true }))
    .use(createRequestGuard(dependencies))
    .use(createAccountRouter(dependencies))
    .use(createBillingRouter(dependencies))
    .use(createEventsRouter(dependencies))
    .use(createIntegrationsRouter(dependencies))
    .use(handleError);
}
