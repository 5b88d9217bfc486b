import { readRecords } from '../records.js';
import { findMutualContacts } from './findMutualContacts.js';

/**
 * Returns `{ [eventId]: contactIds }`: the user's contacts who are members and plan to attend.
 * A member counts once, even if the user holds them twice. Events with no attendee are absent.
 */
export async function findMemberAttendees(dependencies, { userId, eventIds }) {
  const mutualContacts = await findMutualContacts(dependencies, userId);
  const visibleContacts = mutualContacts.filter(({ member }) => member.isAttendanceVisible);
  const plansByContact = await Promise.all(
    visibleContacts.map(({ member }) =>
      readRecords(dependencies, member.id, 'attendance', (query) =>
        query.where('status', '==', 'planned').select(),
      ),
    ),
  );

  const contactIdsByEventId = {};
  visibleContacts.forEach(({ contactIds: [contactId] }, index) => {
    for (const { id: eventId } of plansByContact[index]) {
      if (eventIds.includes(eventId)) (contactIdsByEventId[eventId] ??= []).push(contactId);
    }
  });
  return contactIdsByEventId;
}
