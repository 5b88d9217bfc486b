import { deleteMatchingDocuments, deleteOwnedDocuments } from '../documents.js';
import { getDeviceCollection } from '../messages/devices.js';
import { getReminderReference } from '../messages/unreadReminders.js';
import { getRecordCollection, ignoreDeletedAccount, runRecordTransaction } from '../records.js';
import { unlinkContacts } from './emailLinks.js';
import { findHeldContacts } from './findMutualContacts.js';

const OWNED_COLLECTIONS = [
  'memberIdentifiers',
  'memberUpdates',
  'memberReports',
  'unreadReminders',
];

async function deleteConversations(dependencies, userId) {
  const { firestore } = dependencies;
  const query = firestore.collection('conversations').where('memberIds', 'array-contains', userId);
  for (const conversation of (await query.get()).docs) {
    const peerId = conversation.get('memberIds').find((memberId) => memberId !== userId);
    await runRecordTransaction(dependencies, peerId, (records, transaction) => {
      records.delete('conversationSummaries', conversation.id);
      transaction.delete(getReminderReference(dependencies, peerId, conversation.id));
      transaction.delete(getRecordCollection(dependencies, peerId, 'blockedUsers').doc(userId));
    }).catch(ignoreDeletedAccount);
    await firestore.recursiveDelete(conversation.ref.collection('messages'));
    await conversation.ref.delete();
  }
}

async function unlinkHeldContacts(dependencies, userId) {
  const heldContacts = await findHeldContacts(dependencies, 'memberUserId', '==', userId);
  for (const { holderId, contactId } of heldContacts) {
    await unlinkContacts(dependencies, holderId, [contactId]).catch(ignoreDeletedAccount);
  }
}

/** Deletes what messages and member matching store outside `users/{userId}`. Idempotent. */
export async function deleteMemberData(dependencies, userId) {
  const reports = dependencies.firestore.collection('memberReports');
  await deleteMatchingDocuments(reports.where('peerId', '==', userId));
  await deleteOwnedDocuments(dependencies, OWNED_COLLECTIONS, userId);
  await deleteConversations(dependencies, userId);
  await unlinkHeldContacts(dependencies, userId);
  await dependencies.firestore.recursiveDelete(getDeviceCollection(dependencies, userId));
}
