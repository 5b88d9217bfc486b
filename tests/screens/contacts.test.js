import { act, fireEvent, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createFakeNotifications } from '../../dev/fakes/createFakeNotifications';
import * as descriptions from '../../src/screens/contacts/describeContact';
import { backend, launchApp } from '../support/launchApp';
import { buildContact, buildInteraction, buildRecord } from '../support/records';

const clock = { getCurrentTime: () => new Date('2026-10-20T12:00:00.000Z') };
const LONG_AGO = '2026-05-01T10:00:00.000Z';

const fair = buildRecord('customEvents', { name: 'Energy Week' });
const amara = buildContact({ company: 'Nordwind', phones: ['+492015550142'], eventId: fair.id });
const kenji = buildContact({
  fullName: 'Kenji Tanaka',
  metAt: LONG_AGO,
  lastInteractionAt: LONG_AGO,
});
const RECORDS = {
  customEvents: [fair],
  contacts: [amara, kenji],
  interactions: [
    buildInteraction({ contactId: amara.id, eventId: fair.id, topic: 'battery storage' }),
    buildInteraction({ contactId: kenji.id, at: LONG_AGO }),
    buildInteraction({ contactId: kenji.id, at: LONG_AGO, kind: 'email' }),
  ],
};

async function launchWithContacts() {
  const user = await backend.createUser();
  await backend.seedRecords(user, RECORDS);
  const device = await launchApp({ user, adapters: { clock } });
  await device.findByText('Energy Week');
  await device.waitForRemoval(/Still downloading/);
  return { device, user };
}

function waitForRecord(user, collection, fields) {
  return waitFor(async () =>
    expect(await backend.readRecords(user, collection)).toContainEqual(
      expect.objectContaining(fields),
    ),
  );
}

describe('list', () => {
  test('search finds a contact by a mistyped topic', async () => {
    const { device } = await launchWithContacts();

    await device.fill('Name, company or a note', 'batery');

    await device.waitForRemoval('Kenji Tanaka');
    expect(device.getByText('Amara Okafor')).toBeOnTheScreen();
  });

  test('the company filter hides everyone else', async () => {
    const { device } = await launchWithContacts();

    await device.press('Company');
    await device.press('Nordwind');

    await device.findByText('Amara Okafor');
    expect(device.queryByText('Kenji Tanaka')).toBeNull();
  });

  test("Undo restores a contact deleted by its row's action", async () => {
    const { device } = await launchWithContacts();
    const row = device.getByRole('button', { name: 'Kenji Tanaka' });
    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
    await device.waitForRemoval('Kenji Tanaka');

    await device.press('Undo');

    expect(await device.findByText('Kenji Tanaka')).toBeOnTheScreen();
  });

  test('selected contacts move into a new group', async () => {
    const { device } = await launchWithContacts();
    await device.press('By event');
    await device.press('By group');

    await device.longPress('Kenji Tanaka');
    await device.press('Select all');
    await device.press('Group');
    await device.press('New group');
    await device.fill('Group name', 'Buyers');
    await device.press('Save');

    await device.findByText('Buyers');
    expect(device.queryByText('No group')).toBeNull();
  });

  test('a group cannot take the name of another', async () => {
    const { device } = await launchWithContacts();
    await device.press('Filters and tools');
    await device.press('Groups');

    for (const name of ['Buyers', 'buyers']) {
      await device.press('New group');
      await device.fill('Group name', name);
      await device.press('Save');
    }

    expect(await device.findByText('You already have a group with this name.')).toBeOnTheScreen();
  });

  test('deleting a group keeps the contacts that its row lists', async () => {
    const { device, user } = await launchWithContacts();
    const group = buildRecord('groups', { name: 'Buyers', color: '#1B2B5B', icon: 'tag' });
    await backend.seedRecords(user, {
      groups: [group],
      contacts: [{ ...kenji, groupId: group.id }],
    });
    await device.press('Filters and tools');
    await device.press('Groups');
    await device.findByText('1 contact');
    await device.press('Buyers');
    await device.findByText('Kenji Tanaka');
    await device.press('Back');

    await device.press('More');
    await device.press('Delete group');
    await device.findByText('No groups yet');
    await device.press('Back');

    expect(await device.findByText('Kenji Tanaka')).toBeOnTheScreen();
  });

  test('dragging a sheet down closes it', async () => {
    const { device } = await launchWithContacts();
    await device.press('Filters and tools');
    await device.findByText('Select contacts');

    act(() => fireGestureHandler(getByGestureTestId('drag-to-dismiss'), [{ translationY: 120 }]));

    expect(device.queryByText('Select contacts')).toBeNull();
  });

  test('setting the event of a selection also moves its first meetings', async () => {
    const { device, user } = await launchWithContacts();

    await device.longPress('Kenji Tanaka');
    await device.press('Event');
    await device.press('Energy Week');
    await device.findByText('1 contact updated');
    await device.restart();

    await waitForRecord(user, 'interactions', { contactId: kenji.id, eventId: fair.id });
  });
});

