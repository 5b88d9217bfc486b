/** The body of the upload transaction. */
import uniq from 'lodash/uniq';

import { applyChangeWithConflicts } from './applyChange';
import { getContactKey, getRecordKey, isContactCreation, parseRecordKey } from './changes';

/** Deletions, and the records of a contact that this batch creates, depend on nothing stored. */
function listKeysToRead(changes) {
  const newContactIds = new Set(changes.filter(isContactCreation).map(({ id }) => id));
  const keys = changes
    .filter(({ type, contactId }) => type !== 'delete' && !newContactIds.has(contactId))
    .flatMap((change) => [
      getRecordKey(change),
      change.contactId && getContactKey(change.contactId),
    ]);
  return uniq(keys.filter(Boolean));
}

async function readDocuments(transaction, keys) {
  const documents = await Promise.all(keys.map((key) => transaction.readDocument(key)));
  return new Map(keys.map((key, index) => [key, documents[index]]));
}

function findDeletedContactIds(changes, documents) {
  const contactIds = uniq(changes.map(({ contactId }) => contactId).filter(Boolean));
  return contactIds.filter((contactId) => documents.get(getContactKey(contactId))?.deletedAt);
}

/** Returns the records to write by key, with null for a deletion. */
function mergeChanges(changes, documents) {
  const results = new Map();
  for (const change of changes) {
    const key = getRecordKey(change);
    const stored = documents.get(key)?.deletedAt ? null : documents.get(key);
    const record = applyChangeWithConflicts(results.has(key) ? results.get(key) : stored, change);
    if (record || change.type === 'delete') results.set(key, record);
  }
  return results;
}

function writeResults(transaction, { results, state, batch, currentTime }) {
  const revision = state.revision + 1;
  const collectionRevisions = { ...state.collectionRevisions };
  const deletedContactIds = [];
  for (const [key, record] of results) {
    const { collection, id } = parseRecordKey(key);
    const { id: recordId, ...fields } = record ?? { deletedAt: currentTime.toISOString() };
    transaction.writeDocument(key, { ...fields, revision });
    collectionRevisions[collection] = revision;
    if (collection === 'contacts' && !record) deletedContactIds.push(id);
  }
  if (deletedContactIds.length > 0) {
    transaction.writeDocument(`contactDeletions/${batch.id}`, { contactIds: deletedContactIds });
  }

  const applied = { sequence: batch.sequence, batchId: batch.id, revision };
  const appliedSequences = { ...state.appliedSequences, [batch.installationId]: applied };
  transaction.writeDocument('sync/state', { revision, collectionRevisions, appliedSequences });
  return revision;
}

/**
 * Applies `changes` at most once, however often the same `batch` is sent. The outcome is one of:
 * - `applied`, with the `revision` of the written records;
 * - `contactsDeleted`, with the `contactIds` that another device deleted; nothing is written;
 * - `sequenceUsed`: a copy of this installation, restored from a backup, used the sequence number.
 */
export async function commitBatch(transaction, { batch, changes, currentTime }) {
  const state = await transaction.readDocument('sync/state');
  const applied = state.appliedSequences[batch.installationId];
  if (applied?.batchId === batch.id) return { outcome: 'applied', revision: applied.revision };
  if (applied?.sequence >= batch.sequence) return { outcome: 'sequenceUsed' };

  const documents = await readDocuments(transaction, listKeysToRead(changes));
  const contactIds = findDeletedContactIds(changes, documents);
  if (contactIds.length > 0) return { outcome: 'contactsDeleted', contactIds };

  const results = mergeChanges(changes, documents);
  const revision = writeResults(transaction, { results, state, batch, currentTime });
  return { outcome: 'applied', revision };
}
