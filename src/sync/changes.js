/**
 * Builders of changes. One user action is a list of changes, which `saveChanges` queues.
 * A change is `{ type, collection, id, contactId, fields?, previous? }`, where `contactId` names the
 * contact that the record is, or belongs to.
 */
import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';
import uuid from 'react-native-uuid';

import { WRITABLE_COLLECTIONS } from './collections';

export function createId() {
  return uuid.v4();
}

export function getRecordKey({ collection, id }) {
  return `${collection}/${id}`;
}

export function parseRecordKey(recordKey) {
  const [collection, id] = recordKey.split('/');
  return { collection, id };
}

export function getContactKey(contactId) {
  return getRecordKey({ collection: 'contacts', id: contactId });
}

export function isContactCreation({ type, collection }) {
  return type === 'create' && collection === 'contacts';
}

export function isScanCreation(change) {
  return isContactCreation(change) && change.fields.source === 'scan';
}

function describeTarget(collection, { id, contactId = null }) {
  return { collection, id, contactId: collection === 'contacts' ? id : contactId };
}

/**
 * Missing fields get their defaults and unknown fields are dropped. Creating a record that exists
 * only adds to it, so deterministic ids are safe. A contact's id must come from `createId`.
 */
export function createRecord(collection, { id = createId(), ...values }) {
  const { defaults } = WRITABLE_COLLECTIONS[collection];
  const fields = mapValues(defaults, (defaultValue, field) => values[field] ?? defaultValue);
  return { type: 'create', ...describeTarget(collection, { ...fields, id }), fields };
}

/** `record` is the version that the user saw; only the `values` that differ from it are sent. */
export function updateRecord(collection, record, values) {
  const fields = pickBy(
    values,
    (value, field) => value !== undefined && !isEqual(value, record[field]),
  );
  const previous = mapValues(fields, (value, field) => record[field] ?? null);
  return { type: 'update', ...describeTarget(collection, record), fields, previous };
}

export function deleteRecord(collection, record) {
  return { type: 'delete', ...describeTarget(collection, record) };
}
