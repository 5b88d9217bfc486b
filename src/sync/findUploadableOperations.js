import { getContactKey, getRecordKey, isContactCreation } from './changes';

/** A contact and its children are ordered as one unit. */
function getOrderingKey(change) {
  return change.contactId ? getContactKey(change.contactId) : getRecordKey(change);
}

function getBlockingKeys({ changes, blockedReason }) {
  // Later edits of a deleted contact must reach the server to be blocked and restored with this one.
  if (blockedReason === 'contactDeleted') return [];
  // A blocked meeting can wait for days. Creating its group and attendance is idempotent, so those stay free.
  const isBlockedMeeting = blockedReason && changes.some(isContactCreation);
  const blocking = isBlockedMeeting
    ? changes.filter(({ type, contactId }) => contactId || type !== 'create')
    : changes;
  return blocking.map(getOrderingKey);
}

/**
 * The operations that can upload now, in order. One that is blocked, or that is among `delayedIds`,
 * holds back only the later operations on the same records.
 */
export function findUploadableOperations(operations, delayedIds) {
  const blockedKeys = new Set();
  const uploadable = [];
  for (const operation of operations.filter(({ revision }) => revision === null)) {
    const isHeldBack =
      operation.blockedReason ||
      delayedIds.has(operation.id) ||
      operation.changes.some((change) => blockedKeys.has(getOrderingKey(change)));
    if (isHeldBack) getBlockingKeys(operation).forEach((key) => blockedKeys.add(key));
    else uploadable.push(operation);
  }
  return uploadable;
}
