import chunk from 'lodash/chunk';

import { createId, deleteRecord, isContactCreation } from '../../sync/changes';
import { WRITABLE_COLLECTIONS } from '../../sync/collections';
import {
  removeLocalRecords,
  saveLocalRecords,
  selectLocalRecord,
  selectLocalRecords,
} from '../localRecords';
import {
  selectContact,
  selectContactFollowUps,
  selectContactInteractions,
  selectContacts,
  selectInteractions,
  selectRecord,
} from '../recordSelectors';
import { saveChanges } from '../sync/syncThunks';
import { createEntryChanges, resolveImportNames } from './createImportChanges';

// A larger save blocks the thread for longer; a smaller one reruns the selectors more often.
const ENTRIES_PER_SAVE = 650;
const DELETIONS_PER_SAVE = 1_000;

/** Local records of the latest import: its `summary`, and the checksums of each saved chunk. */
const IMPORT_LOG = 'importLog';

/** @returns {{ sourceName: string, importedAt: string } | undefined} */
export const selectLatestImport = (state) => selectLocalRecord(state, IMPORT_LOG, 'summary');

const clearImportLog = () => (dispatch, getState) =>
  dispatch(
    removeLocalRecords(
      IMPORT_LOG,
      selectLocalRecords(getState(), IMPORT_LOG).map(({ id }) => id),
    ),
  );

function serializeRecord(collection, record) {
  return Object.keys(WRITABLE_COLLECTIONS[collection].defaults)
    .map((field) => record[field])
    .join('\n');
}

/** FNV-1a over all that the user can change about a contact: its fields, history and mails. */
function getChecksum(state, contactId) {
  const text = [
    serializeRecord('contacts', selectContact(state, contactId)),
    ...selectContactInteractions(state, contactId)
      .map((entry) => serializeRecord('interactions', entry))
      .sort(),
    selectContactFollowUps(state, contactId).some(
      ({ isEdited, status }) => isEdited || status === 'sent',
    ),
  ].join('\n');
  let checksum = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    checksum = Math.imul(checksum ^ text.charCodeAt(index), 0x01000193);
  }
  return checksum;
}

const saveEntries = (entries, context) => async (dispatch, getState) => {
  const changes = entries.flatMap((entry) => createEntryChanges(getState(), entry, context));
  await dispatch(saveChanges(changes));
  const checksums = changes
    .filter(isContactCreation)
    .map(({ id }) => [id, getChecksum(getState(), id)]);
  await dispatch(saveLocalRecords(IMPORT_LOG, [{ id: createId(), checksums }]));
};

/**
 * Saves the entries of `planImport`, and calls `onProgress(savedCount)` as it goes. After a failure,
 * pass the last count as `savedCount` to continue.
 */
export const importContacts =
  (entries, { sourceName, eventId, createsDrafts, savedCount = 0, onProgress }) =>
  async (dispatch, getState, { adapters }) => {
    const currentTime = adapters.clock.getCurrentTime().toISOString();
    const { changes, ...idsByName } = resolveImportNames(getState(), entries, currentTime);
    if (savedCount === 0) {
      const namedRecords = changes.map(({ collection, id }) => ({ collection, id }));
      const summary = {
        id: 'summary',
        importId: createId(),
        sourceName,
        importedAt: currentTime,
        namedRecords,
      };
      await dispatch(clearImportLog());
      await dispatch(saveLocalRecords(IMPORT_LOG, [summary]));
    }
    await dispatch(saveChanges(changes));

    const { importId } = selectLatestImport(getState());
    const timeZone = adapters.deviceLocale.getTimeZone();
    const context = { ...idsByName, importId, eventId, createsDrafts, currentTime, timeZone };
    let count = savedCount;
    for (const entryChunk of chunk(entries.slice(savedCount), ENTRIES_PER_SAVE)) {
      await dispatch(saveEntries(entryChunk, context));
      count += entryChunk.length;
      onProgress(count);
    }
  };

function listUnusedRecords(state, namedRecords) {
  const references = [...selectContacts(state), ...selectInteractions(state)];
  const usedIds = new Set(references.flatMap(({ eventId, groupId }) => [eventId, groupId]));
  return namedRecords.filter(
    ({ collection, id }) => selectRecord(state, collection, id) && !usedIds.has(id),
  );
}

/**
 * Deletes the contacts that the latest import created and that are unedited since, and then its
 * unused events and groups. Resolves to `{ removedCount, keptCount }`.
 */
export const undoImport = () => async (dispatch, getState) => {
  const createdContacts = selectLocalRecords(getState(), IMPORT_LOG)
    .flatMap(({ checksums = [] }) => checksums)
    .filter(([id]) => selectContact(getState(), id));
  let removedCount = 0;
  for (const contactChunk of chunk(createdContacts, DELETIONS_PER_SAVE)) {
    const deletions = contactChunk
      .filter(
        ([id, checksum]) =>
          selectContact(getState(), id) && getChecksum(getState(), id) === checksum,
      )
      .map(([id]) => deleteRecord('contacts', { id }));
    await dispatch(saveChanges(deletions));
    removedCount += deletions.length;
  }

  const unusedRecords = listUnusedRecords(getState(), selectLatestImport(getState()).namedRecords);
  await dispatch(
    saveChanges(unusedRecords.map((record) => deleteRecord(record.collection, record))),
  );
  await dispatch(clearImportLog());
  return { removedCount, keptCount: createdContacts.length - removedCount };
};
