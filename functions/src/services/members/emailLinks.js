/**
 * `users/{uid}/emailLinks/{contactId}` holds the hash of the address that linked a contact to a
 * member, so that correcting a mistyped address also removes the link.
 */
import { hashEmail } from '@metwell/core/members/hashIdentifier';

import { readDocuments } from '../documents.js';
import { getRecordCollection, runRecordTransaction } from '../records.js';

export function getEmailLinkReference(dependencies, userId, contactId) {
  return getRecordCollection(dependencies, userId, 'emailLinks').doc(contactId);
}

/** Links each `{ contactId, member }` whose contact is unlinked and still has the member's e-mail. */
export async function createEmailLinks(dependencies, userId, matches) {
  if (matches.length === 0) return;
  await runRecordTransaction(dependencies, userId, async (records, transaction) => {
    const contacts = await Promise.all(
      matches.map(({ contactId }) => records.get('contacts', contactId)),
    );
    matches.forEach(({ contactId, member }, index) => {
      const contact = contacts[index];
      if (!contact?.emails.includes(member.email) || contact.memberUserId) return;
      records.update('contacts', contactId, { memberUserId: member.id });
      transaction.set(getEmailLinkReference(dependencies, userId, contactId), {
        emailHash: hashEmail(member.email),
      });
    });
  });
}

export async function unlinkContacts(dependencies, userId, contactIds) {
  if (contactIds.length === 0) return;
  await runRecordTransaction(dependencies, userId, async (records, transaction) => {
    const contacts = await Promise.all(contactIds.map((id) => records.get('contacts', id)));
    contactIds.forEach((contactId, index) => {
      if (contacts[index]) records.update('contacts', contactId, { memberUserId: null });
      transaction.delete(getEmailLinkReference(dependencies, userId, contactId));
    });
  });
}

/** Returns the ids of the `contacts`, tombstones included, that lost the address that linked them. */
export async function findStaleEmailLinks(dependencies, userId, contacts) {
  const candidates = contacts.filter(({ memberUserId, deletedAt }) => memberUserId || deletedAt);
  const links = await readDocuments(
    dependencies.firestore,
    candidates.map(({ id }) => getEmailLinkReference(dependencies, userId, id)),
  );
  const isStale = ({ emails = [] }, index) =>
    links[index] && !emails.map(hashEmail).includes(links[index].emailHash);
  return candidates.filter(isStale).map(({ id }) => id);
}
