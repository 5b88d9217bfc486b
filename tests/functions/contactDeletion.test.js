import { createTestServer } from '../support/functions.js';

const CHILD_COLLECTIONS = ['interactions', 'followUps', 'crmExports', 'companyInfo'];

const server = createTestServer();
let user;

beforeEach(async () => {
  user = await server.createUser();
  const children = ['amara', 'jonas'].map((contactId) => ({ id: contactId, contactId }));
  await server.seedRecords(
    user,
    Object.fromEntries(CHILD_COLLECTIONS.map((collection) => [collection, children])),
  );
});

/** Stores a deletion request and runs its trigger. Returns the request's reference. */
async function purgeContacts(contactIds) {
  const reference = server.firestore.doc(`users/${user.id}/contactDeletions/batch-1`);
  await reference.set({ contactIds });
  await server.functions.purgeDeletedContacts.run({
    params: { userId: user.id },
    data: await reference.get(),
  });
  return reference;
}

test.each(CHILD_COLLECTIONS)('only the deleted contact’s %s are deleted', async (collection) => {
  await purgeContacts(['amara']);

  expect(await server.readRecords(user, collection)).toMatchObject([{ contactId: 'jonas' }]);
});

test('ids that are not path segments are skipped', async () => {
  await purgeContacts(['', 'a/b', 'amara']);

  expect(await server.readRecords(user, 'interactions')).toMatchObject([{ contactId: 'jonas' }]);
});

test('the request of an account that was deleted meanwhile is dropped', async () => {
  await server.callFunction('deleteAccount', {}, user);

  const reference = await purgeContacts(['amara']);

  expect((await reference.get()).exists).toBe(false);
});
