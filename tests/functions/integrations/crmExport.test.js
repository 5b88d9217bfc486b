import { createFakeCrm } from '../../../dev/services/crm/createFakeCrm.js';
import { getRedirectUrl, grantConsent } from '../../../dev/services/providerKit/grantConsent.js';
import { deleteIntegrationData } from '../../../functions/src/services/integrations/deleteIntegrationData.js';
import { matchRefusal } from '../../support/functions.js';
import { AMARA, createContacts, createCrmUser } from './createCrmUser.js';
import { createProviderFixture, RETURN_URL } from './createProviderFixture.js';

// Pipedrive has no upsert and no duplicate check, so it hides no duplicate request.
const provider = 'pipedrive';
const fixture = createProviderFixture();
let crm;
let crmUser;

beforeAll(() => {
  crm = fixture.mountFake(provider, createFakeCrm);
  fixture.config.integrations = {
    pipedrive: crm.config,
    zoho: fixture.mountFake('zoho', createFakeCrm).config,
  };
});
beforeEach(async () => {
  crmUser = await createCrmUser(fixture, provider, crm);
});

afterEach(() => jest.restoreAllMocks());

async function requestAuthorizationUrl(data) {
  return (await crmUser.callFunction('authorizeCrm', { returnUrl: RETURN_URL, ...data }))
    .authorizationUrl;
}

describe('access', () => {
  const input = { returnUrl: RETURN_URL, ticket: 'ticket', contactIds: ['amara'] };
  const updateUser = (fields) => fixture.firestore.doc(`users/${crmUser.user.id}`).update(fields);

  test.each(['authorizeCrm', 'connectCrm', 'exportToCrm'])(
    '%s refuses a free user',
    async (name) => {
      await updateUser({ tier: 'free' });

      await expect(crmUser.callFunction(name, input)).rejects.toEqual(
        matchRefusal('paidTierRequired'),
      );
    },
  );

  test('exportToCrm refuses an expired tier', async () => {
    await updateUser({ tierExpiresAt: '2027-01-01T00:00:00.000Z' });

    await expect(crmUser.exportContact()).rejects.toEqual(matchRefusal('paidTierRequired'));
  });

  test('a free user can still disconnect', async () => {
    await updateUser({ tier: 'free' });

    await crmUser.callFunction('disconnectCrm');

    expect((await crmUser.readLink()).status).toBe('revoked');
  });

  test('exportToCrm refuses a CRM that is not connected', async () => {
    await expect(crmUser.exportContact({}, { provider: 'zoho' })).rejects.toEqual(
      matchRefusal('crmNotConnected'),
    );
  });
});

describe('authorization', () => {
  test('tokens are stored only in encrypted form', async () => {
    const [{ accessToken, refreshToken }] = crm.oauth.listGrants(crmUser.account.name);
    const connection = await fixture.firestore
      .doc(`crmConnections/${crmUser.user.id}_${provider}`)
      .get();

    expect(connection.exists).toBe(true);
    expect(JSON.stringify([connection.data(), await crmUser.readLink()])).not.toMatch(
      new RegExp(`${accessToken}|${refreshToken}`),
    );
  });

  test("another user cannot redeem a user's ticket", async () => {
    const ticket = await grantConsent(await requestAuthorizationUrl());
    const otherUser = await fixture.createUser({ tier: 'professional' });

    const result = fixture.callFunction('connectCrm', { provider, ticket }, otherUser);

    await expect(result).rejects.toEqual(matchRefusal('authorizationFailed'));
  });

  test('a callback works once', async () => {
    const callbackUrl = await getRedirectUrl(`${await requestAuthorizationUrl()}&decision=allow`);
    await getRedirectUrl(callbackUrl);

    expect((await fetch(callbackUrl)).status).toBe(404);
  });

  test('a denied consent returns to the app with an error', async () => {
    const callbackUrl = await getRedirectUrl(`${await requestAuthorizationUrl()}&decision=deny`);

    expect((await getRedirectUrl(callbackUrl)).href).toBe(`${RETURN_URL}?error=accessDenied`);
  });

  test('a Zoho accounts server outside trustedOrigins receives no token request', async () => {
    const ticket = await grantConsent(await requestAuthorizationUrl({ provider: 'zoho' }));
    fixture.config.integrations.zoho.trustedOrigins = [];

    await expect(crmUser.callFunction('connectCrm', { provider: 'zoho', ticket })).rejects.toThrow(
      'is not trusted',
    );
  });

  test('a CRM without credentials is reported as not configured', async () => {
    await expect(requestAuthorizationUrl({ provider: 'hubspot' })).rejects.toEqual(
      matchRefusal('notConfigured'),
    );
  });

  test('a missing encryption key is reported before the user is asked for consent', async () => {
    jest.replaceProperty(fixture.config, 'oauth', {});

    await expect(requestAuthorizationUrl()).rejects.toEqual(matchRefusal('notConfigured'));
  });

  test('account deletion revokes and deletes the tokens', async () => {
    await deleteIntegrationData(fixture.dependencies, crmUser.user.id);

    expect(crm.oauth.listGrants(crmUser.account.name)).toEqual([]);
    expect(
      (await fixture.firestore.doc(`crmConnections/${crmUser.user.id}_${provider}`).get()).exists,
    ).toBe(false);
  });
});

