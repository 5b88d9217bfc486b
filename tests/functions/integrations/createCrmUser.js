import { randomUUID } from 'node:crypto';

import { grantConsent } from '../../../dev/services/providerKit/grantConsent.js';
import { RETURN_URL } from './createProviderFixture.js';

export const AMARA = {
  id: 'amara',
  fullName: 'Amara Okafor',
  title: 'Head of Grid Storage',
  company: 'Nordwind',
  emails: ['amara@nordwind.example'],
  phones: ['+492015550142'],
  website: '',
  notes: '',
  priority: false,
  eventId: null,
  metAt: '2027-02-16T08:00:00.000Z',
  createdAt: '2027-02-16T08:00:00.000Z',
};

export function createContacts(count) {
  return Array.from({ length: count }, (unused, index) => ({
    ...AMARA,
    id: `contact${index}`,
    fullName: `Lead Number${index}`,
    company: `Company ${index % 40}`,
    emails: index % 4 === 0 ? [] : [`lead${index}@company.example`],
    phones: [],
  }));
}

/** Creates a paid user who has connected a new account of the fake `crm`. */
export async function createCrmUser(fixture, provider, crm) {
  const user = await fixture.createUser({ tier: 'professional' });
  const callFunction = (name, data) => fixture.callFunction(name, { provider, ...data }, user);
  const readJobs = async () =>
    (await fixture.firestore.collection('crmExportJobs').where('userId', '==', user.id).get()).docs;

  const crmUser = {
    user,
    callFunction,
    readJobs,
    listPeople: () => crm.listPeople(crmUser.account.name),
    readExports: () => fixture.readRecords(user, 'crmExports'),
    readLink: async () => (await fixture.readRecords(user, 'crmLinks'))[0],

    async connectAccount(accountName = randomUUID()) {
      const { authorizationUrl } = await callFunction('authorizeCrm', { returnUrl: RETURN_URL });
      await callFunction('connectCrm', {
        ticket: await grantConsent(authorizationUrl, accountName),
      });
      crmUser.account = crm.getAccount(accountName);
    },

    async enqueueContacts(contacts, options) {
      await fixture.seedRecords(user, { contacts });
      return callFunction('exportToCrm', { contactIds: contacts.map(({ id }) => id), ...options });
    },

    /** Delivers the trigger of every job, concurrently, until no job is left. Returns their number. */
    async runJobs() {
      const jobs = await readJobs();
      await Promise.all(jobs.map((data) => fixture.functions.processCrmExportJob.run({ data })));
      return jobs.length && jobs.length + (await crmUser.runJobs());
    },

    /** Exports AMARA with `changes`, and returns the resulting export record. */
    async exportContact(changes, options) {
      const contact = { ...AMARA, ...changes };
      await crmUser.enqueueContacts([contact], options);
      await crmUser.runJobs();
      return (await crmUser.readExports()).find(({ contactId }) => contactId === contact.id);
    },
  };
  await crmUser.connectAccount();
  return crmUser;
}
