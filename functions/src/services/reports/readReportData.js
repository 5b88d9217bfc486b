import { documentIdSchema } from '@metwell/core/fieldSchemas';
import { MAX_REPORT_CONTACTS } from '@metwell/core/reports/reportOptions';
import { FieldPath } from 'firebase-admin/firestore';
import chunk from 'lodash/chunk.js';
import difference from 'lodash/difference.js';
import map from 'lodash/map.js';
import uniq from 'lodash/uniq.js';

import { readEvents } from '../events/catalogue.js';
import { readRecords } from '../records.js';
import { ServiceError } from '../ServiceError.js';

const MAX_IN_FILTER_VALUES = 30;

/** References are written by the client, so they are validated before they are used as paths. */
function listReferencedIds(records, field) {
  return uniq(map(records, field)).filter((id) => documentIdSchema.safeParse(id).success);
}

function createReader(dependencies, userId) {
  const readAll = (collection, refineQuery) =>
    readRecords(dependencies, userId, collection, refineQuery);
  async function readMatching(collection, field, values) {
    const pages = chunk(values, MAX_IN_FILTER_VALUES).map((pageValues) =>
      readAll(collection, (query) => query.where(field, 'in', pageValues)),
    );
    return (await Promise.all(pages)).flat();
  }
  return { readAll, readMatching };
}

/** An event's contacts include those who were first met elsewhere and met there again. */
async function readScopeContacts({ readAll, readMatching }, scope) {
  if (scope.kind === 'all') return readAll('contacts');
  if (scope.kind === 'group') return readMatching('contacts', 'groupId', [scope.id]);

  const [contacts, meetings] = await Promise.all([
    readMatching('contacts', 'eventId', [scope.id]),
    readMatching('interactions', 'eventId', [scope.id]),
  ]);
  const otherIds = difference(listReferencedIds(meetings, 'contactId'), map(contacts, 'id'));
  return [...contacts, ...(await readMatching('contacts', FieldPath.documentId(), otherIds))];
}

function assertContactCount(count) {
  if (count === 0) {
    throw new ServiceError('failed-precondition', 'reportScopeEmpty', 'The scope has no contacts');
  }
  if (count > MAX_REPORT_CONTACTS) {
    throw new ServiceError(
      'failed-precondition',
      'reportTooLarge',
      `The scope has ${count} contacts; the limit is ${MAX_REPORT_CONTACTS}`,
    );
  }
}

/** Reads the contacts of `scope` with their history, and the groups and events that they refer to. */
export async function readReportData(dependencies, userId, scope) {
  const reader = createReader(dependencies, userId);
  const contacts = await readScopeContacts(reader, scope);
  assertContactCount(contacts.length);

  const readChildren = (collection) =>
    scope.kind === 'all'
      ? reader.readAll(collection)
      : reader.readMatching(collection, 'contactId', map(contacts, 'id'));
  const [interactions, followUps, groups, customEvents, dismissedSuggestions] = await Promise.all([
    readChildren('interactions'),
    readChildren('followUps'),
    reader.readAll('groups'),
    reader.readAll('customEvents'),
    reader.readAll('dismissedSuggestions'),
  ]);
  const eventIds = listReferencedIds([...contacts, ...interactions], 'eventId');
  const catalogueEvents = await readEvents(
    dependencies.firestore,
    difference(eventIds, map(customEvents, 'id')),
  );

  const events = [...catalogueEvents, ...customEvents];
  return { contacts, interactions, followUps, groups, events, dismissedSuggestions };
}
