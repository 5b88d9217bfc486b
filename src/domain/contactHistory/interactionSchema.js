import { INTERACTION_LIMITS, meetingSchema } from '@metwell/core/contactSchema';
import { createTextSchema } from '@metwell/core/fieldSchemas';
import { z } from 'zod';

export const INTERACTION_KINDS = ['note', 'meeting', 'email', 'message'];

export const interactionSchema = meetingSchema
  .extend({
    kind: z.enum(INTERACTION_KINDS),
    at: z.iso.datetime(),
    eventId: z.string().nullable(),
    note: createTextSchema(INTERACTION_LIMITS.note),
  })
  .refine(({ kind, note }) => kind !== 'note' || note !== '', {
    path: ['note'],
    message: 'required',
  });
