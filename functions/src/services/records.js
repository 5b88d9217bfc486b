/** Server access to a user's synced records. Every write is stamped so that devices download it. */
import chunk from 'lodash/chunk.js';

import {
  convertSnapshot,
  queryDocuments,
  queryInChunks,
  readDocuments,
  WRITES_PER_COMMIT,
} from './documents.js';
import { ServiceError } from './ServiceError.js';
import { getUserReference } from './users.js';

export function getRecordCollection(dependencies, userId, collection) {
  return getUserReference(dependencies, userId).collection(collection);
}

export function getSyncStateReference(dependencies, userId) {
  return getRecordCollection(dependencies, userId, 'sync').doc('state');
}

export async function readRecord(dependencies, userId, collection, id) {
  return convertSnapshot(await getRecordCollection(dependencies, userId, collection).doc(id).get());
}

/** Returns a collection's live records. `refineQuery` can add filters. */
export function readRecords(dependencies, userId, collection, refineQuery = (query) => query) {
  return queryDocuments(refineQuery(getRecordCollection(dependencies, userId, collection)));
}

/** Returns the live records among `ids`. */
export async function readRecordsById(dependencies, userId, collection, ids) {
  const references = ids.map((id) => getRecordCollection(dependencies, userId, collection).doc(id));
  return (await readDocuments(dependencies.firestore, references)).filter(Boolean);
}

/** Returns the live records whose `field` has one of any number of `values`. */
export function readRecordsByField(dependencies, userId, collection, field, values) {
  return queryInChunks(values, (valueChunk) =>
    getRecordCollection(dependencies, userId, collection).where(field, 'in', valueChunk),
  );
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
  for (const batch of chunk(writes, WRITES_PER_COMMIT)) {
    await runRecordTransaction(dependencies, userId, (records) => {
      for (const { type = 'set', collection, id, fields } of batch) {
        records[type](collection, id, fields);
      }
    });
  }
}

/** A `catch` handler for record writes that can outlive their account. */
export function ignoreDeletedAccount(error) {
  if (error.reason !== 'accountDeleted') throw error;
}
