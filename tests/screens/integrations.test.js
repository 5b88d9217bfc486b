import { fireEvent, waitFor } from '@testing-library/react-native';

import { answerConsentPages, readCrmPeople, revokeCrmAccess } from '../support/fakeCrms';
import { backend, launchApp } from '../support/launchApp';
import { buildContact, buildRecord } from '../support/records';

const provider = 'hubspot';
const event = buildRecord('customEvents', { name: 'Partner dinner' });
const amara = buildContact({
  fullName: 'Amara Okafor',
  eventId: event.id,
  notes: 'Budget is tight',
});
const jonas = buildContact({ fullName: 'Jonas Berg', eventId: event.id });
const marta = buildContact({ fullName: 'Marta Ruiz' });

async function openIntegrations(user, decision) {
  const device = await launchApp({ user });
  answerConsentPages(device, user, decision);
  await device.press('Me');
  await device.press('CRM and imports');
  return device;
}

describe('with a connected CRM', () => {
  let user;
  let device;
  const readCrmNames = async () =>
    (await readCrmPeople(provider, user)).map(({ name }) => name).sort();

  beforeEach(async () => {
    user = await backend.createUser({ tier: 'professional' });
    await backend.seedRecords(user, { customEvents: [event], contacts: [amara, jonas, marta] });
    device = await openIntegrations(user);
    await device.press('HubSpot');
    await device.findByText(/^Connected/);
    await device.press('Back');
    await device.press('Connect');
  });

  test('a whole event is sent, and "Not in CRM" lists only the others', async () => {
    await device.press('Partner dinner');
    await device.press('Send to CRM');
    await device.press('Send to HubSpot');
    await device.findByText('2 contacts are in HubSpot');
    await device.press('Done');

    await device.press('Not in CRM');

    await device.waitForRemoval('Amara Okafor');
    expect(device.getByText('Marta Ruiz')).toBeOnTheScreen();
    expect(await readCrmNames()).toEqual(['Amara Okafor', 'Jonas Berg']);
  });

  test('private notes are sent when the switch is on', async () => {
    await device.press(/Amara Okafor/);
    await device.press('Send to CRM');

    fireEvent(await device.findByLabelText('Include private notes'), 'valueChange', true);
    await device.press('Send to HubSpot');

    await device.findByText('1 contact is in HubSpot');
    expect((await readCrmPeople(provider, user))[0].notes[0]).toContain('Budget is tight');
  });

  test('an edit made offline is uploaded before the export', async () => {
    await device.press(/Marta Ruiz/);
    device.goOffline();
    await device.press('Edit');
    await device.fill('Name', 'Marta Vidal');
    await device.press('Save');
    await device.press('Send to CRM');
    await device.press('Send to HubSpot');
    await device.findByText(/We can't reach Metwell/);

    device.goOnline();
    await device.press('Send to HubSpot');

    await device.findByText('1 contact is in HubSpot');
    expect(await readCrmNames()).toEqual(['Marta Vidal']);
  });

  test('"Retry failed" in Connect sends the failed contacts again', async () => {
    const requestedAt = device.adapters.clock.getCurrentTime().toISOString();
    const failure = {
      provider,
      state: 'failed',
      error: 'unavailable',
      includesPrivateNotes: false,
      requestedAt,
    };
    await backend.seedRecords(user, {
      crmExports: [{ ...failure, id: `${provider}_${jonas.id}`, contactId: jonas.id }],
    });

    await device.press('Retry failed');

    await device.findByText('1 contact is in HubSpot');
    expect(await readCrmNames()).toEqual(['Jonas Berg']);
  });

  test('"Reconnect" resumes the export that the revoked token stopped', async () => {
    await revokeCrmAccess(provider, user);
    await device.press(/Marta Ruiz/);
    await device.press('Send to CRM');
    await device.press('Send to HubSpot');

    await device.press('Reconnect');

    expect(await device.findByText('1 contact is in HubSpot')).toBeOnTheScreen();
  });

  test('an expired link can be disconnected', async () => {
    await backend.seedRecords(user, { crmLinks: [{ id: provider, provider, status: 'expired' }] });
    await device.press('Me');
    await device.press('CRM and imports');
    await device.findByText('Access has expired');

    await device.press('Disconnect');
    await device.findByText('Disconnect HubSpot?');
    await device.press('Disconnect');

    await device.waitForRemoval('Access has expired');
    expect(await backend.readRecords(user, 'crmLinks')).toMatchObject([{ status: 'revoked' }]);
  });

  test('disconnecting asks first', async () => {
    await device.press('Me');
    await device.press('CRM and imports');

    await device.press('HubSpot');
    await device.findByText('Disconnect HubSpot?');
    await device.press('Disconnect');

    await waitFor(async () =>
      expect(await backend.readRecords(user, 'crmLinks')).toMatchObject([{ status: 'revoked' }]),
    );
  });
});

describe('account imports', () => {
  test('a free user imports Google contacts, and a second import adds nobody', async () => {
    const user = await backend.createUser();
    const device = await openIntegrations(user);
    await device.press('Google');
    await device.press('Import 24 contacts');
    await device.findByText('24 contacts added');
    await device.press('Show my contacts');

    await device.press('Me');
    await device.press('CRM and imports');
    await device.press('Google');

    await device.press(/^Import \d+ contacts/);

    await device.findByRole('heading', { name: 'Merged with 24 contacts you already had.' });
    await waitFor(async () => expect(await backend.readRecords(user, 'contacts')).toHaveLength(24));
  });

  test('Undo removes the contacts of a Microsoft import, and no others', async () => {
    const user = await backend.createUser();
    await backend.seedRecords(user, { contacts: [buildContact({ fullName: 'Odile Marchand' })] });
    const readNames = async () =>
      (await backend.readRecords(user, 'contacts')).map(({ fullName }) => fullName);
    const device = await openIntegrations(user);
    await device.press('Microsoft');
    await device.press(/^Import \d+ contacts/);
    await waitFor(async () => expect((await readNames()).length).toBeGreaterThan(1));

    await device.press('Undo import');
    await device.press('Remove them');

    await waitFor(async () => expect(await readNames()).toEqual(['Odile Marchand']));
  });

  test('a denied consent is explained', async () => {
    const device = await openIntegrations(await backend.createUser(), 'deny');

    await device.press('Microsoft');

    expect(await device.findByText(/wasn't given access/)).toBeOnTheScreen();
  });
});
