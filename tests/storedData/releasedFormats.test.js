/**
 * format1/ holds what release 1.0.0 stored for an invented account, and format2/ what 1.1.0 stores
 * differently. Never edit them: add a directory for a new format.
 */
import { waitFor } from '@testing-library/react-native';

import { createFakeSecureStorage } from '../../dev/fakes/createFakeSecureStorage';
import { createFakeStorage } from '../../dev/fakes/createFakeStorage';
import { openChat } from '../support/chat';
import { backend, launchApp } from '../support/launchApp';
import { requireOutsideJest } from '../support/requireOutsideJest';
import sample from './format1/device.json';
import format2Changes from './format2/device.json';

const { seedDocuments } = requireOutsideJest('tests/support/seedDocuments.js');
const user = { id: sample.userId };

beforeAll(() => seedDocuments(backend.firestore, 'tests/storedData/format1/firestore.json'));

function launchUpgradedDevice(changes = {}) {
  const storage = createFakeStorage(Object.entries({ ...sample.storage, ...changes.storage }));
  const secureStorage = createFakeSecureStorage({
    ...sample.secureStorage,
    ...changes.secureStorage,
  });
  return launchApp({ user, adapters: { storage, secureStorage } });
}

test.each([
  ['an upgraded device', launchUpgradedDevice],
  ['a new device', () => launchApp({ user })],
])('%s shows a contact with its meeting, note, group and draft', async (name, launchDevice) => {
  const device = await launchDevice();

  await device.press('Amara Okafor');

  for (const text of [
    /Energy Week/,
    /battery storage/i,
    'Booth 12',
    'Prospects',
    'Follow-up drafted',
  ]) {
    expect(await device.findAllByText(text)).not.toHaveLength(0);
  }
});

test('an upgraded device uploads its queued scan', async () => {
  await launchUpgradedDevice();

  await waitFor(async () => {
    expect(await backend.readRecords(user, 'contacts')).toContainEqual(
      expect.objectContaining({ fullName: 'Marta Ruiz' }),
    );
  });
});

test('an upgraded device keeps its batch scan', async () => {
  const device = await launchUpgradedDevice();

  await device.press('Review');

  expect(await device.findByText('Tomas Berg')).toBeOnTheScreen();
});

test('an upgraded device decrypts its earlier message', async () => {
  const device = await launchUpgradedDevice();

  await device.press('Messages');

  expect(await device.findByText(/See you in Essen/)).toBeOnTheScreen();
});

test('a device in format 2 decrypts its message draft', async () => {
  const device = await launchUpgradedDevice(format2Changes);

  await device.press('Messages');
  await openChat(device, { name: 'Jonas Lindqvist' });

  expect(await device.findByDisplayValue('Which hall are you in?')).toBeOnTheScreen();
});
