/** Each message is a key under `validation` in the app's strings. */
import { z } from 'zod';

import { createRequiredTextSchema, createTextSchema } from '../fieldSchemas.js';
import { SECTORS } from '../sectors.js';

export const MAX_EVENT_TEXT_LENGTH = 200;

export const regionTextSchema = createRequiredTextSchema(100);
export const latitudeSchema = z.number().min(-85).max(85);
export const longitudeSchema = z.number().min(-180).max(180);
export const sourceUrlSchema = z
  .url({ protocol: /^https?$/, hostname: /\./, error: 'invalidEventUrl' })
  .max(500, 'tooLong');

export function hasOrderedDates({ startDate, endDate }) {
  return !startDate || !endDate || startDate <= endDate;
}

function addMissingScheme(address) {
  return address === '' || /^[a-z]+:/i.test(address) ? address : `https://${address}`;
}

/** An event that a user adds to their own schedule. */
export const customEventSchema = z
  .object({
    name: createRequiredTextSchema(MAX_EVENT_TEXT_LENGTH),
    startDate: z.iso.date().nullable(),
    endDate: z.iso.date().nullable(),
    venueName: createTextSchema(MAX_EVENT_TEXT_LENGTH),
    city: createTextSchema(MAX_EVENT_TEXT_LENGTH),
    country: createTextSchema(2).nullable(),
    lat: latitudeSchema.nullable(),
    lng: longitudeSchema.nullable(),
    sector: z.enum(SECTORS).nullable(),
    sourceUrl: z
      .string()
      .trim()
      .transform(addMissingScheme)
      .refine((url) => url === '' || sourceUrlSchema.safeParse(url).success, 'invalidEventUrl'),
  })
  .refine(hasOrderedDates, { path: ['endDate'], error: 'endBeforeStart' });
