import { getConversationId } from '@metwell/core/messages/identifiers';

import { consumeRateLimit } from '../rateLimits.js';
import { ServiceError } from '../ServiceError.js';
import { readUser } from '../users.js';
import { getConversationReference, refreshSummary } from './conversationSummaries.js';

const CONVERSATION_LIMIT = { name: 'newConversations', maxCount: 200, windowSeconds: 86_400 };
const REPORT_LIMIT = { name: 'memberReports', maxCount: 50, windowSeconds: 86_400 };

/** Creates the conversation and both summaries, which `createMessage` needs. Idempotent. */
export async function createConversation(dependencies, user, peerId) {
  const peer = peerId === user.id ? null : await readUser(dependencies, peerId);
  if (!peer) {
    throw new ServiceError('not-found', 'memberNotFound', 'peerId is not another member');
  }
  await consumeRateLimit(dependencies, CONVERSATION_LIMIT, user.id);
  const conversationId = getConversationId(user.id, peerId);
  const reference = getConversationReference(dependencies, conversationId);
  if (!(await reference.get()).exists) {
    await reference.set({
      memberIds: [user.id, peerId].sort(),
      createdAt: dependencies.getCurrentTime().toISOString(),
    });
  }
  // The caller's summary is written last: a device that has it skips this call.
  await refreshSummary(dependencies, { user: peer, peer: user });
  await refreshSummary(dependencies, { user, peer, isAccepted: true });
  return { conversationId };
}

/** Returns the other member of an existing conversation, or refuses. */
export async function readPeer(dependencies, userId, peerId) {
  const reference = getConversationReference(dependencies, getConversationId(userId, peerId));
  const [conversation, peer] = await Promise.all([reference.get(), readUser(dependencies, peerId)]);
  if (!conversation.exists || !peer) {
    throw new ServiceError('not-found', 'memberNotFound', 'No conversation with peerId exists');
  }
  return peer;
}

/** Stores a report for the operator. A second report about the same member replaces the first. */
export async function createMemberReport(dependencies, userId, report) {
  await readPeer(dependencies, userId, report.peerId);
  await consumeRateLimit(dependencies, REPORT_LIMIT, userId);
  await dependencies.firestore
    .collection('memberReports')
    .doc(`${userId}_${report.peerId}`)
    .set({ ...report, userId, createdAt: dependencies.getCurrentTime().toISOString() });
}
