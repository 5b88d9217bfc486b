/** Edits that met a contact which another device had deleted. */
import pickBy from 'lodash/pickBy';

import { applyChange } from './applyChange';
import { createId, createRecord, getContactKey, getRecordKey, parseRecordKey } from './changes';
import { extractContactOperation } from './extractContactOperation';

/** Moves the edits of each deleted contact into a blocked operation; the others can then upload. */
export function separateDeletedContacts(operation, contactIds) {
  const isOrphan = ({ type, contactId }) => type !== 'delete' && contactIds.includes(contactId);
  const blocked = {
    ...operation,
    blockedReason: 'contactDeleted',
    changes: operation.changes.filter(isOrphan),
  };
  const blockedOperations = contactIds
    .map((contactId) => extractContactOperation(blocked, contactId))
    .filter(({ changes }) => changes.length > 0);
  const remainder = {
    ...operation,
    changes: operation.changes.filter((change) => !isOrphan(change)),
  };
  return [...blockedOperations, remainder];
}

/** The records of one contact's hidden operations, by key, as the user last saw them. */
export function rebuildRecords(operations) {
  const records = {};
  for (const { snapshots, changes } of operations) {
    Object.assign(records, snapshots);
    for (const change of changes) {
      records[getRecordKey(change)] = applyChange(records[getRecordKey(change)], change);
    }
  }
  return pickBy(records);
}

/** The changes that save a deleted contact's blocked operations under a new id. The contact's is first. */
export function createRestorationChanges(contactId, operations) {
  const { [getContactKey(contactId)]: contact, ...children } = rebuildRecords(operations);
  const newIds = new Map([contact, ...Object.values(children)].map(({ id }) => [id, createId()]));
  const replaceIds = (record) => ({
    ...record,
    id: newIds.get(record.id),
    contactId: newIds.get(record.contactId),
    interactionId: newIds.get(record.interactionId),
  });
  return [
    // A restored contact is not a new scan, and does not count as one.
    createRecord('contacts', { ...replaceIds(contact), source: 'manual', scanDay: null }),
    ...Object.entries(children).map(([key, record]) =>
      createRecord(parseRecordKey(key).collection, replaceIds(record)),
    ),
  ];
}
