import { CONTACT_LIMITS } from '@metwell/core/contactSchema';
import compact from 'lodash/compact.js';
import difference from 'lodash/difference.js';
import intersection from 'lodash/intersection.js';
import maxBy from 'lodash/maxBy.js';
import union from 'lodash/union.js';
import uniq from 'lodash/uniq.js';

import { getCompanyKeys, getNameKeys } from './createDuplicateIndex.js';
import { fitContactLimits, TEXT_FIELDS, truncateText } from './fitContactLimits.js';

const REPLACEABLE_FIELDS = [...TEXT_FIELDS, 'sector', 'groupId', 'remindAt'];

function appendText(text, addition) {
  return !addition || text.includes(addition) ? text : compact([text, addition]).join('\n');
}

/** The fields in which the contacts spell one name or company differently, by the duplicate rule. */
function listRespelledFields(first, second) {
  return Object.entries({ fullName: getNameKeys, company: getCompanyKeys })
    .filter(([field]) => first[field] !== second[field])
    .filter(
      ([field, getKeys]) => intersection(getKeys(first[field]), getKeys(second[field])).length > 0,
    )
    .map(([field]) => field);
}

/** A badge often prints a name in capitals and without its accents. */
function scoreSpelling(text) {
  return [/[a-z]/, /[^ -~]/].filter((pattern) => pattern.test(text)).length;
}

/**
 * The values that make `existing` hold everything in `incoming` too. Where both have a different
 * name, title, company or website, the one that is not kept goes into the notes.
 * @param {{ isIncomingNewer?: boolean }} [options] True for a card that was just handed over.
 */
export function mergeContactFields(existing, incoming, { isIncomingNewer = false } = {}) {
  const [preferred, other] = isIncomingNewer ? [incoming, existing] : [existing, incoming];
  const values = Object.fromEntries(
    REPLACEABLE_FIELDS.map((field) => [field, preferred[field] || other[field] || existing[field]]),
  );
  const respelledFields = listRespelledFields(existing, incoming);
  if (isIncomingNewer) {
    for (const field of respelledFields)
      values[field] = maxBy([incoming[field], existing[field]], scoreSpelling);
  }
  const displacedValues = difference(TEXT_FIELDS, respelledFields)
    .filter((field) => other[field] && other[field].toLowerCase() !== values[field].toLowerCase())
    .map((field) => other[field]);
  const cardText = uniq(compact([preferred.cardText, other.cardText])).join('\n\n');

  return fitContactLimits({
    ...values,
    emails: union(preferred.emails, other.emails),
    phones: union(preferred.phones, other.phones),
    notes: [incoming.notes, displacedValues.join(' · ')].reduce(appendText, existing.notes),
    cardText: truncateText(cardText, CONTACT_LIMITS.cardText),
    priority: Boolean(existing.priority || incoming.priority),
    eventId: existing.eventId ?? incoming.eventId ?? null,
    metAt: compact([existing.metAt, incoming.metAt]).sort()[0] ?? null,
  });
}
