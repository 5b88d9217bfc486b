import pickBy from 'lodash/pickBy.js';

/** Every CRM clears a field that a request sets to an empty value. */
export function omitEmptyValues(fields) {
  return pickBy(fields, Boolean);
}
