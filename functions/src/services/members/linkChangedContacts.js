import { FieldPath } from 'firebase-admin/firestore';
import uniq from 'lodash/uniq.js';

import { queryInChunks } from '../documents.js';
import { getRecordCollection } from '../records.js';
import { createEmailLinks, findStaleEmailLinks, unlinkContacts } from './emailLinks.js';
import { consumeLookupLimit } from './lookupLimit.js';
import { isDiscoverableMember } from './memberProfiles.js';

const PAGE_SIZE = 400;

async function readChangedContacts(dependencies, userId, cursor) {
  const query = getRecordCollection(dependencies, userId, 'contacts')
    .orderBy('revision')
    .orderBy(FieldPath.documentId())
    .select('emails', 'memberUserId', 'deletedAt', 'revision')
    .limit(PAGE_SIZE);
  const { docs } = await (cursor ? query.startAfter(cursor.revision, cursor.id) : query).get();
  return docs.map((snapshot) => ({ ...snapshot.data(), id: snapshot.id }));
}

async function matchContactsByEmail(dependencies, userId, contacts) {
  const emails = uniq(contacts.flatMap((contact) => contact.emails));
  await consumeLookupLimit(dependencies, userId, emails.length);
  const users = await queryInChunks(emails, (emailChunk) =>
    dependencies.firestore.collection('users').where('email', 'in', emailChunk),
  );
  const members = users.filter((user) => user.id !== userId && isDiscoverableMember(user));
  const membersByEmail = new Map(members.map((member) => [member.email, member]));

  return contacts.flatMap((contact) => {
    const email = contact.emails.find((candidate) => membersByEmail.has(candidate));
    return email ? [{ contactId: contact.id, member: membersByEmail.get(email) }] : [];
  });
}

/**
 * Links one page of the contacts that changed since the previous call to the members who sign in
 * with one of their addresses. Call it again while `hasMore` is true.
 */
export async function linkChangedContacts(dependencies, userId) {
  const cursorReference = getRecordCollection(dependencies, userId, 'cursors').doc('memberLinks');
  const cursor = (await cursorReference.get()).data();
  const contacts = await readChangedContacts(dependencies, userId, cursor);
  if (contacts.length === 0) return { hasMore: false };

  const staleContactIds = await findStaleEmailLinks(dependencies, userId, contacts);
  await unlinkContacts(dependencies, userId, staleContactIds);

  const unlinkedContacts = contacts.filter(
    ({ id, deletedAt, memberUserId }) =>
      !deletedAt && (!memberUserId || staleContactIds.includes(id)),
  );
  const matches = await matchContactsByEmail(dependencies, userId, unlinkedContacts);
  await createEmailLinks(dependencies, userId, matches);

  const { revision, id } = contacts.at(-1);
  await cursorReference.set({ revision, id });
  return { hasMore: contacts.length === PAGE_SIZE };
}
