/** The merge rules. The screens' optimistic view and the upload both apply changes with them. */
import differenceWith from 'lodash/differenceWith';
import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import union from 'lodash/union';
import unionWith from 'lodash/unionWith';

import { WRITABLE_COLLECTIONS } from './collections';

/** Keeps this edit's order, with the other device's additions and without its removals. */
function mergeLists(current, previous, edited) {
  const removedElsewhere = differenceWith(previous, current, isEqual);
  const addedElsewhere = differenceWith(current, previous, isEqual);
  return unionWith(differenceWith(edited, removedElsewhere, isEqual), addedElsewhere, isEqual);
}

function mergeField(field, current, previous, edited) {
  if (Array.isArray(edited)) return mergeLists(current ?? [], previous ?? [], edited);
  if (field === 'lastInteractionAt' && current !== previous && current > (edited ?? ''))
    return current;
  if (field === 'status' && current === 'sent') return current;
  if (field === 'sentAt') return current ?? edited;
  return edited;
}

/** The other device's values that this change would overwrite without the user having seen them. */
function findConflicts(record, { collection, fields, previous }) {
  const isGeneratedDraft = collection === 'followUps' && !record.isEdited;
  if (isGeneratedDraft) return [];
  return WRITABLE_COLLECTIONS[collection].conflictFields
    .filter((field) => field in fields)
    .filter((field) => record[field] !== previous[field] && record[field] !== fields[field])
    .map((field) => ({ field, value: record[field] }));
}

function mergeCreation(record, { fields }) {
  const merged = mapValues(fields, (value, field) => {
    if (Array.isArray(value)) return union(record[field], value);
    if (field === 'status' && value === 'attended') return value;
    return record[field] ?? value;
  });
  return { ...record, ...merged };
}

/** Returns the record after `change`, or null if it is deleted or does not exist. */
export function applyChange(record, change) {
  if (change.type === 'delete') return null;
  if (change.type === 'create') {
    return record ? mergeCreation(record, change) : { ...change.fields, id: change.id };
  }
  if (!record) return null;
  const merged = mapValues(change.fields, (edited, field) =>
    mergeField(field, record[field], change.previous[field], edited),
  );
  return { ...record, ...merged };
}

/** A conflict ends when a later edit replaces its value or chooses it. */
function isConflictSuperseded({ field, value }, { fields, previous }) {
  return field in fields && (value === previous[field] || value === fields[field]);
}

/** As `applyChange`, and keeps each overwritten edit in the record's `conflicts`. */
export function applyChangeWithConflicts(record, change) {
  const result = applyChange(record, change);
  if (!record || change.type !== 'update') return result;

  const { conflicts: earlierConflicts = [], ...fields } = result;
  const conflicts = unionWith(
    earlierConflicts.filter((conflict) => !isConflictSuperseded(conflict, change)),
    findConflicts(record, change),
    isEqual,
  );
  return conflicts.length > 0 ? { ...fields, conflicts } : fields;
}
