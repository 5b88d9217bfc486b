import {
  collection,
  doc,
  documentId,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  runTransaction,
  startAfter,
} from 'firebase/firestore/lite';

import { callFunction } from './callFunction';
import { convertSnapshot } from './documents';
import { awaitRequest, RequestError } from './requests';

// The sync worker retries as well, so the SDK only has to get past a short race.
const TRANSACTION_OPTIONS = { maxAttempts: 2 };

/** An owner can read all of their records, so a denied read means that the session has ended. */
function rethrowReadError(error) {
  throw error.code === 'permission-denied' ? new RequestError('sessionExpired', error) : error;
}

/** The server as the sync engine sees it. Paths are relative to the user's document. */
export function createSyncRemote(firebase, userId) {
  const getReference = (path) => doc(firebase.firestore, 'users', userId, path);

  const wrapTransaction = (transaction) => ({
    readDocument: (path) =>
      transaction.get(getReference(path)).then(convertSnapshot, rethrowReadError),
    writeDocument: (path, data) => transaction.set(getReference(path), data),
  });

  return {
    readState: () =>
      awaitRequest(getDoc(getReference('sync/state')).then(convertSnapshot, rethrowReadError)),

    async readPage(collectionName, cursor, pageSize) {
      const pageQuery = query(
        collection(firebase.firestore, 'users', userId, collectionName),
        orderBy('revision'),
        orderBy(documentId()),
        ...(cursor ? [startAfter(cursor.revision, cursor.id)] : []),
        limit(pageSize),
      );
      const { docs } = await awaitRequest(getDocs(pageQuery).catch(rethrowReadError));
      return docs.map(convertSnapshot);
    },

    runTransaction: (update) =>
      awaitRequest(
        runTransaction(
          firebase.firestore,
          (transaction) => update(wrapTransaction(transaction)),
          TRANSACTION_OPTIONS,
        ),
      ),

    recordScans: (scans) => callFunction(firebase, 'recordScans', { scans }),
  };
}
