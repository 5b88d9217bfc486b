import {
  MAX_EVENT_TEXT_LENGTH,
  hasOrderedDates,
  latitudeSchema,
  longitudeSchema,
  sourceUrlSchema,
} from '@metwell/core/events/eventSchema';
import {
  createRequiredTextSchema,
  createTextSchema,
  documentIdSchema,
} from '@metwell/core/fieldSchemas';
import { findCountryCode } from '@metwell/core/regions/resolveRegion';
import { SECTORS } from '@metwell/core/sectors';
import findTimeZone from '@photostructure/tz-lookup';
import omitBy from 'lodash/omitBy.js';
import { IANAZone } from 'luxon';
import { z } from 'zod';

import { locateCity } from './locateCity.mjs';

const createNumericSchema = (schema) =>
  z.preprocess((value) => (typeof value === 'string' ? Number(value) : value), schema).optional();

const rowSchema = z
  .object({
    id: documentIdSchema.optional(),
    name: createRequiredTextSchema(MAX_EVENT_TEXT_LENGTH),
    startDate: z.iso.date(),
    endDate: z.iso.date().optional(),
    venueName: createTextSchema(MAX_EVENT_TEXT_LENGTH).default(''),
    lat: createNumericSchema(latitudeSchema),
    lng: createNumericSchema(longitudeSchema),
    city: createRequiredTextSchema(MAX_EVENT_TEXT_LENGTH),
    country: z.string().transform(findCountryCode).pipe(z.string('unknown country')),
    timeZone: z.string().refine(IANAZone.isValidZone, 'unknown IANA time zone').optional(),
    sector: z.string().trim().toLowerCase().pipe(z.enum(SECTORS)),
    sourceUrl: sourceUrlSchema,
  })
  .refine(hasOrderedDates, { path: ['endDate'], error: 'is before startDate' })
  .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), {
    path: ['lat'],
    error: 'lat and lng must be given together',
  });

const isBlank = (value) => value === null || (typeof value === 'string' && value.trim() === '');

/** A confs.tech row has `url` in place of `sourceUrl`, and no sector. */
function convertConfsTechRow(row) {
  return 'url' in row ? { sector: 'technology', sourceUrl: row.url, ...row } : row;
}

/**
 * Validates a row and completes its location. `event.id` is set only if the row has one.
 * @returns {{ event: object } | { error: string } | { isOnlineOnly: true }}
 */
export function parseEventRow(rawRow) {
  const fields = convertConfsTechRow(omitBy(rawRow, isBlank));
  if (fields.online === true && !fields.city) return { isOnlineOnly: true };

  const { data: row, error } = rowSchema.safeParse(fields);
  if (error)
    return { error: error.issues.map(({ path, message }) => `${path}: ${message}`).join('; ') };

  const [city, state] = row.city.split(/\s*,\s*/);
  const hasPosition = row.lat !== undefined;
  const position = hasPosition ? row : locateCity({ name: city, state, country: row.country });
  if (!position)
    return { error: `city: "${row.city}" was not found in ${row.country}; add lat and lng` };

  return {
    event: {
      ...row,
      city,
      endDate: row.endDate ?? row.startDate,
      lat: position.lat,
      lng: position.lng,
      timeZone: row.timeZone ?? findTimeZone(position.lat, position.lng),
      isApproximate: !hasPosition || row.venueName === '',
    },
  };
}
