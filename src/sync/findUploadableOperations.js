import { getContactKey, getRecordKey } from './changes';

/** A contact and its children are ordered as one unit. */
function getOrderingKey(change) {
  return change.contactId ? getContactKey(change.contactId) : getRecordKey(change);
}

function getBlockingKeys({ changes, blockedReason }) {
  // An unsaved scan can wait for days, so the group and attendance that it also creates stay free.
  const blocking =
    blockedReason === 'scanLimit' ? changes.filter(({ contactId }) => contactId) : changes;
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
