import { globeEventSchema } from '@metwell/core/events/globeEventSchema';
import {
  DEFAULT_LINK_EXPIRY_DAYS,
  GLOBE_PERIODS,
  MAX_SHARED_EVENTS,
} from '@metwell/core/events/globeEvents';
import { documentIdSchema } from '@metwell/core/fieldSchemas';
import { resolveLanguage } from '@metwell/core/languages';
import { z } from 'zod';

import { addGlobeLink, readGlobeLinks } from '../../services/events/globeLinks.js';
import { consumeRateLimit } from '../../services/rateLimits.js';
import { revokeShareLink, updateShareLinkExpiry } from '../../services/shareLinks/shareLinks.js';
import { defineCallable } from '../defineCallable.js';

const RENDER_RATE_LIMIT = { name: 'globeRender', maxCount: 30, windowSeconds: 3600 };
const LINK_RATE_LIMIT = { name: 'globeLink', maxCount: 60, windowSeconds: 3600 };

const periodSchema = z.enum(GLOBE_PERIODS);
const expiryDaysSchema = z.int().min(1).max(365).nullable();
const eventIdsSchema = z.array(documentIdSchema).max(MAX_SHARED_EVENTS).default([]);

export const renderGlobe = defineCallable({
  options: { memory: '1GiB', concurrency: 1, timeoutSeconds: 180 },
  schema: z.object({
    format: z.enum(['picture', 'story', 'video']),
    period: periodSchema,
    events: z.array(globeEventSchema).min(1).max(MAX_SHARED_EVENTS),
  }),
  async handler(dependencies, { user, input }) {
    await consumeRateLimit(dependencies, RENDER_RATE_LIMIT, user.id);
    const { renderGlobeFile } = await import('../../renderers/globe/renderGlobeFile.js');
    return renderGlobeFile({
      ...input,
      ownerName: user.name,
      language: resolveLanguage(user.locale),
    });
  },
});

export const createGlobeLink = defineCallable({
  schema: z.object({
    period: periodSchema,
    pickedEventIds: eventIdsSchema,
    hiddenEventIds: eventIdsSchema,
    expiryDays: expiryDaysSchema.default(DEFAULT_LINK_EXPIRY_DAYS),
  }),
  async handler(dependencies, { user, input }) {
    await consumeRateLimit(dependencies, LINK_RATE_LIMIT, user.id);
    return addGlobeLink(dependencies, user, input);
  },
});

export const listGlobeLinks = defineCallable({
  handler: async (dependencies, { user }) => ({ links: await readGlobeLinks(dependencies, user) }),
});

export const setLinkExpiry = defineCallable({
  schema: z.object({ linkId: documentIdSchema, expiryDays: expiryDaysSchema }),
  handler: (dependencies, { user, input }) =>
    updateShareLinkExpiry(dependencies, { ...input, userId: user.id }),
});

export const revokeLink = defineCallable({
  schema: z.object({ linkId: documentIdSchema }),
  handler: (dependencies, { user, input }) =>
    revokeShareLink(dependencies, { ...input, userId: user.id }),
});
