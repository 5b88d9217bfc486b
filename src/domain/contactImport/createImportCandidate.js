import compact from 'lodash/compact.js';

import { fitContactLimits } from '../duplicates/fitContactLimits.js';

/**
 * Converts a parsed contact to one that can be stored. Its unmapped values become lines of its
 * notes, labelled by `translateKind(kind)`.
 */
export function createImportCandidate({ unmappedValues, ...contact }, translateKind) {
  const lines = unmappedValues.map(({ kind, label = translateKind(kind), value }) =>
    label ? `${label}: ${value}` : value,
  );
  return fitContactLimits({ ...contact, notes: compact([contact.notes, ...lines]).join('\n') });
}
