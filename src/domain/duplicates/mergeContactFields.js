import { CONTACT_LIMITS } from '@metwell/core/contactSchema';
import compact from 'lodash/compact.js';
import union from 'lodash/union.js';
import uniq from 'lodash/uniq.js';

import { fitContactLimits, TEXT_FIELDS, truncateText } from './fitContactLimits.js';

const REPLACEABLE_FIELDS = [...TEXT_FIELDS, 'sector', 'groupId', 'remindAt'];

function appendText(text, addition) {
  return !addition || text.includes(addition) ? text : compact([text, addition]).join('\n');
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
  const displacedValues = TEXT_FIELDS.filter(
    (field) => other[field] && other[field].toLowerCase() !== values[field].toLowerCase(),
  ).map((field) => other[field]);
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
