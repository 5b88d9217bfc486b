import { waitFor, within } from '@testing-library/react-native';

import { backend, launchApp } from '../support/launchApp';
import { buildContact, buildInteraction, buildRecord } from '../support/records';

async function deleteOneOfTwoContacts() {
  const user = await backend.createUser();
  const amara = buildContact({ fullName: 'Amara Okafor', sector: 'energy' });
  await backend.seedRecords(user, {
    contacts: [amara, buildContact({ fullName: 'Jonas Lindqvist', sector: 'finance' })],
    interactions: [buildInteraction({ contactId: amara.id })],
    followUps: [buildRecord('followUps', { contactId: amara.id })],
  });
  const device = await launchApp({ user });
  await device.press('Amara Okafor');
  await device.press('More');
  await device.press('Delete contact');
  await device.findByText('Jonas Lindqvist');
  return { device, user };
}

test('a deleted contact is gone from the list, the map and the insights', async () => {
  const { device } = await deleteOneOfTwoContacts();
  expect(device.queryByText('Amara Okafor')).toBeNull();

  await device.press('Map');
  const map = within(await device.findByTestId('network-map'));
  await map.findByText('Jonas Lindqvist');
  expect(map.queryByText('Amara Okafor')).toBeNull();

  await device.press('Insights');
  const insights = within(await device.findByTestId('insights'));
  await insights.findByText('Finance');
  expect(insights.queryByText('Energy')).toBeNull();
});

test('its follow-ups and interactions are deleted on the server, also if the app ends at once', async () => {
  const { device, user } = await deleteOneOfTwoContacts();

  await device.restart();

  await waitFor(async () => {
    expect(await backend.readRecords(user, 'contacts')).toMatchObject([
      { fullName: 'Jonas Lindqvist' },
    ]);
    expect(await backend.readRecords(user, 'interactions')).toEqual([]);
    expect(await backend.readRecords(user, 'followUps')).toEqual([]);
  });
});
