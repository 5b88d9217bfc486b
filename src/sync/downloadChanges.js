import { SYNCED_COLLECTIONS } from './collections';

const PAGE_SIZE = 250;

/** `revision` is that of the last complete download; `cursors` has each collection's last record. */
export function getDownloadState(replica) {
  return replica.getMeta('download') ?? { revision: null, cursors: {} };
}

async function downloadCollection({ replica, remote }, collection) {
  for (;;) {
    const { revision, cursors } = getDownloadState(replica);
    const page = await remote.readPage(collection, cursors[collection], PAGE_SIZE);
    if (page.length === 0) return;

    // Records are stored before their cursor, so an interruption repeats a page and skips none.
    await replica.writeDownloadedRecords(collection, page);
    const cursor = { revision: page.at(-1).revision, id: page.at(-1).id };
    await replica.writeMeta('download', {
      revision,
      cursors: { ...cursors, [collection]: cursor },
    });
    if (page.length < PAGE_SIZE) return;
  }
}

/** Reads what changed on the server, then drops the operations that it already contains. */
export async function downloadChanges({ replica, remote }) {
  const { revision, collectionRevisions } = await remote.readState();
  const downloadedRevision = getDownloadState(replica).revision;

  if (revision !== downloadedRevision) {
    for (const collection of SYNCED_COLLECTIONS) {
      if (collectionRevisions[collection] > (downloadedRevision ?? 0)) {
        await downloadCollection({ replica, remote }, collection);
      }
    }
    await replica.writeMeta('download', { ...getDownloadState(replica), revision });
  }

  const removed = replica
    .getOperations()
    .filter((operation) => operation.revision !== null && operation.revision <= revision);
  if (removed.length > 0) await replica.writeOperations({ removed });
}
