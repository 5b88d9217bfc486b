import sortBy from 'lodash/sortBy.js';

/** Returns the meetings among `interactions`, oldest first. */
export function listMeetings(interactions) {
  return sortBy(
    interactions.filter(({ kind }) => kind === 'meeting'),
    'at',
  );
}

/**
 * Returns the `metAt` and `eventId` that keep `contact` in step with its first meeting when its
 * history changes from `previousInteractions` to `nextInteractions`, or `{}` if they stay.
 */
export function getFirstMeetingValues(contact, previousInteractions, nextInteractions) {
  const [previous] = listMeetings(previousInteractions);
  const [next] = listMeetings(nextInteractions);
  if (previous?.at === next?.at && previous?.eventId === next?.eventId) return {};
  if (previous) return { metAt: next?.at ?? null, eventId: next?.eventId ?? null };
  if (contact.metAt && contact.metAt <= next.at) return {};
  return { metAt: next.at, eventId: contact.eventId ?? next.eventId };
}
