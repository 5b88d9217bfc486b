import groupBy from 'lodash/groupBy.js';

import { readRecords } from '../records.js';
import { readUsers } from '../users.js';
import { excludeBlockedMembers } from './excludeBlockedMembers.js';

/** Returns `{ holderId, contactId }` for every user's contact that matches the filter. */
export async function findHeldContacts({ firestore }, field, operator, value) {
  const query = firestore.collectionGroup('contacts').where(field, operator, value).select();
  const { docs } = await query.get();
  return docs.map(({ ref }) => ({ holderId: ref.parent.parent.id, contactId: ref.id }));
}

/**
 * Returns the members whom the user holds as contacts and who hold the user too, unless either
 * has blocked the other. Only their plans and updates are visible to the user.
 *
 * @returns {Promise<{ member: object, contactIds: string[] }[]>} `contactIds` are the user's.
 */
export async function findMutualContacts(dependencies, userId) {
  const [linkedContacts, heldContacts] = await Promise.all([
    readRecords(dependencies, userId, 'contacts', (query) =>
      query.where('memberUserId', '>', '').select('memberUserId'),
    ),
    findHeldContacts(dependencies, 'memberUserId', '==', userId),
  ]);
  const holderIds = new Set(heldContacts.map(({ holderId }) => holderId));
  const contactsByMemberId = groupBy(linkedContacts, 'memberUserId');
  const mutualIds = Object.keys(contactsByMemberId).filter((memberId) => holderIds.has(memberId));
  const visibleIds = await excludeBlockedMembers(dependencies, userId, mutualIds);

  return (await readUsers(dependencies, visibleIds)).map((member) => ({
    member,
    contactIds: contactsByMemberId[member.id].map(({ id }) => id),
  }));
}
