/**
 * Each member has a private, synced summary of a conversation:
 * `{ peerId, peer, lastMessage, lastReadAt, unreadCount, isAccepted }`. `lastMessage` is ciphertext.
 */
import { getConversationId } from '@metwell/core/messages/identifiers';
import max from 'lodash/max.js';
import min from 'lodash/min.js';

import { getMemberProfile } from '../members/memberProfiles.js';
import { readRecords, runRecordTransaction } from '../records.js';
import { createReminder, getReminderReference } from './unreadReminders.js';

const EPOCH = new Date(0).toISOString();
const INITIAL_SUMMARY = { lastReadAt: EPOCH, unreadCount: 0, isAccepted: false };

export function getConversationReference({ firestore }, conversationId) {
  return firestore.collection('conversations').doc(conversationId);
}

/** Returns the user's contacts that are linked to `memberId`. */
export function readLinkedContacts(dependencies, userId, memberId) {
  return readRecords(dependencies, userId, 'contacts', (query) =>
    query.where('memberUserId', '==', memberId),
  );
}

async function readLastMessage(messages) {
  const [snapshot] = (await messages.orderBy('sentAt', 'desc').limit(1).get()).docs;
  if (!snapshot) return null;
  const sentAt = snapshot.get('sentAt').toDate().toISOString();
  return { ...snapshot.data(), id: snapshot.id, sentAt };
}

async function countUnreadMessages(messages, senderId, lastReadAt) {
  const query = messages
    .where('senderId', '==', senderId)
    .where('sentAt', '>', new Date(lastReadAt));
  return (await query.count().get()).data().count;
}

/**
 * Recomputes the summary of `user` from the stored messages, so repeated and reordered calls are
 * harmless. `isAccepted` accepts a request; `readUntil` marks the messages up to that time as read.
 */
export async function refreshSummary(
  dependencies,
  { user, peer, isAccepted = false, readUntil = EPOCH },
) {
  const conversationId = getConversationId(user.id, peer.id);
  const messages = getConversationReference(dependencies, conversationId).collection('messages');
  const reminderReference = getReminderReference(dependencies, user.id, conversationId);
  const isContact = async () =>
    (await readLinkedContacts(dependencies, user.id, peer.id)).length > 0;

  await runRecordTransaction(dependencies, user.id, async (records, transaction) => {
    const previous =
      (await records.get('conversationSummaries', conversationId)) ?? INITIAL_SUMMARY;
    // Messages are read without the transaction's locks, which would delay their senders.
    const lastMessage = await readLastMessage(messages);
    const lastReadAt = max([previous.lastReadAt, min([readUntil, lastMessage?.sentAt ?? EPOCH])]);
    const unreadCount = await countUnreadMessages(messages, peer.id, lastReadAt);

    records.set('conversationSummaries', conversationId, {
      peerId: peer.id,
      peer: getMemberProfile(peer),
      lastMessage,
      lastReadAt,
      unreadCount,
      isAccepted: isAccepted || previous.isAccepted || (await isContact()),
    });
    if (unreadCount === 0) {
      transaction.delete(reminderReference);
    } else if (previous.unreadCount === 0 || lastReadAt > previous.lastReadAt) {
      transaction.set(reminderReference, createReminder(dependencies, user.id, peer.id));
    }
  });
}
