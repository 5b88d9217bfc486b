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

function indexVisibleChanges(operations, changesByKey = new Map()) {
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
  let unpublishedRecords = [];

  function getVisibleRecord(recordKey) {
    const confirmed = confirmedRecords.get(recordKey) ?? null;
    if (!changesByKey.has(recordKey)) return confirmed;
    const isDownloaded = (revision) => revision !== null && revision <= confirmed?.revision;
    return changesByKey
      .get(recordKey)
      .filter(({ revision }) => !isDownloaded(revision))
      .reduce((record, { change }) => applyChange(record, change), confirmed);
  }

  function markChanged(recordKeys) {
    const records = recordKeys.map((key) => [key, getVisibleRecord(key)]);
    unpublishedRecords = unpublishedRecords.concat(records);
  }

  function publishChanges() {
    onChange({ operations, records: unpublishedRecords.splice(0) });
  }

  /**
   * Adds or replaces the `saved` operations and drops the `removed` ones. `onChange` receives the
   * result with the next `publishChanges`.
   */
  async function storeOperations({ saved = [], removed = [] }) {
    await accountStorage.write([
      ...saved.map((operation) => ({ section: 'operations', key: operation.id, value: operation })),
      ...removed.map(({ id }) => ({ section: 'operations', key: id, value: null })),
    ]);
    const lastPosition = operations.at(-1)?.position ?? 0;
    const isAppend = removed.length === 0 && saved.every(({ position }) => position > lastPosition);
    const affected = [...saved, ...removed];
    const affectedIds = new Set(affected.map(({ id }) => id));
    operations = sortBy(
      [...operations.filter(({ id }) => !affectedIds.has(id)), ...saved],
      'position',
    );
    changesByKey = isAppend
      ? indexVisibleChanges(saved, changesByKey)
      : indexVisibleChanges(operations);
    markChanged(affected.flatMap(({ changes }) => changes.map(getRecordKey)));
  }

  async function writeOperations(update) {
    await storeOperations(update);
    publishChanges();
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
    markChanged(entries.map(({ key }) => key));
    publishChanges();
  }

  async function writeMeta(key, value) {
    await accountStorage.write([{ section: 'meta', key, value }]);
    meta.set(key, value);
  }

  markChanged([...confirmedRecords.keys(), ...changesByKey.keys()]);
  publishChanges();
  return {
    getOperations: () => operations,
    getMeta: (key) => meta.get(key),
    getVisibleRecord,
    storeOperations,
    publishChanges,
    writeOperations,
    writeDownloadedRecords,
    writeMeta,
  };
}
