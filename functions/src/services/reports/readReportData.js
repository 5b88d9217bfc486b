import { MAX_REPORT_CONTACTS } from '@metwell/core/reports/reportOptions';
import difference from 'lodash/difference.js';
import map from 'lodash/map.js';
import uniq from 'lodash/uniq.js';

import { convertSnapshot } from '../documents.js';
import { readUserEvents } from '../events/readUserEvents.js';
import {
  getRecordCollection,
  readRecords,
  readRecordsByField,
  readRecordsById,
} from '../records.js';
import { ServiceError } from '../ServiceError.js';

/** A report counts follow-ups and never shows their text. */
const FOLLOW_UP_FIELDS = ['contactId', 'otherContactId', 'kind', 'status', 'deletedAt'];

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

/** Converts each snapshot as it arrives: a snapshot takes many times the memory of its data. */
async function streamRecords(query) {
  const records = [];
  for await (const snapshot of query.stream()) records.push(convertSnapshot(snapshot));
  return records.filter(Boolean);
}

/** Counts first, so that an oversized address book is refused without being loaded. */
async function readAddressBook(dependencies, userId) {
  const getCollection = (collection) => getRecordCollection(dependencies, userId, collection);
  // Ordering by a field excludes the tombstones, which lack it.
  const liveContacts = getCollection('contacts').orderBy('fullName');
  assertContactCount((await liveContacts.count().get()).data().count);

  const [contacts, interactions, followUps] = await Promise.all([
    streamRecords(getCollection('contacts')),
    streamRecords(getCollection('interactions')),
    streamRecords(getCollection('followUps').select(...FOLLOW_UP_FIELDS)),
  ]);
  return { contacts, interactions, followUps };
}

/** An event's contacts include those who were first met elsewhere and met there again. */
async function readScopeContacts(dependencies, userId, scope) {
  const readInScope = (collection, field) =>
    readRecordsByField(dependencies, userId, collection, field, [scope.id]);
  if (scope.kind === 'group') return readInScope('contacts', 'groupId');

  const [contacts, meetings] = await Promise.all([
    readInScope('contacts', 'eventId'),
    readInScope('interactions', 'eventId'),
  ]);
  const otherIds = difference(uniq(map(meetings, 'contactId')), map(contacts, 'id'));
  return [...contacts, ...(await readRecordsById(dependencies, userId, 'contacts', otherIds))];
}

async function readScope(dependencies, userId, scope) {
  if (scope.kind === 'all') return readAddressBook(dependencies, userId);
  const contacts = await readScopeContacts(dependencies, userId, scope);
  assertContactCount(contacts.length);

  const readChildren = (collection) =>
    readRecordsByField(dependencies, userId, collection, 'contactId', map(contacts, 'id'));
  const [interactions, followUps] = await Promise.all([
    readChildren('interactions'),
    readChildren('followUps'),
  ]);
  return { contacts, interactions, followUps };
}

/** Reads the contacts of `scope` with their history, and the groups and events that they refer to. */
export async function readReportData(dependencies, userId, scope) {
  const [{ contacts, interactions, followUps }, groups, dismissedSuggestions] = await Promise.all([
    readScope(dependencies, userId, scope),
    readRecords(dependencies, userId, 'groups'),
    readRecords(dependencies, userId, 'dismissedSuggestions'),
  ]);
  const events = await readUserEvents(dependencies, userId, [...contacts, ...interactions]);
  return { contacts, interactions, followUps, groups, events, dismissedSuggestions };
}
