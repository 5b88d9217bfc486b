import { writeRecords } from '../../functions/src/services/records.js';
import { generateNetworkRecords } from './generateNetworkRecords.js';

/** Gives `user` a generated address book of `contactCount` contacts. */
export function seedNetworkRecords(dependencies, user, contactCount) {
  const records = generateNetworkRecords({
    contactCount,
    currentTime: dependencies.getCurrentTime(),
  });
  const writes = Object.entries(records).flatMap(([collection, items]) =>
    items.map(({ id, ...fields }) => ({ collection, id, fields })),
  );
  return writeRecords(dependencies, user.id, writes);
}
