import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

import { setUpRulesProject } from '../support/rules.js';

const { backend, connectAs } = setUpRulesProject();
let user;

beforeAll(async () => {
  user = await backend.createUser({ tier: 'professional', sessionsValidAfter: 0 });
});

test.each(['billingAccounts', 'purchases', 'crmConnections', 'crmExportJobs', 'crmExportLocks'])(
  'a user can neither read nor create their documents in %s',
  async (collection) => {
    await backend.firestore.collection(collection).doc(user.id).set({ userId: user.id });
    const documents = connectAs(user).collection(collection);

    await assertFails(documents.doc(user.id).get());
    await assertFails(documents.add({ userId: user.id }));
  },
);

test.each(['crmLinks', 'crmExports'])(
  'a user can read but not write their %s',
  async (collection) => {
    const reference = connectAs(user).doc(`users/${user.id}/${collection}/hubspot`);

    await assertSucceeds(reference.get());
    await assertFails(reference.set({ provider: 'hubspot', revision: 1 }));
  },
);
