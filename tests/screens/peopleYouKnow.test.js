import { hashEmail, hashPhoneNumber } from '@metwell/core/members/hashIdentifier';
import { waitFor } from '@testing-library/react-native';

import { createFakePhoneContacts } from '../../dev/fakes/createFakePhoneContacts';
import { createEmailAddress } from '../support/backend';
import { createMutualContacts, createTwoMembers, sendText } from '../support/chat';
import { backend, launchApp } from '../support/launchApp';
import { buildContact } from '../support/records';
import { requireOutsideJest } from '../support/requireOutsideJest';

const { seedConversation } = requireOutsideJest('dev/demo/seedConversation.js');

afterEach(() => jest.restoreAllMocks());

async function launchPeopleYouKnow(user, phoneContactsOptions) {
  const phoneContacts = createFakePhoneContacts(phoneContactsOptions);
  const device = await launchApp({ user, adapters: { phoneContacts } });
  await device.press('Messages');
  await device.press('People You Know');
  return device;
}

function waitForIdentifier(member, hash) {
  const reference = backend.firestore.doc(`memberIdentifiers/${member.id}`);
  return waitFor(async () => expect((await reference.get()).get('hashes')).toContain(hash));
}

/** Returns a function that gives the URL and body of every request made since this call. */
function captureRequests() {
  const fetchSpy = jest.spyOn(global, 'fetch');
  const sendSpy = jest.spyOn(global.XMLHttpRequest.prototype, 'send');
  return () =>
    [
      ...fetchSpy.mock.calls.map(([url, options]) => `${url} ${options?.body}`),
      ...sendSpy.mock.calls.map(([body]) => decodeURIComponent(body)),
    ].join('\n');
}

describe('held cards', () => {
  test("a saved card with a member's address gets a Message action", async () => {
    const [lena, jonas] = await createTwoMembers();
    await waitForIdentifier(jonas, hashEmail(jonas.email));
    await backend.seedRecords(lena, {
      contacts: [buildContact({ fullName: 'Jonas L.', emails: [jonas.email] })],
    });
    const device = await launchPeopleYouKnow(lena);

    await device.press('Jonas L.');
    await device.press('Message');

    expect(await device.findByText('Say hello')).toBeOnTheScreen();
  });

  test('a card appears when its person joins later', async () => {
    const lena = await backend.createUser();
    const email = createEmailAddress();
    await backend.seedRecords(lena, { contacts: [buildContact({ emails: [email] })] });
    const device = await launchPeopleYouKnow(lena);
    await device.findByText('No members yet');

    await backend.createUser({ email });

    expect(await device.findByRole('button', { name: 'Message Amara Okafor' })).toBeOnTheScreen();
  });

  test("a card with a member's number is a possible match", async () => {
    const [lena, jonas] = await createTwoMembers();
    const phone = '+493023125901';
    await backend.firestore.doc(`users/${jonas.id}`).update('card.phone', phone);
    await waitForIdentifier(jonas, hashPhoneNumber(phone));
    await backend.seedRecords(lena, { contacts: [buildContact({ phones: [phone] })] });

    const device = await launchPeopleYouKnow(lena);

    expect(await device.findByText('Possible match')).toBeOnTheScreen();
  });
});

