/** Records that stay on this device, such as outboxes and caches. Sign-out erases them. */
import { createAction, createSelector } from '@reduxjs/toolkit';
import partition from 'lodash/partition';

import { decryptRecord, encryptRecord } from '../domain/encryption/recordCipher';
import { getRecordKey, parseRecordKey } from '../sync/changes';
import { loadRecordSecret } from './recordSecret';
import { updateCollections } from './updateCollections';

const NO_RECORDS = {};
// Chat content is plaintext only in memory.
const ENCRYPTED_COLLECTIONS = ['outgoingMessages', 'messageDrafts'];

export const localRecordsChanged = createAction('localRecords/changed');

export function localRecordsReducer(collections = {}, action) {
  return localRecordsChanged.match(action)
    ? updateCollections(collections, action.payload)
    : collections;
}

const requiresEncryption = ([recordKey]) =>
  ENCRYPTED_COLLECTIONS.includes(parseRecordKey(recordKey).collection);

/** A removal waits for the secret too, so that it cannot overtake an earlier save. */
const encryptEntries =
  (entries) =>
  async (dispatch, getState, { adapters: { secureRandom } }) => {
    const secret = await dispatch(loadRecordSecret());
    return entries.map(([recordKey, record]) => [
      recordKey,
      record && encryptRecord(record, { secret, recordKey, secureRandom }),
    ]);
  };

const decryptEntry =
  ([recordKey, value]) =>
  async (dispatch) => {
    const secret = await dispatch(loadRecordSecret());
    return [recordKey, decryptRecord(value, { secret, recordKey })];
  };

const storeEntries =
  (entries) =>
  async (dispatch, getState, { session: { accountStorage } }) => {
    const storedEntries = entries.some(requiresEncryption)
      ? await dispatch(encryptEntries(entries))
      : entries;
    await accountStorage.write(
      storedEntries.map(([key, value]) => ({ section: 'local', key, value })),
    );
  };

const writeEntries = (entries) => async (dispatch) => {
  await dispatch(storeEntries(entries));
  dispatch(localRecordsChanged(entries));
};

/**
 * Resolves to the `[recordKey, record]` entries for `storedEntries`, without those that do not
 * decrypt, as in a backup restored without its secret. Encrypts what release 1.0.0 left in plaintext.
 */
export const restoreLocalEntries = (storedEntries) => async (dispatch) => {
  const [encrypted, plaintext] = partition(storedEntries, ([, value]) => value.ciphertext);
  const outdated = plaintext.filter(requiresEncryption);
  await dispatch(storeEntries(outdated)).catch(console.error);
  const results = await Promise.allSettled(encrypted.map((entry) => dispatch(decryptEntry(entry))));
  return [...plaintext, ...results.map(({ value }) => value).filter(Boolean)];
};

/** Adds or replaces records. Each has an `id` without a slash. Resolves once they are stored. */
export const saveLocalRecords = (collection, records) =>
  writeEntries(records.map((record) => [getRecordKey({ collection, id: record.id }), record]));

export const removeLocalRecords = (collection, ids) =>
  writeEntries(ids.map((id) => [getRecordKey({ collection, id }), null]));

export const selectLocalRecordsById = (state, collection) =>
  state.localRecords[collection] ?? NO_RECORDS;
export const selectLocalRecord = (state, collection, id) =>
  selectLocalRecordsById(state, collection)[id];
export const selectLocalRecords = createSelector([selectLocalRecordsById], Object.values);
