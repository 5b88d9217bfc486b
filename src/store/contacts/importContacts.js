import chunk from 'lodash/chunk';

import { createId, deleteRecord, isContactCreation } from '../../sync/changes';
import {
  removeLocalRecords,
  saveLocalRecords,
  selectLocalRecord,
  selectLocalRecords,
} from '../localRecords';
import {
  selectContact,
  selectContacts,
  selectInteractions,
  selectRecord,
} from '../recordSelectors';
import { runBulkSave, saveChanges } from '../sync/syncThunks';
import { getCreationChecksum, selectContactChecksum } from './contactChecksum';
import { createEntryChanges, resolveImportNames } from './createImportChanges';

// The thread is blocked while one chunk is prepared.
const CONTACTS_PER_CHUNK = 250;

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

const saveEntries = (entries, context, saveChunk) => async (dispatch, getState) => {
  const changeLists = entries.map((entry) => createEntryChanges(getState(), entry, context));
  await saveChunk(changeLists.flat());
  const checksums = changeLists
    .filter(([contactChange]) => isContactCreation(contactChange))
    .map((changes) => [changes[0].id, getCreationChecksum(changes)]);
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
    await dispatch(
      runBulkSave(async (saveChunk) => {
        for (const entryChunk of chunk(entries.slice(savedCount), CONTACTS_PER_CHUNK)) {
          await dispatch(saveEntries(entryChunk, context, saveChunk));
          count += entryChunk.length;
          onProgress(count);
        }
      }),
    );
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
  const isUnedited = ([id, checksum]) =>
    selectContact(getState(), id) && selectContactChecksum(getState(), id) === checksum;
  await dispatch(
    runBulkSave(async (saveChunk) => {
      for (const contactChunk of chunk(createdContacts, CONTACTS_PER_CHUNK)) {
        const deletions = contactChunk
          .filter(isUnedited)
          .map(([id]) => deleteRecord('contacts', { id }));
        await saveChunk(deletions);
        removedCount += deletions.length;
      }
    }),
  );

  const unusedRecords = listUnusedRecords(getState(), selectLatestImport(getState()).namedRecords);
  await dispatch(
    saveChanges(unusedRecords.map((record) => deleteRecord(record.collection, record))),
  );
  await dispatch(clearImportLog());
  return { removedCount, keptCount: createdContacts.length - removedCount };
};
