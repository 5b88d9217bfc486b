import { getDeviceCollection } from '../messages/devices.js';
import { getReminderReference } from '../messages/unreadReminders.js';
import { getRecordCollection, runRecordTransaction } from '../records.js';
import { unlinkContacts } from './emailLinks.js';
import { findHeldContacts } from './findMutualContacts.js';
import { ignoreDeletedAccount } from './ignoreDeletedAccount.js';

const USER_REFERENCES = [
  { collection: 'memberIdentifiers', field: 'userId' },
  { collection: 'memberUpdates', field: 'userId' },
  { collection: 'memberReports', field: 'userId' },
  { collection: 'memberReports', field: 'peerId' },
  { collection: 'unreadReminders', field: 'userId' },
];

async function deleteReferencingDocuments({ firestore }, userId) {
  for (const { collection, field } of USER_REFERENCES) {
    const { docs } = await firestore.collection(collection).where(field, '==', userId).get();
    await Promise.all(docs.map(({ ref }) => ref.delete()));
  }
}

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
  await deleteConversations(dependencies, userId);
  await deleteReferencingDocuments(dependencies, userId);
  await unlinkHeldContacts(dependencies, userId);
  await dependencies.firestore.recursiveDelete(getDeviceCollection(dependencies, userId));
}
