import { waitFor } from '@testing-library/react-native';
import sumBy from 'lodash/sumBy';

import { backend, launchApp } from '../support/launchApp';
import { buildContact } from '../support/records';
import { captureCard, scanCard, seedCountedScans } from '../support/scanning';

const GIVEN_NAMES = [
  'Anna',
  'David',
  'Laura',
  'Peter',
  'Maria',
  'Thomas',
  'Sarah',
  'Daniel',
  'Julia',
  'Robert',
];
const DAY_MS = 24 * 60 * 60 * 1000;

let user;

beforeEach(async () => {
  user = await backend.createUser();
});

const waitForContacts = (expected) =>
  waitFor(async () => expect(await backend.readRecords(user, 'contacts')).toMatchObject(expected));

function readUnsavedScanCount(device) {
  const banner = device.queryByText(/scans? (is|are)n't saved yet/);
  return banner ? parseInt(banner.props.children, 10) : 0;
}

async function saveTenScansOffline(familyName, clock) {
  const device = await launchApp({ user, adapters: { clock } });
  await device.findByText('Scan your first card.');
  device.goOffline();
  await device.press('Scan');
  await device.press('A stack');
  for (const [index, givenName] of GIVEN_NAMES.entries()) {
    await captureCard(device, [
      `${givenName} ${familyName}`,
      'Sales Manager',
      'Kraftnet GmbH',
      `${givenName}.${familyName}@kraftnet.example`,
    ]);
    await device.findByText(`Review (${index + 1})`);
  }
  await device.press('Review (10)');
  await device.press('Save 10 ready cards');
  await device.press('See my contacts');
  return device;
}

test("20 scans uploaded at once from a free user's two devices create 15 contacts and keep 5", async () => {
  const clock = await seedCountedScans(user, 0);
  const devices = [
    await saveTenScansOffline('Weber', clock),
    await saveTenScansOffline('Schmidt', clock),
  ];

  devices.forEach((device) => device.goOnline());

  await waitFor(() => expect(sumBy(devices, readUnsavedScanCount)).toBe(5));
  for (const device of devices) await device.waitForRemoval('Pending');
  expect(await backend.readRecords(user, 'contacts')).toHaveLength(15);
});

describe('an unsaved scan', () => {
  let device;

  beforeEach(async () => {
    device = await launchApp({ user, adapters: { clock: await seedCountedScans(user, 15) } });
    await device.findByText('Scan your first card.');
    await scanCard(device);
    await device.fill('Private note', 'Booth 12');
    await device.press('Save');
    await device.findByText("That's 15 scans today");
  });

  test('is saved with its note after an upgrade', async () => {
    await device.press('Continue with Professional');

    await waitForContacts([{ fullName: 'Amara Okafor', notes: 'Booth 12' }]);
  });

  test('that was scanned twice is saved once, and again only on request', async () => {
    await device.press('Not now');
    await captureCard(device);
    await device.press('Save');
    await device.press('Continue with Professional');
    await waitForContacts([{ notes: 'Booth 12' }]);
    await device.press('Close');

    await device.press('Review');
    await device.findByText('Met before?');
    await device.press('Keep both');

    await waitForContacts([{ fullName: 'Amara Okafor' }, { fullName: 'Amara Okafor' }]);
  });

  test('can be saved on the next day', async () => {
    const { clock } = device.adapters;
    const nextDay = new Date(clock.getCurrentTime().getTime() + DAY_MS);
    clock.getCurrentTime = () => nextDay;
    device.goOffline();
    await device.restart();

    await device.press('Review');
    await device.press('Save them now');
    await device.press('Done');

    expect(await device.findByText('Amara Okafor')).toBeOnTheScreen();
  });
});

describe('an offline edit', () => {
  const contact = buildContact({ title: 'Engineer' });
  let device;

  beforeEach(async () => {
    await backend.seedRecords(user, { contacts: [contact] });
    device = await launchApp({ user });
    await device.press('Amara Okafor');
    device.goOffline();
    await device.press('Edit');
    await device.fill('Title', 'CEO');
    await device.press('Save');
    await device.press('Back');
  });

  test('that conflicts with another device shows both values and keeps the chosen one', async () => {
    await backend.seedRecords(user, { contacts: [{ ...contact, title: 'CTO' }] });
    device.goOnline();

    await device.press('Review');
    expect(await device.findByText('CEO')).toBeOnTheScreen();
    await device.press('CTO');

    expect(await device.findByText('All clear.')).toBeOnTheScreen();
    await waitForContacts([{ title: 'CTO' }]);
  });

  test('of a deleted contact can be restored as a new contact', async () => {
    await backend.seedRecords(user, {
      contacts: [{ id: contact.id, deletedAt: contact.createdAt }],
    });
    device.goOnline();

    await device.press('Review');
    await device.press('Restore as new contact');

    await waitForContacts([{ fullName: 'Amara Okafor', title: 'CEO' }]);
  });

  test('that the server refuses uploads after Retry', async () => {
    await backend.seedRecords(user, { contacts: [{ ...contact, unlistedField: true }] });
    device.goOnline();
    await device.press('Review');
    await backend.seedRecords(user, { contacts: [contact] });

    await device.press('Retry');

    await waitForContacts([{ title: 'CEO' }]);
  });
});
