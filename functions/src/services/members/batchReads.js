import chunk from 'lodash/chunk.js';

import { convertSnapshot } from '../records.js';
import { getUserReference } from '../users.js';

const MAX_DISJUNCTIONS = 30;

/** Runs `createQuery(valueChunk)` for as many chunks as `values` needs, and joins the documents. */
export async function queryInChunks(values, createQuery) {
  const snapshots = await Promise.all(
    chunk(values, MAX_DISJUNCTIONS).map((valueChunk) => createQuery(valueChunk).get()),
  );
  return snapshots.flatMap(({ docs }) => docs.map(convertSnapshot));
}

/** Returns one document per reference, in order, with null for a missing one or a tombstone. */
export async function readDocuments({ firestore }, references) {
  if (references.length === 0) return [];
  return (await firestore.getAll(...references)).map(convertSnapshot);
}

/** Returns the users among `userIds` that still exist. */
export async function readUsers(dependencies, userIds) {
  const references = userIds.map((userId) => getUserReference(dependencies, userId));
  return (await readDocuments(dependencies, references)).filter(Boolean);
}
