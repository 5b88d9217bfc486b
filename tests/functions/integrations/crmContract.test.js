import { CRM_PROVIDERS } from '@metwell/core/crm/providers';
import seedrandom from 'seedrandom';

import { createFakeCrm } from '../../../dev/services/crm/createFakeCrm.js';
import { createContacts, createCrmUser } from './createCrmUser.js';
import { createProviderFixture } from './createProviderFixture.js';

const HOUR_MS = 3_600_000;
const REQUEST_DURATION_MS = 100;
const EMAIL = 'amara@nordwind.example';
const EXISTING_PERSON_FIELDS = {
  salesforce: { FirstName: 'Amara N.', LastName: 'Okafor', Email: EMAIL },
  hubspot: { firstname: 'Amara N.', lastname: 'Okafor', email: EMAIL },
  pipedrive: { name: 'Amara N. Okafor', emails: [{ value: EMAIL, primary: true, label: 'work' }] },
  zoho: { First_Name: 'Amara N.', Last_Name: 'Okafor', Email: EMAIL },
};
const CREATE_PATHS = {
  person: /\/(contacts?|persons)(\/upsert)?$/i,
  company: /\/(accounts?|organizations)(\/upsert)?$/i,
  note: /\/notes?$/i,
};

const fixture = createProviderFixture();

