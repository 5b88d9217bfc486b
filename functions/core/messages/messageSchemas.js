import { z } from 'zod';

import { GLOBE_PERIODS } from '../events/globeEvents.js';
import { globeEventSchema } from '../events/globeEventSchema.js';
import { createRequiredTextSchema, createTextSchema, documentIdSchema } from '../fieldSchemas.js';

export const MAX_MESSAGE_LENGTH = 5_000;
export const MAX_GLOBE_EVENTS = 150;
export const MAX_REPORTED_MESSAGES = 5;
export const REPORT_REASONS = ['spam', 'harassment', 'impersonation', 'other'];

/** The plaintext of a message. It is validated before encryption and after decryption. */
export const messageContentSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('text'), text: createRequiredTextSchema(MAX_MESSAGE_LENGTH) }),
  z.object({
    kind: z.literal('globe'),
    period: z.enum(GLOBE_PERIODS),
    events: z.array(globeEventSchema).min(1).max(MAX_GLOBE_EVENTS),
  }),
]);

export const memberReportSchema = z.object({
  peerId: documentIdSchema,
  reason: z.enum(REPORT_REASONS),
  messageTexts: z.array(createTextSchema(MAX_MESSAGE_LENGTH)).max(MAX_REPORTED_MESSAGES),
});
