import { getConversationId } from '@metwell/core/messages/identifiers';
import { FieldValue } from 'firebase-admin/firestore';

import { excludeBlockedMembers } from '../members/excludeBlockedMembers.js';
import { consumeRateLimit } from '../rateLimits.js';
import { readRecord } from '../records.js';
import { ServiceError } from '../ServiceError.js';
import { getConversationReference } from './conversationSummaries.js';
import { isActiveDevice } from './devices.js';

export const MESSAGE_LIMIT = { name: 'messages', maxCount: 600, windowSeconds: 3_600 };
export const MAX_REQUEST_MESSAGES = 20;

/** A block and a full request have the same reason, so that the sender cannot tell them apart. */
function createRefusal() {
  return new ServiceError('permission-denied', 'messageRefused', 'peerId accepts no message');
}

/** Stores an encrypted message. The client chooses `messageId`, so a retry stores no second one. */
export async function createMessage(dependencies, senderId, { peerId, messageId, ...fields }) {
  const conversationId = getConversationId(senderId, peerId);
  const messages = getConversationReference(dependencies, conversationId).collection('messages');
  const reference = messages.doc(messageId);
  const [storedMessage, peerSummary, isSenderActive, [unblockedPeerId]] = await Promise.all([
    reference.get(),
    readRecord(dependencies, peerId, 'conversationSummaries', conversationId),
    isActiveDevice(dependencies, senderId, fields.senderDeviceId),
    excludeBlockedMembers(dependencies, senderId, [peerId]),
  ]);
  if (storedMessage.exists) return;
  if (!peerSummary) {
    throw new ServiceError('not-found', 'memberNotFound', 'No conversation with peerId exists');
  }
  if (!isSenderActive) {
    throw new ServiceError('permission-denied', 'refused', 'senderDeviceId is not active');
  }
  if (!unblockedPeerId) throw createRefusal();
  await consumeRateLimit(dependencies, MESSAGE_LIMIT, senderId);

  await dependencies.firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(reference)).exists) return;
    if (!peerSummary.isAccepted) {
      const { size } = await transaction.get(messages.select().limit(MAX_REQUEST_MESSAGES));
      if (size === MAX_REQUEST_MESSAGES) throw createRefusal();
    }
    transaction.set(reference, { ...fields, senderId, sentAt: FieldValue.serverTimestamp() });
  });
}
