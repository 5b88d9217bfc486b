import sortBy from 'lodash/sortBy';

const STATE_PATH = 'sync/state';

export function createRemoteError(reason) {
  return Object.assign(new Error(`Request failed with reason ${reason}`), { reason });
}

/** The interface of `createSyncRemote` in memory. It refuses a write for which `isRefused(data)` is true. */
export function createFakeSyncServer() {
  const documents = new Map([
    [STATE_PATH, { revision: 0, collectionRevisions: {}, appliedSequences: {} }],
  ]);

  const readDocument = async (path) =>
    documents.has(path) ? { ...documents.get(path), id: path.split('/')[1] } : null;

  const listDocuments = (collection) =>
    [...documents]
      .filter(([path]) => path.startsWith(`${collection}/`))
      .map(([path, data]) => ({ ...data, id: path.split('/')[1] }));

  const server = {
    isRefused: () => false,
    readCount: 0,
    listDocuments,
    listRecords: (collection) => listDocuments(collection).filter(({ deletedAt }) => !deletedAt),
    readState: () => readDocument(STATE_PATH),

    async readPage(collection, cursor, pageSize) {
      const isAfterCursor = ({ revision, id }) =>
        !cursor || revision > cursor.revision || (revision === cursor.revision && id > cursor.id);
      const page = sortBy(listDocuments(collection).filter(isAfterCursor), [
        'revision',
        'id',
      ]).slice(0, pageSize);
      server.readCount += page.length;
      return page;
    },

    async runTransaction(update) {
      const initialState = documents.get(STATE_PATH);
      const writes = new Map();
      const result = await update({
        readDocument,
        writeDocument: (path, data) => writes.set(path, data),
      });
      if (documents.get(STATE_PATH) !== initialState) return server.runTransaction(update);
      if ([...writes.values()].some(server.isRefused)) throw createRemoteError('refused');
      writes.forEach((data, path) => documents.set(path, data));
      return result;
    },

    recordScans: async (scans) => ({
      scanDays: Object.fromEntries(scans.map(({ contactId, scanDay }) => [contactId, scanDay])),
    }),
  };
  return server;
}
