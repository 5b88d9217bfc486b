/** Server access to a user's synced records. Every write is stamped so that devices download it. */
import chunk from 'lodash/chunk.js';

import { ServiceError } from './ServiceError.js';
import { getUserReference } from './users.js';

const WRITES_PER_TRANSACTION = 400;

export function getRecordCollection(dependencies, userId, collection) {
  return getUserReference(dependencies, userId).collection(collection);
}

export function getSyncStateReference(dependencies, userId) {
  return getRecordCollection(dependencies, userId, 'sync').doc('state');
}

/** Returns the snapshot's record with its `id`, or null for a missing document or a tombstone. */
export function convertSnapshot(snapshot) {
  const isLive = snapshot.exists && !snapshot.get('deletedAt');
  return isLive ? { ...snapshot.data(), id: snapshot.id } : null;
}

export async function readRecord(dependencies, userId, collection, id) {
  return convertSnapshot(await getRecordCollection(dependencies, userId, collection).doc(id).get());
}

/** Returns a collection's live records. `refineQuery` can add filters. */
export async function readRecords(
  dependencies,
  userId,
  collection,
  refineQuery = (query) => query,
) {
  const { docs } = await refineQuery(getRecordCollection(dependencies, userId, collection)).get();
  return docs.map(convertSnapshot).filter(Boolean);
}

/**
 * Runs `update(records, transaction)` in a transaction and returns its result. `records` has
 * `get(collection, id)`, `set(collection, id, fields)`, `update(collection, id, fields)` and
 * `delete(collection, id)`. As in any transaction, all reads come before the first write.
 */
export function runRecordTransaction(dependencies, userId, update) {
  const stateReference = getSyncStateReference(dependencies, userId);
  const getReference = (collection, id) =>
    getRecordCollection(dependencies, userId, collection).doc(id);

  return dependencies.firestore.runTransaction(async (transaction) => {
    const state = await transaction.get(stateReference);
    if (!state.exists) {
      throw new ServiceError('not-found', 'accountDeleted', 'The account has no sync state');
    }
    const revision = state.get('revision') + 1;
    const collectionRevisions = {};
    const writeRecord = (method, collection, id, fields) => {
      collectionRevisions[collection] = revision;
      transaction[method](getReference(collection, id), { ...fields, revision });
    };
    const records = {
      get: async (collection, id) =>
        convertSnapshot(await transaction.get(getReference(collection, id))),
      set: (collection, id, fields) => writeRecord('set', collection, id, fields),
      update: (collection, id, fields) => writeRecord('update', collection, id, fields),
      delete: (collection, id) =>
        writeRecord('set', collection, id, {
          deletedAt: dependencies.getCurrentTime().toISOString(),
        }),
    };

    const result = await update(records, transaction);
    if (Object.keys(collectionRevisions).length > 0) {
      transaction.set(stateReference, { revision, collectionRevisions }, { merge: true });
    }
    return result;
  });
}

/** @param {{ type?: 'set' | 'update' | 'delete', collection: string, id: string, fields?: object }[]} writes */
export async function writeRecords(dependencies, userId, writes) {
  for (const batch of chunk(writes, WRITES_PER_TRANSACTION)) {
    await runRecordTransaction(dependencies, userId, (records) => {
      for (const { type = 'set', collection, id, fields } of batch) {
        records[type](collection, id, fields);
      }
    });
  }
}
