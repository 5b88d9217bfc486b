/** Reads and deletes of many Firestore documents. */
import chunk from 'lodash/chunk.js';

export const WRITES_PER_COMMIT = 400;
const MAX_DISJUNCTION_COUNT = 30;

/** Returns the snapshot's data with its `id`, or null for a missing document or a tombstone. */
export function convertSnapshot(snapshot) {
  const isLive = snapshot.exists && !snapshot.get('deletedAt');
  return isLive ? { ...snapshot.data(), id: snapshot.id } : null;
}

/**
 * Returns one result of `convertSnapshot` per reference, in order.
 * @param {Firestore | Transaction} reader
 */
export async function readDocuments(reader, references) {
  if (references.length === 0) return [];
  return (await reader.getAll(...references)).map(convertSnapshot);
}

/** Returns the live documents that match `query`. */
export async function queryDocuments(query) {
  return (await query.get()).docs.map(convertSnapshot).filter(Boolean);
}

/** Runs `createQuery(valueChunk)` for each chunk that fits an `in` filter, and joins the results. */
export async function queryInChunks(values, createQuery) {
  const queries = chunk(values, MAX_DISJUNCTION_COUNT).map(createQuery);
  return (await Promise.all(queries.map(queryDocuments))).flat();
}

/** The documents of a top-level `collection` that belong to `userId`. */
export function getOwnerQuery({ firestore }, collection, userId) {
  return firestore.collection(collection).where('userId', '==', userId);
}

export async function deleteMatchingDocuments(query) {
  const { docs } = await query.select().get();
  for (const snapshots of chunk(docs, WRITES_PER_COMMIT)) {
    const batch = query.firestore.batch();
    for (const { ref } of snapshots) batch.delete(ref);
    await batch.commit();
  }
}

export async function deleteOwnedDocuments(dependencies, collections, userId) {
  for (const collection of collections) {
    await deleteMatchingDocuments(getOwnerQuery(dependencies, collection, userId));
  }
}
