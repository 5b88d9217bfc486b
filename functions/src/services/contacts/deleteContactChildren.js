import { CONTACT_CHILD_COLLECTIONS } from '@metwell/core/contactChildren';
import { documentIdSchema } from '@metwell/core/fieldSchemas';

import { readRecordsByField, readRecordsById, writeRecords } from '../records.js';

const CONTACT_REFERENCES = [
  ...CONTACT_CHILD_COLLECTIONS.map((collection) => ({ collection, field: 'contactId' })),
  { collection: 'followUps', field: 'otherContactId' },
];

function createDeletions(collection, records) {
  return records.map(({ id }) => ({ type: 'delete', collection, id }));
}

/** Replaces every record that belongs to one of `contactIds` with a tombstone. */
export async function deleteContactChildren(dependencies, userId, contactIds) {
  // The rules cannot check that each item of a list is a path segment.
  const ids = contactIds.filter((id) => documentIdSchema.safeParse(id).success);
  const companyInfo = await readRecordsById(dependencies, userId, 'companyInfo', ids);
  const writes = createDeletions('companyInfo', companyInfo);
  for (const { collection, field } of CONTACT_REFERENCES) {
    const children = await readRecordsByField(dependencies, userId, collection, field, ids);
    writes.push(...createDeletions(collection, children));
  }
  await writeRecords(dependencies, userId, writes);
}
