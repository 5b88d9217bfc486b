import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

import { lockAccount } from '../../functions/src/services/account/accountDeletion.js';
import { buildContact } from '../support/records.js';
import { setUpRulesProject } from '../support/rules.js';

const { backend, connectAs } = setUpRulesProject();
const { id: contactId, ...contactFields } = buildContact();

test.each([
  ['its user document', (userId) => `users/${userId}`, { name: 'Lena' }],
  ['its profile', (userId) => `profiles/${userId}`, { name: 'Lena', title: '', company: '' }],
  ['its sync state', (userId) => `users/${userId}/sync/state`, { revision: 1 }],
  [
    'a contact',
    (userId) => `users/${userId}/contacts/${contactId}`,
    { ...contactFields, revision: 1 },
  ],
])('a device of a deleted account can no longer write %s', async (description, getPath, fields) => {
  const user = await backend.createUser();
  const reference = connectAs(user).doc(getPath(user.id));
  await assertSucceeds(reference.set(fields, { merge: true }));

  await lockAccount(backend.dependencies, user.id);

  await assertFails(reference.set(fields, { merge: true }));
});
