import { createCompanyKeyGetter } from './createCompanyKeyGetter.js';
import { getElapsedDays } from './getElapsedDays.js';
import { groupByContact } from './groupByContact.js';
import { isQuietContact } from './isQuietContact.js';

const RECENCY_HALF_LIFE_DAYS = 90;
const INTERACTIONS_FOR_FULL_STRENGTH = 5;

/** Strength of a relationship from 0 to 1: frequency, recency and the user's priority flag. */
function getStrength({ lastInteractionAt, priority }, interactionCount, currentTime) {
  const frequency = Math.min(1, interactionCount / INTERACTIONS_FOR_FULL_STRENGTH);
  const elapsedDays = lastInteractionAt ? getElapsedDays(lastInteractionAt, currentTime) : Infinity;
  const recency = 0.5 ** (Math.max(0, elapsedDays) / RECENCY_HALF_LIFE_DAYS);
  return 0.4 * frequency + 0.3 * recency + (priority ? 0.3 : 0);
}

export function isSentFollowUp({ status, kind }) {
  return status === 'sent' && kind !== 'introduction';
}

/** The events where `contact` was met, given its own `interactions`. */
export function listEventIds(contact, interactions) {
  const eventIds = contact.eventId ? [contact.eventId] : [];
  for (const { eventId } of interactions) {
    if (eventId && !eventIds.includes(eventId)) eventIds.push(eventId);
  }
  return eventIds;
}

/**
 * Joins contacts with their history. The map, suggestions, insights and reports all read this.
 *
 * @param {Function} [getCompanyKey] pass the same one again to reuse its cache
 * @returns {object[]} each contact with `eventIds`, `companyKey`, `interactionCount`, `strength`,
 *   `isQuiet` and `isFollowedUp`. A contact without a `sector` gets that of its event.
 */
export function buildNetwork(
  { contacts, interactions, followUps, eventsById = {}, currentTime },
  getCompanyKey = createCompanyKeyGetter(),
) {
  const interactionsByContact = groupByContact(interactions);
  const followedUpContactIds = new Set(
    followUps.filter(isSentFollowUp).map(({ contactId }) => contactId),
  );

  return contacts.map((contact) => {
    const contactInteractions = interactionsByContact.get(contact.id) ?? [];
    const interactionCount = contactInteractions.length;
    // New properties come before the spread, because adding them after it is several times slower.
    return {
      eventIds: listEventIds(contact, contactInteractions),
      companyKey: getCompanyKey(contact.company),
      interactionCount,
      strength: getStrength(contact, interactionCount, currentTime),
      isQuiet: isQuietContact(contact, { interactionCount, currentTime }),
      isFollowedUp: followedUpContactIds.has(contact.id),
      ...contact,
      sector: contact.sector ?? eventsById[contact.eventId]?.sector ?? null,
    };
  });
}