describe('detail', () => {
  async function editTitle(device, title) {
    await device.press('Amara Okafor');
    await device.press('Edit');
    await device.fill('Title', title);
    await device.press('Save');
  }

  test('an edit is shown and uploaded', async () => {
    const { device, user } = await launchWithContacts();

    await editTitle(device, 'CTO');

    expect(await device.findByText('CTO · Nordwind')).toBeOnTheScreen();
    await waitForRecord(user, 'contacts', { id: amara.id, title: 'CTO' });
  });

  test("an edit renders no other contact's row", async () => {
    const { device, user } = await launchWithContacts();
    const describeContact = jest.spyOn(descriptions, 'describeContact');

    await editTitle(device, 'CTO');
    await waitForRecord(user, 'contacts', { title: 'CTO' });

    const renderedIds = describeContact.mock.calls.map(([{ id }]) => id);
    describeContact.mockRestore();
    expect(new Set(renderedIds)).toEqual(new Set([amara.id]));
  });

  test('an open edit survives the deletion of its contact on another device', async () => {
    const { device, user } = await launchWithContacts();
    await device.press('Amara Okafor');
    await device.press('Edit');
    await device.fill('Title', 'CTO');

    await backend.seedRecords(user, { contacts: [{ id: amara.id, deletedAt: LONG_AGO }] });
    await device.press('Restore as new contact');

    expect(await device.findByText('CTO · Nordwind')).toBeOnTheScreen();
    await waitForRecord(user, 'contacts', { fullName: 'Amara Okafor', title: 'CTO' });
  });

  test.each([
    ['Call', 'tel:+492015550142'],
    [
      'Look up',
      'https://www.linkedin.com/search/results/people/?keywords=Amara%20Okafor%20Nordwind',
    ],
  ])('%s opens %s', async (label, url) => {
    const { device } = await launchWithContacts();

    await device.press('Amara Okafor');
    await device.press(label);

    expect(device.adapters.browser.openedUrls).toEqual([url]);
  });

  test("Save to phone opens the system's contact form", async () => {
    const { device } = await launchWithContacts();

    await device.press('Amara Okafor');
    await device.press('More');
    await device.press('Save to phone');

    expect(device.adapters.phoneContacts.addedContacts).toMatchObject([{ phones: amara.phones }]);
  });

  test('a history entry can be edited and deleted', async () => {
    const { device } = await launchWithContacts();
    await device.press('Amara Okafor');

    await device.press('Met at Energy Week');
    await device.fill('We talked about', 'heat pumps');
    await device.press('Save');
    await device.press('Heat pumps');
    await device.press('Delete entry');

    expect(await device.findByText(/notes will appear here/)).toBeOnTheScreen();
  });

  test('a note joins the history and ends the quiet status', async () => {
    const { device } = await launchWithContacts();

    await device.press('Kenji Tanaka');
    await device.findByText('Quiet');
    await device.press('Add a note');
    await device.fill('Private note', 'Moved to Osaka');
    await device.press('Save');

    await device.findByText('Moved to Osaka');
    await device.waitForRemoval('Pending');
    expect(device.queryByText('Quiet')).toBeNull();
  });
});