describe('queue', () => {
  test('the note names catalogue and custom events', async () => {
    const meeting = { contactId: 'amara', kind: 'meeting', at: AMARA.metAt };
    await fixture.firestore.doc('events/energy-week').set({ name: 'Energy Week' });
    await fixture.seedRecords(crmUser.user, {
      customEvents: [{ id: 'dinner', name: 'Partner dinner' }],
      interactions: [
        { ...meeting, id: 'first', eventId: 'energy-week' },
        { ...meeting, id: 'second', eventId: 'dinner' },
      ],
    });

    await crmUser.exportContact();

    expect(crmUser.listPeople()[0].notes[0]).toMatch(/Event: Energy Week.*Event: Partner dinner/s);
  });

  test('private notes are sent only on request', async () => {
    await crmUser.exportContact({ notes: 'Budget is tight' });
    expect(crmUser.listPeople()[0].notes[0]).not.toContain('Budget is tight');

    await crmUser.exportContact({ notes: 'Budget is tight' }, { includesPrivateNotes: true });
    expect(crmUser.listPeople()[0].notes[0]).toContain('Budget is tight');
  });

  test('a contact that the server does not have is reported as missing', async () => {
    const result = await crmUser.callFunction('exportToCrm', { contactIds: ['unknown'] });

    expect(result.missingContactIds).toEqual(['unknown']);
  });

  test('two cards of one person in one export become one person', async () => {
    await crmUser.enqueueContacts([AMARA, { ...AMARA, id: 'rescan' }]);
    await crmUser.runJobs();

    expect(crmUser.listPeople()).toHaveLength(1);
  });

  test('concurrent jobs export each contact once', async () => {
    await crmUser.enqueueContacts(createContacts(3));
    await crmUser.enqueueContacts(createContacts(5));
    await crmUser.runJobs();

    expect(crmUser.listPeople()).toHaveLength(5);
  });

  test('a job that crashed resumes once its lock has expired', async () => {
    await crmUser.enqueueContacts([AMARA]);
    const [job] = await crmUser.readJobs();
    const expiresAt = new Date(fixture.dependencies.getCurrentTime().getTime() + 1_000);
    await fixture.firestore
      .doc(`crmExportLocks/${crmUser.user.id}_${provider}`)
      .set({ jobId: job.id, expiresAt });
    await expect(crmUser.runJobs()).rejects.toThrow('holds the lock');

    fixture.advanceTime(1_000);
    await crmUser.runJobs();

    expect(await crmUser.readExports()).toMatchObject([{ state: 'done' }]);
  });

  test('a job that is still retried after an hour fails its exports', async () => {
    await crmUser.enqueueContacts([AMARA]);
    jest.replaceProperty(fixture.config, 'oauth', {});
    await expect(crmUser.runJobs()).rejects.toThrow('oauth.tokenEncryptionKey');

    fixture.advanceTime(3_600_001);
    await crmUser.runJobs();

    expect(await crmUser.readExports()).toMatchObject([{ state: 'failed', error: 'unavailable' }]);
  });

  test('a changed encryption key expires the link', async () => {
    jest.replaceProperty(
      fixture.config.oauth,
      'tokenEncryptionKey',
      Buffer.alloc(32).toString('base64'),
    );

    expect(await crmUser.exportContact()).toMatchObject({ state: 'failed', error: 'revoked' });
    expect((await crmUser.readLink()).status).toBe('expired');
  });

  test('a contact that is deleted while it is queued is not sent', async () => {
    await crmUser.enqueueContacts([AMARA]);
    await fixture.seedRecords(crmUser.user, {
      contacts: [{ id: AMARA.id, deletedAt: AMARA.metAt }],
    });

    await crmUser.runJobs();

    expect(crmUser.listPeople()).toEqual([]);
  });

  test('an id from another account of the CRM is not reused', async () => {
    await crmUser.exportContact();
    await crmUser.connectAccount();
    crmUser.account.people.insert({ name: 'Same Id' });

    await crmUser.exportContact();

    expect(crmUser.listPeople()).toMatchObject([
      { name: 'Same Id', notes: [] },
      { name: 'Amara Okafor' },
    ]);
  });

  test('disconnecting fails the pending exports', async () => {
    await crmUser.enqueueContacts([AMARA]);

    await crmUser.callFunction('disconnectCrm');

    expect(await crmUser.readExports()).toMatchObject([{ state: 'failed', error: 'revoked' }]);
  });

  test('an outage fails the remaining contacts after three have used their retries', async () => {
    crmUser.account.selectFault = jest.fn(() => 'serverError');

    await crmUser.enqueueContacts(createContacts(25));
    await crmUser.runJobs();

    expect(await crmUser.readExports()).toMatchObject(
      Array(25).fill({ state: 'failed', error: 'unavailable' }),
    );
    expect(crmUser.account.selectFault).toHaveBeenCalledTimes(3 * 4);
  });
});
