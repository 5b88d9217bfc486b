import { CONTACT_CHILD_COLLECTIONS } from '@metwell/core/contactChildren';
import { FieldPath } from 'firebase-admin/firestore';
import chunk from 'lodash/chunk.js';

import { readRecords, writeRecords } from '../records.js';

const MAX_IN_FILTER_VALUES = 30;

const CONTACT_REFERENCES = [
  ...CONTACT_CHILD_COLLECTIONS.map((collection) => ({ collection, field: 'contactId' })),
  { collection: 'followUps', field: 'otherContactId' },
  { collection: 'companyInfo', field: FieldPath.documentId() },
];

/** Replaces every record that belongs to one of `contactIds` with a tombstone. */
export async function deleteContactChildren(dependencies, userId, contactIds) {
  const writes = [];
  for (const ids of chunk(contactIds, MAX_IN_FILTER_VALUES)) {
    for (const { collection, field } of CONTACT_REFERENCES) {
      const children = await readRecords(dependencies, userId, collection, (query) =>
        query.where(field, 'in', ids),
      );
      writes.push(...children.map(({ id }) => ({ type: 'delete', collection, id })));
    }
  }
  await writeRecords(dependencies, userId, writes);
}