describe('reminders', () => {
  async function setReminder() {
    const { device, user } = await launchWithContacts();
    await device.press('Amara Okafor');
    await device.press('Remind me');
    await device.press('In a week');
    await waitFor(() => expect(device.adapters.notifications.listScheduled()).toHaveLength(1));
    return { device, user };
  }

  test('a reminder is scheduled on a new phone once it may notify', async () => {
    const { user } = await setReminder();
    const notifications = createFakeNotifications({ permission: 'undetermined' });
    const newPhone = await launchApp({ user, adapters: { clock, notifications } });

    await newPhone.press('Turn on');

    await waitFor(() =>
      expect(notifications.listScheduled()).toMatchObject([
        { title: 'Get in touch with Amara Okafor' },
      ]),
    );
  });

  test('a pressed notification opens its contact', async () => {
    const { device } = await setReminder();
    const { notifications } = device.adapters;
    await device.press('Back');

    act(() => notifications.pressNotification(notifications.listScheduled()[0].id));

    expect(await device.findByRole('heading', { name: 'Amara Okafor' })).toBeOnTheScreen();
  });

  test('deleting the contact cancels its notification', async () => {
    const { device } = await setReminder();

    await device.press('More');
    await device.press('Delete contact');

    await waitFor(() => expect(device.adapters.notifications.listScheduled()).toEqual([]));
  });
});

describe('files', () => {
  const CSV =
    'Name;Company;Email\nAmara Okafor;Nordwind;amara@nordwind.example\nPriya Shah;;\nTomas Berg;;\n;Acme;';

  async function chooseFile(file) {
    const { device, user } = await launchWithContacts();
    device.adapters.files.queueFile({ name: 'attendees.csv', content: CSV, ...file });
    await device.press('Add a contact');
    await device.press('Import contacts');
    await device.press('Choose a file');
    return { device, user };
  }

  test("an organiser's list completes a saved contact", async () => {
    const { device, user } = await chooseFile();

    await device.press('Merge all');
    await device.press('Import 3 contacts');

    expect(await device.findByText('2 contacts added')).toBeOnTheScreen();
    await waitForRecord(user, 'contacts', { id: amara.id, emails: ['amara@nordwind.example'] });
  });

  test('choosing the name column rescues a file with unknown headers', async () => {
    const { device } = await chooseFile({ content: 'Who,Email\nPriya Shah,priya@ledger.example' });
    await device.findByText('No name');

    await device.press('Who');
    await device.press('Full name');

    expect(await device.findByText('Import 1 contact')).toBeOnTheScreen();
  });

  test('Undo removes the imported contacts', async () => {
    const { device } = await chooseFile();
    await device.press('Import 3 contacts');

    await device.press('Undo import');
    await device.press('Remove them');

    expect(await device.findByText('2 contacts deleted')).toBeOnTheScreen();
  });

  test('a file over 50 MB is refused', async () => {
    const { device } = await chooseFile({ size: 60_000_000 });

    expect(await device.findByText(/larger than 50 MB/)).toBeOnTheScreen();
  });

  test("an event's contacts are exported with their event and date", async () => {
    const { device } = await launchWithContacts();

    await device.press('Energy Week');
    await device.press('Export contacts');
    await device.press('Export 1 contact');

    expect(device.adapters.files.sharedFiles[0].text).toContain(
      "Amara Okafor,,Nordwind,,'+492015550142,,,Energy Week,2026-10-14,battery storage",
    );
  });
});

test.each([
  [260, 'Name, company or a note'],
  [150, 'Search'],
])('a search input %i wide has the placeholder "%s"', async (width, expectedPlaceholder) => {
  const { device } = await launchWithContacts();
  const input = device.getByLabelText('Name, company or a note');

  await fireEvent(input, 'layout', { nativeEvent: { layout: { width, height: 44 } } });

  expect(input).toHaveProp('placeholder', expectedPlaceholder);
});