describe('phone contacts', () => {
  async function launchWithAddressBook(permissionResponse) {
    const [lena, jonas] = await createTwoMembers();
    await waitForIdentifier(jonas, hashEmail(jonas.email));
    const contacts = [
      { id: '1', fullName: 'Jonas from sailing', emails: [jonas.email], phones: ['030 23125902'] },
      {
        id: '2',
        fullName: 'Dentist Weber',
        emails: ['praxis@weber.example'],
        phones: ['030 23125903'],
      },
    ];
    return {
      lena,
      jonas,
      device: await launchPeopleYouKnow(lena, { contacts, permissionResponse }),
    };
  }

  test('are neither requested nor read before the opt-in', async () => {
    const { device } = await launchWithAddressBook();

    await device.findByText('No members yet');

    expect(device.adapters.phoneContacts).toMatchObject({
      permission: 'undetermined',
      readCount: 0,
    });
  });

  test('are matched by requests that hold no raw name, address or number', async () => {
    const { jonas, device } = await launchWithAddressBook();
    const getRequests = captureRequests();

    await device.press('Check my contacts');
    await device.findByText('In your phone as Jonas from sailing');

    expect(getRequests()).toContain(hashEmail(jonas.email));
    expect(getRequests()).not.toContain(jonas.email);
    expect(getRequests()).not.toMatch(/sailing|dentist|weber|praxis|2312590/i);
  });

  test('adding a member saves their profile and only the address that matched', async () => {
    const { lena, jonas, device } = await launchWithAddressBook();
    await device.press('Check my contacts');

    await device.press('Add Jonas Lindqvist as a contact');

    await device.findByText('From your cards');
    const [contact] = await backend.readRecords(lena, 'contacts');
    expect(contact).toMatchObject({ fullName: jonas.name, memberUserId: jonas.id });
    expect([...contact.emails, ...contact.phones]).toEqual([jonas.email]);
  });

  test("a chat with a match has the member's name offline", async () => {
    const { device } = await launchWithAddressBook();
    await device.press('Check my contacts');
    await device.findByText('From your phone');
    device.goOffline();

    await device.press('Message Jonas Lindqvist');

    expect(await device.findByText(/^Only you and Jonas Lindqvist/)).toBeOnTheScreen();
  });

  test('a first message to a match who only opened the chat is no request to its writer', async () => {
    const { lena, jonas, device } = await launchWithAddressBook();
    await seedConversation(backend.dependencies, { starter: jonas, recipient: lena, messages: [] });
    await device.press('Check my contacts');
    await device.press('Message Jonas Lindqvist');

    await sendText(device, 'Hello');

    await device.findByText(/^Sent /);
    const [summary] = await backend.readRecords(lena, 'conversationSummaries');
    expect(summary.isAccepted).toBe(true);
  });

  test('opting out removes the matches', async () => {
    const { device } = await launchWithAddressBook();
    await device.press('Check my contacts');
    await device.findByText('From your phone');

    await device.press('Stop checking my phone contacts');

    expect(await device.findByText('No members yet')).toBeOnTheScreen();
  });

  test('a denied permission hides the phone source', async () => {
    const { device } = await launchWithAddressBook('denied');

    await device.press('Check my contacts');

    await device.waitForRemoval('Check my contacts');
    expect(device.adapters.phoneContacts.readCount).toBe(0);
  });
});

describe('updates', () => {
  async function launchUpdates(user) {
    const device = await launchApp({ user });
    await device.press('Messages');
    await device.press('Updates');
    return device;
  }

  test('one tap copies a new title to the contact', async () => {
    const [lena, jonas] = await createMutualContacts();
    await backend.firestore.doc(`users/${jonas.id}`).update('title', 'Managing Partner');
    const update = backend.firestore.doc(`memberUpdates/${jonas.id}_role`);
    await waitFor(async () => expect((await update.get()).exists).toBe(true));
    const device = await launchUpdates(lena);

    await device.press('Update my contact');
    await device.findByText('Your contact is up to date');
    await device.press('People You Know');

    expect(await device.findByText('Managing Partner · Fjord Capital')).toBeOnTheScreen();
  });

  test('a post can be shared and deleted', async () => {
    const device = await launchUpdates(await backend.createUser());

    await device.press('Share an update');
    await device.fill("What's new?", 'We are hiring.');
    await device.press('Post');
    expect(await device.findByText('We are hiring.')).toBeOnTheScreen();

    await device.press('Delete this update');
    await device.press('Delete');
    expect(await device.findByText('No updates yet')).toBeOnTheScreen();
  });
});
