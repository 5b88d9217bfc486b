import {
  MAX_EVENT_TEXT_LENGTH,
  hasOrderedDates,
  latitudeSchema,
  longitudeSchema,
  sourceUrlSchema,
} from '@metwell/core/events/eventSchema';
import { documentIdSchema } from '@metwell/core/fieldSchemas';
import { findCountryCode } from '@metwell/core/regions/resolveRegion';
import { SECTORS } from '@metwell/core/sectors';
import findTimeZone from '@photostructure/tz-lookup';
import kebabCase from 'lodash/kebabCase.js';
import mapValues from 'lodash/mapValues.js';
import omitBy from 'lodash/omitBy.js';
import { IANAZone } from 'luxon';
import { z } from 'zod';

import { isInCountry, locateCity } from './locateCity.mjs';

const textSchema = z.string().max(MAX_EVENT_TEXT_LENGTH);
const dateSchema = z.iso.date('expected a date as YYYY-MM-DD');

const parseDecimal = (value) =>
  typeof value === 'string' ? Number(value.replace(',', '.')) : value;

const rowSchema = z
  .object({
    id: documentIdSchema.optional(),
    name: textSchema,
    startDate: dateSchema,
    endDate: dateSchema.optional(),
    venueName: textSchema.default(''),
    lat: z.preprocess(parseDecimal, latitudeSchema).optional(),
    lng: z.preprocess(parseDecimal, longitudeSchema).optional(),
    city: textSchema,
    country: z.string().transform(findCountryCode).pipe(z.string('unknown country')),
    timeZone: z.string().refine(IANAZone.isValidZone, 'unknown IANA time zone').optional(),
    sector: z.string().transform(kebabCase).pipe(z.enum(SECTORS)),
    sourceUrl: z
      .string()
      .refine((url) => sourceUrlSchema.safeParse(url).success, 'expected an HTTP or HTTPS URL'),
  })
  .refine(hasOrderedDates, { path: ['endDate'], error: 'is before startDate' })
  .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), {
    path: ['lat'],
    error: 'needs lng',
  });

const normalizeValue = (value) =>
  typeof value === 'string'
    ? value
        .normalize()
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .trim()
    : value;

function formatIssue({ path: [field], message }, fields) {
  return field in fields
    ? `${field}: ${message} (found ${JSON.stringify(fields[field])})`
    : `${field}: is missing`;
}

/** A confs.tech row has `url` in place of `sourceUrl`, and no sector. */
function convertConfsTechRow(row) {
  return 'url' in row ? { sector: 'technology', sourceUrl: row.url, ...row } : row;
}

/**
 * Validates a row and completes its location. `event.id` is set only if the row has one.
 * @returns {{ event: object } | { error: string } | { isOnlineOnly: true }}
 */
export function parseEventRow(rawRow) {
  const fields = convertConfsTechRow(
    omitBy(mapValues(rawRow, normalizeValue), (value) => (value ?? '') === ''),
  );
  if (fields.online === true && !fields.city) return { isOnlineOnly: true };

  const { data: row, error } = rowSchema.safeParse(fields);
  if (error) return { error: error.issues.map((issue) => formatIssue(issue, fields)).join('; ') };

  const [city, state] = row.city.split(/\s*,\s*/);
  const hasPosition = row.lat !== undefined;
  if (hasPosition && !isInCountry(row))
    return { error: `lat, lng: ${row.lat}, ${row.lng} is not in ${row.country}` };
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
