import { z } from 'zod';

import { createRequiredTextSchema, createTextSchema, emailSchema } from './fieldSchemas.js';
import { SECTORS } from './sectors.js';

/** Maximum lengths and counts. firestore.rules enforces the same values. */
export const CONTACT_LIMITS = {
  fullName: 200,
  title: 200,
  company: 200,
  website: 500,
  notes: 20_000,
  cardText: 5_000,
  phone: 60,
  emailCount: 50,
  phoneCount: 50,
};

export const INTERACTION_LIMITS = { topic: 500, nextStep: 500, note: 5_000 };

/** The fields of a contact that the user edits. */
export const contactSchema = z.object({
  fullName: createRequiredTextSchema(CONTACT_LIMITS.fullName),
  title: createTextSchema(CONTACT_LIMITS.title),
  company: createTextSchema(CONTACT_LIMITS.company),
  emails: z.array(emailSchema).max(CONTACT_LIMITS.emailCount, 'tooMany'),
  phones: z.array(createTextSchema(CONTACT_LIMITS.phone)).max(CONTACT_LIMITS.phoneCount, 'tooMany'),
  website: createTextSchema(CONTACT_LIMITS.website),
  notes: createTextSchema(CONTACT_LIMITS.notes),
  sector: z.enum(SECTORS).nullable(),
  priority: z.boolean(),
});

export const meetingSchema = z.object({
  topic: createTextSchema(INTERACTION_LIMITS.topic),
  nextStep: createTextSchema(INTERACTION_LIMITS.nextStep),
});
