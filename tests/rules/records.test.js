import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { CONTACT_LIMITS, INTERACTION_LIMITS } from '@metwell/core/contactSchema';

import { SYNCED_COLLECTIONS, WRITABLE_COLLECTIONS } from '../../src/sync/collections';
import { buildRecord } from '../support/records.js';
import { setUpRulesProject } from '../support/rules.js';

const TIME = '2027-02-16T09:00:00.000Z';
const SCAN = { source: 'scan', scanDay: '2027-02-16' };
const TOMBSTONE = { deletedAt: TIME, revision: 2 };
const WRITABLE = Object.keys(WRITABLE_COLLECTIONS);
const READ_ONLY = SYNCED_COLLECTIONS.filter((collection) => !WRITABLE.includes(collection));

const { backend, connectAs } = setUpRulesProject();
let userPath;
let owner;
let stranger;
let recordId;

beforeAll(async () => {
  const user = await backend.createUser();
  userPath = `users/${user.id}`;
  owner = connectAs(user);
  stranger = connectAs(await backend.createUser());
});

beforeEach(() => {
  recordId = crypto.randomUUID();
});

const getReference = (firestore, collection) =>
  firestore.doc(`${userPath}/${collection}/${recordId}`);

function buildDocument(collection, overrides) {
  const { id, ...fields } = buildRecord(collection, {
    fullName: 'Amara',
    name: 'Name',
    contactId: 'amara',
    at: TIME,
    dismissedAt: TIME,
  });
  return { ...fields, revision: 1, ...overrides };
}

const writeRecord = (firestore, collection, overrides) =>
  getReference(firestore, collection).set(buildDocument(collection, overrides));

describe.each([...SYNCED_COLLECTIONS, 'sync'])('reading %s', (collection) => {
  test('is allowed for the owner', () =>
    assertSucceeds(getReference(owner, collection).parent.get()));
  test('is denied for a stranger', () => assertFails(getReference(stranger, collection).get()));
  test('across all users is denied', () => assertFails(stranger.collectionGroup(collection).get()));
});

describe.each(WRITABLE)('writing %s', (collection) => {
  test('is allowed for the owner', () => assertSucceeds(writeRecord(owner, collection)));
  test('is denied for a stranger', () => assertFails(writeRecord(stranger, collection)));
  test('with an unlisted field is denied', () =>
    assertFails(writeRecord(owner, collection, { extra: 1 })));
  test('a tombstone is allowed for the owner', () =>
    assertSucceeds(getReference(owner, collection).set(TOMBSTONE)));
  test('a tombstone is denied for a stranger', () =>
    assertFails(getReference(stranger, collection).set(TOMBSTONE)));
  test('a hard delete is denied', () => assertFails(getReference(owner, collection).delete()));
});

describe.each(READ_ONLY)('writing %s', (collection) => {
  test('is denied for a stranger', () =>
    assertFails(getReference(stranger, collection).set({ revision: 1 })));
  test('a new record is denied for the owner', () =>
    assertFails(getReference(owner, collection).set({ revision: 1 })));

  test('an existing record is denied for the owner', async () => {
    await getReference(backend.firestore, collection).set({ revision: 1 });
    await assertFails(getReference(owner, collection).update({ revision: 2 }));
  });
});

test('a stranger cannot write the sync state', () =>
  assertFails(stranger.doc(`${userPath}/sync/state`).update({ revision: 9 })));

test('a stranger cannot request a contact deletion', () =>
  assertFails(getReference(stranger, 'contactDeletions').set({ contactIds: ['amara'] })));

describe('a scanned contact', () => {
  const countScans = (scanIds) =>
    backend.firestore.doc(`${userPath}/usage/${SCAN.scanDay}`).set({ scanIds });

  test('is accepted once it is counted', async () => {
    await countScans([recordId]);
    await assertSucceeds(writeRecord(owner, 'contacts', SCAN));
  });

  test('is denied if it was not counted', async () => {
    await countScans(['other']);
    await assertFails(writeRecord(owner, 'contacts', SCAN));
  });

  test('is denied on a day without usage', () =>
    assertFails(writeRecord(owner, 'contacts', { ...SCAN, scanDay: '2027-02-17' })));

  test('cannot be made from a manual contact', async () => {
    await writeRecord(owner, 'contacts');
    await assertFails(writeRecord(owner, 'contacts', SCAN));
  });
});

describe('memberUserId', () => {
  test('cannot be set by the owner', () =>
    assertFails(writeRecord(owner, 'contacts', { memberUserId: 'member' })));

  test('cannot be changed by the owner', async () => {
    await writeRecord(backend.firestore, 'contacts', { memberUserId: 'member' });
    await assertFails(writeRecord(owner, 'contacts', { memberUserId: 'other' }));
  });

  test('does not prevent other edits', async () => {
    await writeRecord(backend.firestore, 'contacts', { memberUserId: 'member' });
    await assertSucceeds(writeRecord(owner, 'contacts', { memberUserId: 'member', title: 'CTO' }));
  });
});

describe('a value that functions could not process is denied', () => {
  test.each([
    ['contacts', { emails: [1] }],
    ['contacts', { phones: ['+492015550142', null] }],
    ['contacts', { eventId: 'a/b' }],
    ['contacts', { eventId: '__reserved__' }],
    ['contacts', { metAt: '2027-13-45T09:00:00.000Z' }],
    ['interactions', { at: '2027-02-16T25:61:00.000Z' }],
    ['interactions', { contactId: '..' }],
    ['customEvents', { startDate: '2027-00-10' }],
    ['customEvents', { lat: 91 }],
    ['customEvents', { lng: -181 }],
  ])('%s with %j', (collection, fields) => assertFails(writeRecord(owner, collection, fields)));
});

test.each([
  ['contacts', { emails: ['a@b.example', 'a@b.example'], phones: ['', '+49 201\n555', ''] }],
  ['contacts', { eventId: '5g-world_2027', metAt: '2028-02-29T23:59:59Z' }],
  ['customEvents', { startDate: '2027-12-31', lat: -90, lng: 179.5 }],
])('%s with %j is accepted', (collection, fields) =>
  assertSucceeds(writeRecord(owner, collection, fields)),
);

test('attendance accepts 10,000 contact ids', () => {
  const contactIds = Array.from({ length: 10_000 }, () => crypto.randomUUID());
  return assertSucceeds(writeRecord(owner, 'attendance', { contactIds }));
});

test('a deleted contact cannot be written again', async () => {
  await getReference(owner, 'contacts').set(TOMBSTONE);
  await assertFails(writeRecord(owner, 'contacts'));
});

test.each([
  ...['fullName', 'title', 'company', 'website', 'notes', 'cardText'].map((field) => [
    'contacts',
    field,
    CONTACT_LIMITS[field],
  ]),
  ...Object.entries(INTERACTION_LIMITS).map((limit) => ['interactions', ...limit]),
])(
  'the rules limit %s.%s to the same %d characters as the schema',
  async (collection, field, maxLength) => {
    await assertSucceeds(writeRecord(owner, collection, { [field]: 'ü'.repeat(maxLength) }));
    await assertFails(writeRecord(owner, collection, { [field]: 'ü'.repeat(maxLength + 1) }));
  },
);
