import { splitWords } from './text/words.js';
import { FIELD_LABELS } from './vocabularies/labels.js';

/** Returns the candidate that a label such as "Company:" marks as `fieldName`, or null. */
export function findLabelledField(segments, fieldName) {
  for (const segment of segments) {
    if (!segment.text.includes(':')) continue;
    const [, label, value] = /^([^:]{1,20}): ?(.+)$/.exec(segment.text) ?? [];
    if (label && FIELD_LABELS[fieldName].has(splitWords(label).join('_'))) {
      return { value, sources: [{ segment, text: segment.text }], isConfident: true };
    }
  }
  return null;
}
