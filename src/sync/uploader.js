/** Sends queued operations in order, several to a transaction. */
import groupBy from 'lodash/groupBy';

import { createId } from './changes';
import { commitBatch } from './commitBatch';
import { separateDeletedContacts } from './deletedContacts';
import { extractContactOperation } from './extractContactOperation';
import { findUploadableOperations } from './findUploadableOperations';
import { countScanOperations, isUncountedScan } from './scanOperations';

export const MAX_CHANGES_PER_BATCH = 200;

function takeBatch(operations, maxOperationCount) {
  let changeCount = 0;
  return operations.slice(0, maxOperationCount).filter(({ changes }) => {
    changeCount += changes.length;
    return changeCount <= MAX_CHANGES_PER_BATCH;
  });
}

/** One operation for each contact of a bulk action, so that a refused contact does not block the others. */
function splitByContact(operation) {
  const { shared = [], ...changesByContact } = groupBy(
    operation.changes,
    ({ contactId }) => contactId ?? 'shared',
  );
  const [firstChanges = [], ...otherChanges] = Object.values(changesByContact);
  return [
    { ...operation, changes: [...shared, ...firstChanges] },
    ...otherChanges.map((changes) => extractContactOperation(operation, changes[0].contactId)),
  ];
}

/** Returns a function that uploads until nothing more can be uploaded. */
export function createUploader({ replica, remote, delayedIds, getCurrentTime }) {
  // Halved after a batch is refused, until the refused operation is alone in its batch.
  let maxOperationCount = Infinity;

  const updateOperations = (operations, values) =>
    replica.writeOperations({
      saved: operations.map((operation) => ({ ...operation, ...values })),
    });

  /** The batch is stored before it is sent, so that a retry after a crash is recognised. */
  async function openBatch(operations) {
    const { installationId = createId(), sequence = 0 } = replica.getMeta('batch') ?? {};
    const operationIds = operations.map(({ id }) => id);
    await replica.writeMeta('batch', {
      installationId,
      sequence: sequence + 1,
      id: createId(),
      operationIds,
    });
  }

  async function sendBatch(batch, operations) {
    const changes = operations.flatMap((operation) => operation.changes);
    try {
      return await remote.runTransaction((transaction) =>
        commitBatch(transaction, { batch, changes, currentTime: getCurrentTime() }),
      );
    } catch (error) {
      if (error.reason !== 'refused') throw error;
      return { outcome: 'refused' };
    }
  }

  async function handleRefusal(operations) {
    if (operations.length > 1) {
      maxOperationCount = Math.ceil(operations.length / 2);
      return;
    }
    maxOperationCount = Infinity;
    const parts = operations.flatMap(splitByContact);
    await updateOperations(parts, { blockedReason: parts.length > 1 ? null : 'refused' });
  }

  async function completeBatch(batch) {
    const operations = replica.getOperations().filter(({ id }) => batch.operationIds.includes(id));
    const { outcome, revision, contactIds } = await sendBatch(batch, operations);

    if (outcome === 'applied') await updateOperations(operations, { revision });
    if (outcome === 'refused') await handleRefusal(operations);
    if (outcome === 'contactsDeleted') {
      const saved = operations.flatMap((operation) =>
        separateDeletedContacts(operation, contactIds),
      );
      await replica.writeOperations({ saved });
    }
    const installationId = outcome === 'sequenceUsed' ? createId() : batch.installationId;
    await replica.writeMeta('batch', { installationId, sequence: batch.sequence });
  }

  return async function uploadOperations() {
    for (;;) {
      const batch = replica.getMeta('batch');
      if (batch?.operationIds) await completeBatch(batch);

      const uploadable = findUploadableOperations(replica.getOperations(), delayedIds);
      const operations = takeBatch(uploadable, maxOperationCount);
      if (operations.length === 0) return;

      const uncountedScans = operations.filter(isUncountedScan);
      if (uncountedScans.length === 0) await openBatch(operations);
      else
        await replica.writeOperations({ saved: await countScanOperations(remote, uncountedScans) });
    }
  };
}
