import pickBy from 'lodash/pickBy';

/** The part of `operation` that concerns one contact, as an operation at the same position. */
export function extractContactOperation(operation, contactId) {
  return {
    ...operation,
    id: `${operation.id}-${contactId}`,
    changes: operation.changes.filter((change) => change.contactId === contactId),
    snapshots: pickBy(
      operation.snapshots,
      (record) => (record.contactId ?? record.id) === contactId,
    ),
  };
}
