import path from 'node:path';
import { fileURLToPath } from 'node:url';

import express, { Router } from 'express';

import { PAGE_MODULE_PATH, sendGlobePage } from '../../renderers/globe/sendGlobePage.js';
import { negotiateLanguage } from '../../renderers/pages/negotiateLanguage.js';
import { sendLinkUnavailablePage } from '../../renderers/pages/sendLinkUnavailablePage.js';
import { PRIVATE_RESPONSE_HEADERS } from '../../renderers/pages/sendPage.js';
import { findGlobeLink, readPublicGlobe } from '../../services/events/globeLinks.js';
import { createRequestCounter } from '../../services/rateLimits.js';
import { getClientAddress } from '../getClientAddress.js';

const FUNCTIONS_DIRECTORY = path.resolve(fileURLToPath(import.meta.url), '../../../..');

// Deployed files all have one modification time, so validators derived from it would never change.
const MODULE_OPTIONS = { maxAge: '10m', etag: false, lastModified: false };

// A view reads the owner's whole schedule.
export const VIEW_LIMIT = { name: 'globeViews', maxCount: 120, windowSeconds: 60 };
const STATUS_LIMIT = { ...VIEW_LIMIT, name: 'globeStatusChecks' };

export function createEventsRouter(dependencies) {
  const countView = createRequestCounter(dependencies, VIEW_LIMIT);
  const countStatusCheck = createRequestCounter(dependencies, STATUS_LIMIT);
  return Router({ strict: true })
    .use(
      '/globe/modules/core/globe',
      express.static(path.join(FUNCTIONS_DIRECTORY, 'core/globe'), MODULE_OPTIONS),
    )
    .get(`/globe/modules/${PAGE_MODULE_PATH}`, (request, response) => {
      response.sendFile(PAGE_MODULE_PATH, { ...MODULE_OPTIONS, root: FUNCTIONS_DIRECTORY });
    })
    .get('/globe/:token/status', async (request, response) => {
      countStatusCheck(getClientAddress(request));
      const link = await findGlobeLink(dependencies, request.params.token);
      response.set(PRIVATE_RESPONSE_HEADERS).sendStatus(link ? 204 : 404);
    })
    .get('/globe/:token', async (request, response) => {
      countView(getClientAddress(request));
      const publicGlobe = await readPublicGlobe(dependencies, request.params.token);
      if (publicGlobe) sendGlobePage(response, publicGlobe, negotiateLanguage(request));
      else sendLinkUnavailablePage(request, response);
    });
}
