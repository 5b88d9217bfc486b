import { createOperations } from './createOperations';
import { createWorker } from './createWorker';
import { downloadChanges, getDownloadState } from './downloadChanges';
import { createReplica } from './replica';
import { createUploader } from './uploader';

/**
 * Keeps one account's replica and the server in step.
 * @param {object} options
 * @param {object} options.remote See `createSyncRemote`.
 * @param {Function} options.onChange See `createReplica`.
 * @param {Function} options.onStatus Receives `{ hasDownloaded, errorReason }` after each attempt.
 */
export function createSyncEngine({
  accountStorage,
  stored,
  remote,
  getCurrentTime,
  onChange,
  onStatus,
}) {
  const replica = createReplica({ accountStorage, stored, onChange });
  // Operations whose Undo is still on offer. A restart ends the offer, so this is not stored.
  const delayedIds = new Set();
  let nextPosition = (replica.getOperations().at(-1)?.position ?? 0) + 1;

  function publishStatus(error) {
    const hasDownloaded = getDownloadState(replica).revision !== null;
    onStatus({ hasDownloaded, errorReason: error ? (error.reason ?? 'unexpected') : null });
  }

  const downloadWorker = createWorker(() => downloadChanges({ replica, remote }), publishStatus);
  const uploadWorker = createWorker(
    createUploader({ replica, remote, delayedIds, getCurrentTime }),
    (error) => (error ? publishStatus(error) : downloadWorker.schedule()),
  );

  function buildOperations(changes, blockedReason = null) {
    const { getVisibleRecord } = replica;
    const operations = createOperations(changes, {
      firstPosition: nextPosition,
      blockedReason,
      getVisibleRecord,
    });
    nextPosition += operations.length;
    return operations;
  }

  async function writeOperations(update) {
    await replica.writeOperations(update);
    uploadWorker.schedule();
  }

  /** Saves without uploading until `confirm` is called. `undo` drops the changes instead. */
  async function saveUndoable(changes) {
    const operations = buildOperations(changes);
    const confirm = () => {
      operations.forEach(({ id }) => delayedIds.delete(id));
      uploadWorker.schedule();
    };
    operations.forEach(({ id }) => delayedIds.add(id));
    await replica.writeOperations({ saved: operations });
    return {
      confirm,
      undo: () => replica.writeOperations({ removed: operations }).finally(confirm),
    };
  }

  /**
   * Resolves to the result of `task(saveChunk)`. Each chunk is stored at once, and all are published
   * together when the task ends, because every publication reruns the selectors over all records.
   */
  async function runBulkSave(task) {
    try {
      return await task((changes) => replica.storeOperations({ saved: buildOperations(changes) }));
    } finally {
      // After a sign-out the store belongs to no account, or to the next one.
      if (!accountStorage.isClosed()) replica.publishChanges();
      uploadWorker.schedule();
    }
  }

  publishStatus(null);
  return {
    /** Resolves once the changes are stored on the device. */
    save: (changes, blockedReason) =>
      writeOperations({ saved: buildOperations(changes, blockedReason) }),
    saveUndoable,
    runBulkSave,
    /** Saves `changes` in place of blocked operations. */
    replaceOperations: (removed, changes) =>
      writeOperations({ saved: buildOperations(changes), removed }),
    /** Replaces or drops blocked operations. */
    writeOperations,
    /** Uploads and then downloads, in the background. */
    scheduleSync: uploadWorker.schedule,
    /** Uploads and then downloads, and rejects if either fails. */
    async synchronize() {
      await uploadWorker.run();
      await downloadWorker.run();
    },
    handleRemoteRevision(revision) {
      if (revision !== getDownloadState(replica).revision) downloadWorker.schedule();
    },
    stop() {
      uploadWorker.stop();
      downloadWorker.stop();
    },
  };
}
