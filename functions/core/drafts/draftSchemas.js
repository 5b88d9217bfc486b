import { z } from 'zod';

import { CONTACT_LIMITS, meetingSchema } from '../contactSchema.js';
import {
  createRequiredTextSchema,
  createTextSchema,
  documentIdSchema,
  emailSchema,
} from '../fieldSchemas.js';
import { LANGUAGES } from '../languages.js';

export const DRAFT_KINDS = ['followUp', 'reconnect', 'introduction'];
export const DRAFT_TONES = ['warm', 'formal', 'brief'];
export const MAIL_LIMITS = { subject: 1_000, body: 20_000, recipientCount: 2 };

const timeSchema = z.iso.datetime({ offset: true });
const nameSchema = createTextSchema(CONTACT_LIMITS.fullName);
const positionFields = {
  title: createTextSchema(CONTACT_LIMITS.title),
  company: createTextSchema(CONTACT_LIMITS.company),
};
const eventSchema = z.object({ name: nameSchema }).nullish();
const draftContactSchema = z
  .object({
    ...positionFields,
    fullName: nameSchema,
    notes: createTextSchema(CONTACT_LIMITS.notes),
    source: z.enum(['scan', 'manual', 'import']),
    metAt: timeSchema.nullable(),
  })
  .partial();

/** The input of `composeDraft`. Parsing removes every field that the composer does not read. */
export const draftInputSchema = z
  .object({
    kind: z.enum(DRAFT_KINDS).default('followUp'),
    contact: draftContactSchema,
    meeting: meetingSchema.extend({ at: timeSchema }).partial().nullish(),
    event: eventSchema,
    otherContact: draftContactSchema.nullish(),
    otherEvent: eventSchema,
    sender: z.object({ ...positionFields, name: nameSchema }).partial(),
    isRepeatMeeting: z.boolean().nullish(),
    locale: z.enum(LANGUAGES),
    tone: z.enum(DRAFT_TONES).default('warm'),
    variant: z.int().min(0).default(0),
    currentTime: timeSchema,
  })
  .refine(({ kind, otherContact }) => kind !== 'introduction' || otherContact, {
    path: ['otherContact'],
    message: 'required',
  });

/** The fields that the user edits. A line break in `subject` could start another header. */
export const mailContentSchema = z.object({
  subject: createRequiredTextSchema(MAIL_LIMITS.subject).regex(/^.*$/, 'singleLine'),
  body: createRequiredTextSchema(MAIL_LIMITS.body),
});

export const outgoingMailSchema = mailContentSchema.extend({
  followUpId: documentIdSchema,
  recipients: z.array(emailSchema).min(1).max(MAIL_LIMITS.recipientCount),
  shouldCopySender: z.boolean().default(false),
});
