import { appendToList } from './appendToList.js';

/** Returns a Map from each `contactId` among `records` to its records. */
export function groupByContact(records) {
  const recordsByContact = new Map();
  records.forEach((record) => appendToList(recordsByContact, record.contactId, record));
  return recordsByContact;
}
