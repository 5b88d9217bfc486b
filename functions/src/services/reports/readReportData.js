import { MAX_REPORT_CONTACTS } from '@metwell/core/reports/reportOptions';
import difference from 'lodash/difference.js';
import map from 'lodash/map.js';
import uniq from 'lodash/uniq.js';

import { readUserEvents } from '../events/readUserEvents.js';
import {
  getRecordCollection,
  readRecords,
  readRecordsByField,
  readRecordsById,
} from '../records.js';
import { ServiceError } from '../ServiceError.js';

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

/** Counts first, so that an oversized address book is refused without being loaded. */
async function readAllContacts(dependencies, userId) {
  // Ordering by a field excludes the tombstones, which lack it.
  const liveContacts = getRecordCollection(dependencies, userId, 'contacts').orderBy('fullName');
  assertContactCount((await liveContacts.count().get()).data().count);
  return readRecords(dependencies, userId, 'contacts');
}

/** An event's contacts include those who were first met elsewhere and met there again. */
async function readScopeContacts(dependencies, userId, scope) {
  const readInScope = (collection, field) =>
    readRecordsByField(dependencies, userId, collection, field, [scope.id]);
  if (scope.kind === 'all') return readAllContacts(dependencies, userId);
  if (scope.kind === 'group') return readInScope('contacts', 'groupId');

  const [contacts, meetings] = await Promise.all([
    readInScope('contacts', 'eventId'),
    readInScope('interactions', 'eventId'),
  ]);
  const otherIds = difference(uniq(map(meetings, 'contactId')), map(contacts, 'id'));
  return [...contacts, ...(await readRecordsById(dependencies, userId, 'contacts', otherIds))];
}

/** Reads the contacts of `scope` with their history, and the groups and events that they refer to. */
export async function readReportData(dependencies, userId, scope) {
  const contacts = await readScopeContacts(dependencies, userId, scope);
  assertContactCount(contacts.length);

  const readAll = (collection) => readRecords(dependencies, userId, collection);
  const readChildren = (collection) =>
    scope.kind === 'all'
      ? readAll(collection)
      : readRecordsByField(dependencies, userId, collection, 'contactId', map(contacts, 'id'));
  const [interactions, followUps, groups, dismissedSuggestions] = await Promise.all([
    readChildren('interactions'),
    readChildren('followUps'),
    readAll('groups'),
    readAll('dismissedSuggestions'),
  ]);
  const events = await readUserEvents(dependencies, userId, [...contacts, ...interactions]);
  return { contacts, interactions, followUps, groups, events, dismissedSuggestions };
}
