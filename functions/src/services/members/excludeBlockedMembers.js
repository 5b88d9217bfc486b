import { readDocuments } from '../documents.js';
import { getRecordCollection } from '../records.js';

/** Returns the `memberIds` that have no block with `userId` in either direction. */
export async function excludeBlockedMembers(dependencies, userId, memberIds) {
  const getBlockReference = (blockerId, blockedId) =>
    getRecordCollection(dependencies, blockerId, 'blockedUsers').doc(blockedId);
  const [outgoingBlocks, incomingBlocks] = await Promise.all([
    readDocuments(
      dependencies.firestore,
      memberIds.map((memberId) => getBlockReference(userId, memberId)),
    ),
    readDocuments(
      dependencies.firestore,
      memberIds.map((memberId) => getBlockReference(memberId, userId)),
    ),
  ]);
  return memberIds.filter((_memberId, index) => !outgoingBlocks[index] && !incomingBlocks[index]);
}
