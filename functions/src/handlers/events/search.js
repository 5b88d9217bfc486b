import { regionTextSchema } from '@metwell/core/events/eventSchema';
import { documentIdSchema } from '@metwell/core/fieldSchemas';
import { SECTORS } from '@metwell/core/sectors';
import { z } from 'zod';

import { readEvents } from '../../services/events/catalogue.js';
import { searchCatalogue } from '../../services/events/searchCatalogue.js';
import { findMemberAttendees } from '../../services/members/findMemberAttendees.js';
import { consumeRateLimit } from '../../services/rateLimits.js';
import { defineCallable } from '../defineCallable.js';

// Bounds the calls that the weekly allowance does not count.
const SEARCH_RATE_LIMIT = { name: 'eventSearch', maxCount: 600, windowSeconds: 3600 };

export const searchEvents = defineCallable({
  schema: z.object({
    searchId: documentIdSchema,
    region: regionTextSchema,
    sector: z.enum(SECTORS).nullable().default(null),
    cursor: z
      .object({ startDate: z.iso.date(), endsAt: z.iso.datetime(), id: documentIdSchema })
      .nullable()
      .default(null),
  }),
  async handler(dependencies, { user, input }) {
    await consumeRateLimit(dependencies, SEARCH_RATE_LIMIT, user.id);
    return searchCatalogue(dependencies, user, input);
  },
});

export const getEventDetail = defineCallable({
  schema: z.object({ eventId: documentIdSchema }),
  async handler(dependencies, { user, input: { eventId } }) {
    const [[event = null], memberAttendees] = await Promise.all([
      readEvents(dependencies.firestore, [eventId]),
      findMemberAttendees(dependencies, { userId: user.id, eventIds: [eventId] }),
    ]);
    return { event, memberContactIds: memberAttendees[eventId] ?? [] };
  },
});
