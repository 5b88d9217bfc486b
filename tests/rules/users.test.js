import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

import { AUTH_TIME, setUpRulesProject } from '../support/rules.js';

const PROFILE = { name: 'Lena Berg', title: '', company: '' };
const SERVER_ONLY_COLLECTIONS = [
  'accountDeletions',
  'billingAccounts',
  'companyCache',
  'crmConnections',
  'crmExportJobs',
  'crmExportLocks',
  'emailCodes',
  'memberIdentifiers',
  'memberReports',
  'memberUpdates',
  'oauthStates',
  'providerIdentities',
  'purchases',
  'rateLimits',
  'unreadReminders',
];

const { backend, connectAs } = setUpRulesProject();
let user;
let userPath;
let owner;
let stranger;

beforeAll(async () => {
  stranger = connectAs(await backend.createUser());
});

beforeEach(async () => {
  user = await backend.createUser();
  userPath = `users/${user.id}`;
  owner = connectAs(user);
});

describe('the user document', () => {
  test('is readable by its owner', () => assertSucceeds(owner.doc(userPath).get()));
  test('takes profile fields from its owner', () =>
    assertSucceeds(owner.doc(userPath).update(PROFILE)));
  test('is not readable by a stranger', () => assertFails(stranger.doc(userPath).get()));
  test('is not writable by a stranger', () => assertFails(stranger.doc(userPath).update(PROFILE)));
  test('cannot be deleted by its owner', () => assertFails(owner.doc(userPath).delete()));

  test('cannot be created by a client', () => {
    const { id, ...fields } = user;
    return assertFails(connectAs({ id: 'new' }).doc('users/new').set(fields));
  });

  test.each([
    ['tier', 'syndicate'],
    ['tierExpiresAt', '2099-01-01T00:00:00.000Z'],
    ['email', 'other@members.example'],
    ['sessionsValidAfter', -1],
    ['revokedAuthTimes', []],
  ])('refuses %s from its owner', (field, value) =>
    assertFails(owner.doc(userPath).update({ [field]: value })),
  );
});

describe('access ends', () => {
  const assertNoAccess = () => assertFails(owner.collection(`${userPath}/contacts`).get());

  test('for a session older than sessionsValidAfter', async () => {
    await backend.firestore.doc(userPath).update({ sessionsValidAfter: AUTH_TIME + 1 });
    await assertNoAccess();
  });

  test('for a revoked session', async () => {
    await backend.firestore.doc(userPath).update({ revokedAuthTimes: [AUTH_TIME] });
    await assertNoAccess();
  });

  test('when the user document is deleted', async () => {
    await backend.firestore.doc(userPath).delete();
    await assertNoAccess();
  });
});

describe.each(['profiles', 'events'])('%s', (collection) => {
  test('are readable by id for a member', () =>
    assertSucceeds(stranger.doc(`${collection}/${user.id}`).get()));
  test('are not readable when signed out', () =>
    assertFails(connectAs().doc(`${collection}/${user.id}`).get()));
  test('cannot be listed', () => assertFails(stranger.collection(collection).get()));
  test('are not writable by a stranger', () =>
    assertFails(stranger.doc(`${collection}/${user.id}`).set(PROFILE)));
});

test('a profile is writable by its owner', () =>
  assertSucceeds(owner.doc(`profiles/${user.id}`).set(PROFILE)));

describe('a share link', () => {
  beforeEach(() =>
    backend.firestore.doc('shareLinks/link').set({ userId: user.id, revoked: true }),
  );

  test('is readable by its owner', () => assertSucceeds(owner.doc('shareLinks/link').get()));
  test('is not readable by a stranger', () => assertFails(stranger.doc('shareLinks/link').get()));
  test('is not writable by its owner', () =>
    assertFails(owner.doc('shareLinks/link').update({ revoked: false })));
});

describe.each(SERVER_ONLY_COLLECTIONS)('%s', (collection) => {
  test('is not readable by a client', () =>
    assertFails(owner.doc(`${collection}/${user.id}`).get()));
  test('is not writable by a client', () =>
    assertFails(owner.doc(`${collection}/${user.id}`).set({ userId: user.id })));
});
