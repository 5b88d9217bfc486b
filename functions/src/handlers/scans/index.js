import { documentIdSchema } from '@metwell/core/fieldSchemas';
import { z } from 'zod';

import { findCurrentEvents } from '../../services/scans/findCurrentEvents.js';
import { countScans } from '../../services/scans/countScans.js';
import { defineCallable } from '../defineCallable.js';

const MAX_SCANS_PER_CALL = 500;

export const recordScans = defineCallable({
  schema: z.object({
    scans: z
      .array(z.object({ contactId: documentIdSchema, scanDay: z.iso.date() }))
      .min(1)
      .max(MAX_SCANS_PER_CALL),
  }),
  handler: (dependencies, { user, input }) => countScans(dependencies, user, input.scans),
});

export const listCurrentEvents = defineCallable({
  handler: async (dependencies) => ({ events: await findCurrentEvents(dependencies) }),
});
