import { z } from 'zod';

import { createRequiredTextSchema, createTextSchema, documentIdSchema } from '../fieldSchemas.js';
import { MAX_EVENT_TEXT_LENGTH, latitudeSchema, longitudeSchema } from './eventSchema.js';

/** An event on a globe that leaves the device. Parsing removes every other field. */
export const globeEventSchema = z.object({
  id: documentIdSchema,
  name: createRequiredTextSchema(MAX_EVENT_TEXT_LENGTH),
  startDate: z.iso.date(),
  endDate: z.iso.date(),
  venueName: createTextSchema(MAX_EVENT_TEXT_LENGTH).default(''),
  city: createTextSchema(MAX_EVENT_TEXT_LENGTH).default(''),
  country: createTextSchema(2).default(''),
  lat: latitudeSchema,
  lng: longitudeSchema,
  isApproximate: z.boolean().default(false),
  isAttended: z.boolean().default(true),
  peopleCount: z.int().min(0).max(99_999).default(0),
});
