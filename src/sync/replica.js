/**
 * The device's copy of the synced data: confirmed records, and the queue of operations on top of
 * them. Every mutation is stored before it becomes visible.
 *
 * An operation is `{ id, position, changes, snapshots, blockedReason, revision }`. `revision` is set
 * once it is uploaded. `blockedReason` is `refused`, `scanLimit`, `contactDeleted` or null.
 */
import { appendToList } from '@metwell/core/network/appendToList';
import sortBy from 'lodash/sortBy';

import { memoizeByObject } from '../domain/caching/memoizeByObject';
import { applyChange } from './applyChange';
import { getRecordKey } from './changes';

const listChangeEntries = memoizeByObject(({ changes, revision }) =>
  changes.map((change) => ({ recordKey: getRecordKey(change), change, revision })),
);

function indexVisibleChanges(operations) {
  const changesByKey = new Map();
  operations
    .filter(({ blockedReason }) => !blockedReason || blockedReason === 'refused')
    .flatMap(listChangeEntries)
    .forEach((entry) => appendToList(changesByKey, entry.recordKey, entry));
  return changesByKey;
}

/**
 * @param {object} options
 * @param {object} options.stored The result of `accountStorage.load()`.
 * @param {Function} options.onChange Receives `{ operations, records }`, where `records` lists
 *   `[recordKey, record | null]` for each record whose visible value may have changed.
 */
export function createReplica({ accountStorage, stored, onChange }) {
  const { records: confirmedRecords, meta } = stored;
  let operations = sortBy([...stored.operations.values()], 'position');
  let changesByKey = indexVisibleChanges(operations);

  function getVisibleRecord(recordKey) {
    const confirmed = confirmedRecords.get(recordKey) ?? null;
    if (!changesByKey.has(recordKey)) return confirmed;
    const isDownloaded = (revision) => revision !== null && revision <= confirmed?.revision;
    return changesByKey
      .get(recordKey)
      .filter(({ revision }) => !isDownloaded(revision))
      .reduce((record, { change }) => applyChange(record, change), confirmed);
  }

  function publishChange(recordKeys) {
    onChange({ operations, records: recordKeys.map((key) => [key, getVisibleRecord(key)]) });
  }

  /** Adds or replaces the `saved` operations and drops the `removed` ones. */
  async function writeOperations({ saved = [], removed = [] }) {
    await accountStorage.write([
      ...saved.map((operation) => ({ section: 'operations', key: operation.id, value: operation })),
      ...removed.map(({ id }) => ({ section: 'operations', key: id, value: null })),
    ]);
    const affected = [...saved, ...removed];
    const affectedIds = new Set(affected.map(({ id }) => id));
    operations = sortBy(
      [...operations.filter(({ id }) => !affectedIds.has(id)), ...saved],
      'position',
    );
    changesByKey = indexVisibleChanges(operations);
    publishChange(affected.flatMap(({ changes }) => changes.map(getRecordKey)));
  }

  async function writeDownloadedRecords(collection, records) {
    const entries = records.map((record) => ({
      section: 'records',
      key: getRecordKey({ collection, id: record.id }),
      value: record.deletedAt ? null : record,
    }));
    await accountStorage.write(entries);
    for (const { key, value } of entries) {
      if (value) confirmedRecords.set(key, value);
      else confirmedRecords.delete(key);
    }
    publishChange(entries.map(({ key }) => key));
  }

  async function writeMeta(key, value) {
    await accountStorage.write([{ section: 'meta', key, value }]);
    meta.set(key, value);
  }

  publishChange([...confirmedRecords.keys(), ...changesByKey.keys()]);
  return {
    getOperations: () => operations,
    getMeta: (key) => meta.get(key),
    getVisibleRecord,
    writeOperations,
    writeDownloadedRecords,
    writeMeta,
  };
}