describe.each(CRM_PROVIDERS)('%s', (provider) => {
  let crm;
  let crmUser;

  beforeAll(() => {
    crm = fixture.mountFake(provider, createFakeCrm);
    fixture.config.integrations[provider] = crm.config;
  });
  beforeEach(async () => {
    crmUser = await createCrmUser(fixture, provider, crm);
  });

  /** Injects `faults`, in order, into the requests that create a record of `recordType`. */
  function injectFaults(recordType, faults) {
    const takeFault = jest.fn(() => faults.shift());
    crmUser.account.selectFault = ({ method, path }) =>
      method === 'POST' && CREATE_PATHS[recordType].test(path) && takeFault();
    return takeFault;
  }

  test('creates the person with a company and a note', async () => {
    const crmExport = await crmUser.exportContact();

    expect(crmExport.state).toBe('done');
    expect(crmUser.listPeople()).toEqual([
      {
        id: crmExport.externalId,
        name: 'Amara Okafor',
        email: EMAIL,
        phone: '+492015550142',
        company: 'Nordwind',
        notes: [expect.stringContaining('Date: 2027-02-16')],
      },
    ]);
  });

  test('a second export updates the same person and note', async () => {
    const { externalId } = await crmUser.exportContact();

    await crmUser.exportContact({
      fullName: 'Amara Lund',
      emails: ['amara@lund.example'],
      company: 'Lund',
      priority: true,
    });

    expect(crmUser.listPeople()).toMatchObject([
      {
        id: externalId,
        name: 'Amara Lund',
        email: 'amara@lund.example',
        company: 'Lund',
        notes: [expect.stringContaining('Priority contact')],
      },
    ]);
  });

  test('an empty field does not clear the value in the CRM', async () => {
    await crmUser.exportContact();

    await crmUser.exportContact({ fullName: 'Amara Lund', emails: [], phones: [], company: '' });

    expect(crmUser.listPeople()).toMatchObject([
      { email: EMAIL, phone: '+492015550142', company: 'Nordwind' },
    ]);
  });

  test('a person with the same e-mail address is completed, not duplicated', async () => {
    crmUser.account.people.insert({ ...EXISTING_PERSON_FIELDS[provider] });
    fixture.advanceTime(HOUR_MS);

    await crmUser.exportContact();

    expect(crmUser.listPeople()).toMatchObject([
      { name: 'Amara N. Okafor', phone: '+492015550142' },
    ]);
  });

  // Pipedrive reports no duplicates.
  if (provider !== 'pipedrive') {
    test('a duplicate that only the create request reveals is used', async () => {
      injectFaults('person', []).mockImplementation(() => {
        crmUser.account.people.insert({ ...EXISTING_PERSON_FIELDS[provider] });
      });

      const { externalId } = await crmUser.exportContact();

      expect(crmUser.listPeople()).toMatchObject([{ id: externalId, phone: '+492015550142' }]);
    });
  }

  test('without an e-mail address, the name and company match', async () => {
    const { externalId } = await crmUser.exportContact();
    fixture.advanceTime(HOUR_MS);

    const crmExport = await crmUser.exportContact({
      id: 'rescan',
      emails: [],
      phones: [],
      company: 'Nordwind GmbH',
    });

    expect(crmExport.externalId).toBe(externalId);
  });

  test('the same name at another company is another person', async () => {
    await crmUser.exportContact();
    fixture.advanceTime(HOUR_MS);

    await crmUser.exportContact({ id: 'other', emails: [], phones: [], company: 'Kraftnet' });

    expect(crmUser.listPeople()).toMatchObject([{ company: 'Nordwind' }, { company: 'Kraftnet' }]);
  });

  test('a person who was deleted in the CRM is created again', async () => {
    crmUser.account.people.delete((await crmUser.exportContact()).externalId);

    const { externalId } = await crmUser.exportContact();

    expect(crmUser.listPeople()).toMatchObject([{ id: externalId, notes: [expect.any(String)] }]);
  });

  test('exports a one-word name', async () => {
    await crmUser.exportContact({ fullName: 'Sukarno', emails: [] });

    expect(crmUser.listPeople()).toMatchObject([{ name: 'Sukarno' }]);
  });

  test('quotes, brackets and markup stay text in queries and notes', async () => {
    const fullName = String.raw`Seán "<Jack>" O'Neill(\)`;
    const changes = { fullName, company: "L'Atelier & Co, (UK)", emails: [] };
    await crmUser.exportContact(changes);
    fixture.advanceTime(HOUR_MS);

    const crmExport = await crmUser.exportContact({ ...changes, id: 'rescan' });

    const note = expect.stringContaining(fullName);
    expect(crmUser.listPeople()).toMatchObject([
      { id: crmExport.externalId, name: fullName, notes: [note, note] },
    ]);
  });

  test('a rate limit is retried after the delay that the CRM states, else with backoff', async () => {
    injectFaults('person', ['rateLimited', 'rateLimited', 'rateLimited']);

    const crmExport = await crmUser.exportContact();

    const firstDelayMs = { hubspot: 2_000, pipedrive: 2_000 }[provider] ?? 1_000;
    expect(fixture.sleepDurations).toEqual([firstDelayMs, 4_000, 16_000]);
    expect(crmExport.state).toBe('done');
  });

  test('a persistent server error fails after three retries', async () => {
    const takeFault = injectFaults('person', Array(10).fill('serverError'));

    expect(await crmUser.exportContact()).toMatchObject({ state: 'failed', error: 'unavailable' });
    expect(takeFault).toHaveBeenCalledTimes(4);
  });

  test("a validation error is not retried and carries the CRM's reason", async () => {
    const takeFault = injectFaults('person', ['validation']);

    const crmExport = await crmUser.exportContact();

    expect(crmExport).toMatchObject({
      state: 'failed',
      error: 'rejected',
      errorDetail: expect.stringContaining('Region'),
    });
    expect(takeFault).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['with an e-mail address', {}],
    ['without an e-mail address', { emails: [] }],
    ['with only a name', { emails: [], phones: [], company: '' }],
  ])('a lost reply does not duplicate a person %s', async (description, changes) => {
    injectFaults('person', ['lostReply']);

    const { externalId } = await crmUser.exportContact(changes);

    expect(fixture.sleepDurations).toContain(1_000);
    expect(crmUser.listPeople()).toMatchObject([{ id: externalId, notes: [expect.any(String)] }]);
  });

  test('a lost reply does not duplicate a note', async () => {
    const takeFault = injectFaults('note', ['lostReply']);

    expect((await crmUser.exportContact()).state).toBe('done');
    expect(takeFault).toHaveBeenCalledTimes(1);
  });

  test('a lost reply does not duplicate a company', async () => {
    injectFaults('company', ['lostReply']);

    expect((await crmUser.exportContact()).state).toBe('done');
    expect(crmUser.account.companies.list()).toHaveLength(provider === 'hubspot' ? 0 : 1);
  });

  test('an expired access token is refreshed, repeatedly', async () => {
    crm.oauth.expireAccessTokens(crmUser.account.name);
    await crmUser.exportContact();
    crm.oauth.expireAccessTokens(crmUser.account.name);

    expect((await crmUser.exportContact()).state).toBe('done');
  });

  test('a revoked token expires the link', async () => {
    await crmUser.exportContact();
    crm.oauth.revokeGrants(crmUser.account.name);

    expect(await crmUser.exportContact()).toMatchObject({ state: 'failed', error: 'revoked' });
    expect((await crmUser.readLink()).status).toBe('expired');
  });

  test('disconnecting revokes the grant at the CRM', async () => {
    await crmUser.callFunction('disconnectCrm');

    expect(crm.oauth.listGrants(crmUser.account.name)).toEqual([]);
    expect((await crmUser.readLink()).status).toBe('revoked');
  });

  test('500 contacts arrive exactly once through injected faults', async () => {
    const random = seedrandom('crm-faults');
    const faults = ['rateLimited', 'serverError', 'lostReply', 'expiredToken'];
    const injectedFaults = new Set();
    crmUser.account.selectFault = () => {
      fixture.advanceTime(REQUEST_DURATION_MS);
      const fault = faults[Math.floor(random() * 100)];
      if (fault) injectedFaults.add(fault);
      if (fault === 'expiredToken') crm.oauth.expireAccessTokens(crmUser.account.name);
      return fault;
    };
    const contacts = createContacts(500);

    await crmUser.enqueueContacts(contacts);
    const jobCount = await crmUser.runJobs();

    expect(injectedFaults).toEqual(new Set(faults));
    expect(jobCount).toBeGreaterThan(1);
    expect((await crmUser.readExports()).filter(({ state }) => state !== 'done')).toEqual([]);
    expect(
      crmUser
        .listPeople()
        .map(({ name, notes }) => [name, notes.length])
        .sort(),
    ).toEqual(contacts.map(({ fullName }) => [fullName, 1]).sort());
    expect(crmUser.account.companies.list()).toHaveLength(provider === 'hubspot' ? 0 : 40);
  });
});
