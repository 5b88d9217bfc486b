import groupBy from 'lodash/groupBy.js';
import orderBy from 'lodash/orderBy.js';

import { compareByStrength } from './compareByStrength.js';
import { getElapsedDays } from './getElapsedDays.js';
import { getIntroductionSuggestionId } from './suggestionIds.js';

const MAX_INTRODUCTIONS = 5;

const ACTIVE_WITHIN_DAYS = 180;
/** Contacts kept per sector and first event, and per sector and company. */
const MAX_SIMILAR_CONTACTS = 20;

function isEligible({ sector, companyKey, lastInteractionAt }, currentTime) {
  if (!sector || sector === 'other' || !companyKey || !lastInteractionAt) return false;
  return getElapsedDays(lastInteractionAt, currentTime) <= ACTIVE_WITHIN_DAYS;
}

/**
 * Contacts of one event or company can never be paired with each other. Keeping only the first
 * few of each stops a large event from making the search quadratic.
 */
function limitSimilarContacts(contacts) {
  const countsByCompany = new Map();
  const countsByEvent = new Map();
  return contacts.filter(({ companyKey, eventIds }) => {
    const companyCount = countsByCompany.get(companyKey) ?? 0;
    const eventCount = countsByEvent.get(eventIds[0]) ?? 0;
    if (Math.max(companyCount, eventCount) === MAX_SIMILAR_CONTACTS) return false;
    countsByCompany.set(companyKey, companyCount + 1);
    if (eventIds.length > 0) countsByEvent.set(eventIds[0], eventCount + 1);
    return true;
  });
}

function canIntroduce(contact, otherContact, excludedIds) {
  return (
    contact.companyKey !== otherContact.companyKey &&
    !contact.eventIds.some((eventId) => otherContact.eventIds.includes(eventId)) &&
    !excludedIds.has(getIntroductionSuggestionId(contact.id, otherContact.id))
  );
}

/** Greedy matching in the given order, so that no contact is in two suggestions. */
function matchContacts(contacts, excludedIds) {
  const unmatched = limitSimilarContacts(contacts);
  const pairs = [];
  while (unmatched.length > 1 && pairs.length < MAX_INTRODUCTIONS) {
    const contact = unmatched.shift();
    const index = unmatched.findIndex((other) => canIntroduce(contact, other, excludedIds));
    if (index === -1) continue;
    const [otherContact] = unmatched.splice(index, 1);
    pairs.push({
      id: getIntroductionSuggestionId(contact.id, otherContact.id),
      contact,
      otherContact,
    });
  }
  return pairs;
}

/**
 * Up to five pairs of a `buildNetwork` result that share a sector, work for different companies,
 * are not linked by an event or an earlier introduction, and both interacted within 180 days.
 * The pairs whom the user knows best come first.
 *
 * @returns {{ id: string, contact: object, otherContact: object }[]}
 */
export function findIntroductions(
  network,
  { currentTime, followUps = [], dismissedSuggestions = [] },
) {
  const excludedIds = new Set([
    ...dismissedSuggestions.map(({ id }) => id),
    ...followUps
      .filter(({ kind, status }) => kind === 'introduction' && status !== 'draft')
      .map(({ contactId, otherContactId }) =>
        getIntroductionSuggestionId(contactId, otherContactId),
      ),
  ]);
  const eligibleContacts = network.filter((contact) => isEligible(contact, currentTime));
  const pairs = Object.values(groupBy(eligibleContacts, 'sector')).flatMap((contacts) =>
    matchContacts(contacts.sort(compareByStrength), excludedIds),
  );
  const getPairStrength = ({ contact, otherContact }) => contact.strength * otherContact.strength;
  return orderBy(pairs, getPairStrength, 'desc').slice(0, MAX_INTRODUCTIONS);
}
