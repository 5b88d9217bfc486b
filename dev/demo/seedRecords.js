import { writeRecords } from '../../functions/src/services/records.js';

/** @param {Record<string, object[]>} recordsByCollection Records with their `id`. */
export function seedRecords(dependencies, user, recordsByCollection) {
  const writes = Object.entries(recordsByCollection).flatMap(([collection, records]) =>
    records.map(({ id, ...fields }) => ({ collection, id, fields })),
  );
  return writeRecords(dependencies, user.id, writes);
}
