import { readFileSync } from 'node:fs';

import { Timestamp } from 'firebase-admin/firestore';

const reviveTimestamp = (key, value) =>
  value?._seconds ? new Timestamp(value._seconds, value._nanoseconds) : value;

/** Writes a JSON file of `{ [path]: data }` to Firestore in one batch. */
export function seedDocuments(firestore, filePath) {
  const batch = firestore.batch();
  for (const [path, data] of Object.entries(JSON.parse(readFileSync(filePath), reviveTimestamp))) {
    batch.set(firestore.doc(path), data);
  }
  return batch.commit();
}
