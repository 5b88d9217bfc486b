import express from 'express';
import * as logger from 'firebase-functions/logger';

import { createAccountRouter } from './account/router.js';
import { createBillingRouter } from './billing/router.js';
import { createCrmRouter } from './crm/router.js';
import { createEventsRouter } from './events/router.js';

function handleError(error, request, response, next) {
  if (response.headersSent) return next(error);
  // The route pattern is logged instead of the URL, which can hold a token.
  logger.error(`Route ${request.route?.path} failed`, { stack: error.stack });
  response.sendStatus(500);
}

export function createSiteApp(dependencies) {
  return express()
    .disable('x-powered-by')
    .use(createAccountRouter(dependencies))
    .use(createBillingRouter(dependencies))
    .use(createCrmRouter(dependencies))
    .use(createEventsRouter(dependencies))
    .use(handleError);
}
