import { act, fireEvent, waitFor } from '@testing-library/react-native';
import times from 'lodash/times';

import { deriveDemoKeyPair } from '../../dev/demo/demoKeyPairs';
import { formatFingerprintCode } from '../../src/domain/encryption/fingerprint';
import { MESSAGE_PAGE_SIZE } from '../../src/services/messageService';
import {
  createMutualContacts,
  createTwoMembers,
  launchMessagesTab,
  launchOpenChats,
  launchRecipient,
  launchWithMessages,
  openChat,
  readDeviceSessions,
  readStoredMessages,
  sendText,
} from '../support/chat';
import { backend } from '../support/launchApp';
import { seedBlock } from '../support/members';
import { buildRecord } from '../support/records';
import { requireOutsideJest } from '../support/requireOutsideJest';

const { seedDevice } = requireOutsideJest('dev/demo/seedConversation.js');
const { lockAccount } = requireOutsideJest('functions/src/services/account/accountDeletion.js');

const UNREADABLE_TEXT = 'Message cannot be read on this device.';

const getTexts = (elements) => elements.map(({ props }) => props.children);

/** Without layout, the virtualised list renders only its first rows. */
const getThreadRows = (device) => device.UNSAFE_getByProps({ inverted: true }).props.data;

/** `respond(sendRequest)` answers the first upload of a message. */
function interceptFirstUpload(respond) {
  const { fetch } = global;
  let uploadCount = 0;
  const fetchSpy = jest.spyOn(global, 'fetch').mockImplementation(async (url, options) => {
    const sendRequest = () => fetch(url, options);
    const isFirstUpload = options?.body?.includes('wrappedKeys') && ++uploadCount === 1;
    return isFirstUpload ? respond(sendRequest) : sendRequest();
  });
  return { getUploadCount: () => uploadCount, restore: () => fetchSpy.mockRestore() };
}

describe('delivery', () => {
  test('messages written offline survive a restart and arrive once, in order', async () => {
    const { lena, jonas, lenaPhone, jonasPhone } = await launchOpenChats();
    lenaPhone.goOffline();
    for (const text of ['Part 1', 'Part 2', 'Part 3']) await sendText(lenaPhone, text);
    await lenaPhone.restart();
    await lenaPhone.press('Messages');
    expect(await lenaPhone.findByText('Sending')).toBeOnTheScreen();

    lenaPhone.goOnline();

    await jonasPhone.findByText('Part 3');
    expect(getTexts(jonasPhone.getAllByText(/^Part/)).reverse()).toEqual([
      'Part 1',
      'Part 2',
      'Part 3',
    ]);
    expect(await readStoredMessages(lena, jonas)).toHaveLength(3);
  });

  test('a message whose acknowledgement is lost is stored once and shown as sent', async () => {
    const [lena, jonas] = await createMutualContacts();
    const device = await launchWithMessages(jonas, lena, []);
    const interceptor = interceptFirstUpload(async (sendRequest) => {
      await sendRequest();
      throw new TypeError('Network error');
    });

    await openChat(device, jonas);
    await sendText(device, 'Only once');
    await device.press('Back');
    await device.press('Back');
    await waitFor(() => expect(interceptor.getUploadCount()).toBe(2));
    await device.waitForRemoval('Sending');
    interceptor.restore();

    expect(device.queryByText('Not sent')).toBeNull();
    expect(await readStoredMessages(lena, jonas)).toHaveLength(1);
  });

  test('a refused message is marked as failed, and Retry delivers it', async () => {
    const [lena, jonas] = await createMutualContacts();
    await seedBlock(backend, jonas, lena);
    const device = await launchWithMessages(jonas, lena, []);
    await openChat(device, jonas);
    await sendText(device, 'Are you there?');
    await device.findByText('Not sent');

    await backend.firestore.doc(`users/${jonas.id}/blockedUsers/${lena.id}`).delete();
    await device.press('Retry');

    expect(await device.findByText(/^Sent /)).toBeOnTheScreen();
  });

  test('a queued message does not overtake one that failed', async () => {
    const [lena, jonas] = await createMutualContacts();
    const device = await launchWithMessages(jonas, lena, []);
    await openChat(device, jonas);
    device.goOffline();
    for (const text of ['Part 1', 'Part 2']) await sendText(device, text);
    const interceptor = interceptFirstUpload(() =>
      Response.json({ error: { status: 'RESOURCE_EXHAUSTED' } }, { status: 429 }),
    );

    device.goOnline();
    expect(await device.findAllByText('Not sent')).toHaveLength(2);
    interceptor.restore();
    await device.press('Retry');

    await waitFor(async () => expect(await readStoredMessages(lena, jonas)).toHaveLength(2));
    await device.waitForRemoval('Sending');
    expect(getTexts(device.getAllByText(/^Part/)).reverse()).toEqual(['Part 1', 'Part 2']);
  });

  test('a received globe opens the street map of an event', async () => {
    const [lena, jonas] = await createMutualContacts();
    const date = new Date().toISOString().slice(0, 10);
    const event = { name: 'Energy Week', startDate: date, endDate: date, lat: 51.43, lng: 6.99 };
    await backend.seedRecords(lena, { customEvents: [buildRecord('customEvents', event)] });
    const recipient = await launchMessagesTab(jonas);
    const sender = await launchMessagesTab(lena);
    await openChat(sender, jonas);

    await sender.press('Send a globe');
    await sender.press('Send globe');
    await recipient.press(/Globe with 1 event/);
    await recipient.press(/Lena Fischer's year/);
    await recipient.press(/Energy Week/);

    expect(await recipient.findByRole('button', { name: 'Open in Maps' })).toBeOnTheScreen();
  });
});

describe('reading', () => {
  test('opening a thread clears its unread count on the server', async () => {
    const [lena, jonas] = await createMutualContacts();
    const device = await launchWithMessages(jonas, lena, ['Hello', 'Coffee?']);

    await device.findByText('Coffee?');
    await device.press(/2 unread messages/);

    await waitFor(async () => {
      const [summary] = await backend.readRecords(lena, 'conversationSummaries');
      expect(summary.unreadCount).toBe(0);
    });
  });

  test('a thread that was open before is readable after an offline restart', async () => {
    const [lena, jonas] = await createMutualContacts();
    const device = await launchWithMessages(jonas, lena, ['Hall 3', 'Stand 214']);
    await device.press(/^Jonas Lindqvist/);
    await device.findByText('Hall 3');

    device.goOffline();
    await device.restart();
    await device.press('Messages');
    await device.press(/^Jonas Lindqvist/);

    expect(await device.findByText('Hall 3')).toBeOnTheScreen();
  });

  test('a thread that is first opened offline loads when the connection returns', async () => {
    const [lena, jonas] = await createMutualContacts();
    const device = await launchRecipient(jonas, lena, ['Hall 3', 'Stand 214']);
    await device.findByHintText('1 unread chat');
    device.goOffline();
    await device.press('Messages');
    await device.press(/Encrypted message/);
    await device.findByText("You're offline");

    device.goOnline();

    expect(await device.findByText('Hall 3')).toBeOnTheScreen();
  });

  test('the data export holds every page of readable messages, oldest first', async () => {
    const [lena, jonas] = await createMutualContacts();
    const texts = times(MESSAGE_PAGE_SIZE + 1, String);
    const device = await launchRecipient(jonas, lena, texts);
    const [original] = await readStoredMessages(lena, jonas);
    await original.ref.parent.doc('unreadable').set(original.data());
    const { sharedFiles } = device.adapters.files;

    await device.press('Me');
    await device.press('Privacy and my data');
    await device.press('Export all my data');

    await waitFor(() => expect(sharedFiles).toHaveLength(1));
    const messages = texts.map((text) => ({
      kind: 'text',
      text,
      isOwn: false,
      sentAt: expect.any(String),
    }));
    expect(JSON.parse(sharedFiles[0].text).conversations).toEqual([
      { peerName: jonas.name, messages },
    ]);
  });

  test('earlier messages load on request until none are left', async () => {
    const [lena, jonas] = await createMutualContacts();
    const texts = times(MESSAGE_PAGE_SIZE + 1, String);
    const device = await launchWithMessages(jonas, lena, texts);
    await device.press(/^Jonas Lindqvist/);

    await device.press('Show earlier messages');

    await device.waitForRemoval('Show earlier messages');
    expect(
      getThreadRows(device)
        .flatMap(({ message }) => message?.content.text ?? [])
        .reverse(),
    ).toEqual(texts);
  });

  test('a stored message that is replayed under a new id cannot be read', async () => {
    const [lena, jonas] = await createMutualContacts();
    const device = await launchWithMessages(jonas, lena, ['Yes, send the money']);
    await device.press(/^Jonas Lindqvist/);

    const [original] = await readStoredMessages(lena, jonas);
    await original.ref.parent.doc('replayed').set(original.data());

    expect(await device.findByText(UNREADABLE_TEXT)).toBeOnTheScreen();
    expect(device.getAllByText('Yes, send the money')).toHaveLength(1);
  });
});

describe('requests', () => {
  async function openRequest() {
    const [lena, jonas] = await createTwoMembers();
    const device = await launchWithMessages(jonas, lena, ['Buy now']);
    await device.press(/Message requests/);
    await device.press(/^Jonas Lindqvist/);
    await device.findByText('Buy now');
    return { lena, jonas, device };
  }

  test('a stranger can be answered only after the request is accepted', async () => {
    const { device } = await openRequest();
    expect(device.queryByLabelText('Write a message')).toBeNull();

    await device.press('Accept');

    expect(await device.findByLabelText('Write a message')).toBeOnTheScreen();
  });

  test('an open request says so when its sender deletes their account', async () => {
    const { jonas, device } = await openRequest();

    await lockAccount(backend.dependencies, jonas.id);

    expect(await device.findByText('This person is no longer on Metwell.')).toBeOnTheScreen();
  });

  test("a deleted account's messages are removed from the recipient's device", async () => {
    const { lena, jonas, device } = await openRequest();
    const hasStoredPage = () =>
      device.adapters.storage.entries.has(`metwell/${lena.id}/local/messagePages/${jonas.id}`);
    await waitFor(() => expect(hasStoredPage()).toBe(true));

    await lockAccount(backend.dependencies, jonas.id);

    await waitFor(() => expect(hasStoredPage()).toBe(false));
  });

  test('a report blocks the sender and discloses messages on request', async () => {
    const { lena, jonas, device } = await openRequest();

    await device.press('Report');
    fireEvent(await device.findByLabelText('Include their latest messages'), 'valueChange', true);
    await device.press('Report and block');

    expect(await device.findByText('You blocked Jonas Lindqvist.')).toBeOnTheScreen();
    const report = await backend.firestore.doc(`memberReports/${lena.id}_${jonas.id}`).get();
    expect(report.get('messageTexts')).toEqual(['Buy now']);
  });

  test('a blocked member can be unblocked from the list of blocked people', async () => {
    const { device } = await openRequest();
    await device.press('Block');
    await device.findByText('Block Jonas Lindqvist?');
    await device.press('Block');
    await device.press('Back');
    await device.findByText('No requests');
    await device.press('Back');

    await device.press('More');
    await device.press('Blocked people');
    await device.press('Unblock');

    expect(await device.findByText('Nobody is blocked')).toBeOnTheScreen();
  });
});

describe('devices', () => {
  async function launchSecondDevice(user) {
    // A session is identified by its sign-in time in whole seconds.
    const [{ authTime }] = await readDeviceSessions(user);
    await waitFor(() => expect(Date.now() / 1000).toBeGreaterThan(authTime + 1));
    return launchMessagesTab(user);
  }

  test('a second device reads new messages but not earlier ones', async () => {
    const { jonas, lenaPhone, jonasPhone } = await launchOpenChats();
    await sendText(lenaPhone, 'Before the tablet');
    await jonasPhone.findByText('Before the tablet');
    const tablet = await launchSecondDevice(jonas);

    await sendText(lenaPhone, 'After the tablet');
    await tablet.press(/^Lena Fischer/);

    expect(await tablet.findByText('After the tablet')).toBeOnTheScreen();
    expect(await tablet.findByText(UNREADABLE_TEXT)).toBeOnTheScreen();
  });

  test('a removed device is signed out and gets no key for new messages', async () => {
    const [lena, jonas] = await createMutualContacts();
    await seedDevice(backend.dependencies, jonas);
    const lostPhone = await launchMessagesTab(lena);
    const [{ id: lostDeviceId }] = await readDeviceSessions(lena);
    const newPhone = await launchSecondDevice(lena);

    await newPhone.press('More');
    await newPhone.press('Your devices');
    await newPhone.press('Remove iPhone');
    await newPhone.findByText('Remove iPhone?');
    await newPhone.press('Remove');
    expect(await lostPhone.findByText('Email me a code')).toBeOnTheScreen();

    await newPhone.press('Back');
    await openChat(newPhone, jonas);
    await sendText(newPhone, 'I have a new phone');
    await newPhone.findByText(/^Sent /);
    const [stored] = await readStoredMessages(lena, jonas);
    expect(stored.get('wrappedKeys').join()).not.toContain(lostDeviceId);
  });

  test('a backup restored without its private key is a new device, which the peer is told', async () => {
    const { jonas, lenaPhone, jonasPhone } = await launchOpenChats();
    await sendText(lenaPhone, 'Before the restore');
    await jonasPhone.findByText('Before the restore');
    expect(lenaPhone.queryByText(/^The security code changed/)).toBeNull();

    jonasPhone.adapters.secureStorage.items.clear();
    await jonasPhone.restart();
    await jonasPhone.press('Messages');

    expect(await jonasPhone.findByText(UNREADABLE_TEXT)).toBeOnTheScreen();
    expect(await lenaPhone.findByText(/^The security code changed/)).toBeOnTheScreen();
    expect(await readDeviceSessions(jonas)).toHaveLength(2);
  });
});

describe('fingerprint', () => {
  async function openScanner(device) {
    await device.press(/Compare codes/);
    await device.press('Scan their code');
    await waitFor(() => expect(device.adapters.camera.previewProps).not.toBeNull());
  }

  async function scanCode(device, fingerprint) {
    await openScanner(device);
    act(() => device.adapters.camera.showCode(formatFingerprintCode(fingerprint)));
  }

  test("scanning the other member's code verifies the conversation", async () => {
    const { lenaPhone, jonasPhone } = await launchOpenChats();
    await jonasPhone.press(/Compare codes/);

    await scanCode(lenaPhone, getTexts(await jonasPhone.findAllByText(/^\d{5}$/)).join(' '));

    expect(await lenaPhone.findByText('Verified')).toBeOnTheScreen();
  });

  test('a key that an upload uses while the thread is closed gets its notice before that message', async () => {
    const [lena, jonas] = await createMutualContacts();
    const device = await launchWithMessages(jonas, lena, []);
    await openChat(device, jonas);
    await sendText(device, 'Old key');
    await device.findByText(/^Sent /);
    device.goOffline();
    await sendText(device, 'New key');
    await device.press('Back');
    const { publicKey } = deriveDemoKeyPair('tablet');
    await backend.firestore
      .doc(`profiles/${jonas.id}/devices/tablet`)
      .set({ publicKey, removedAt: null });

    device.goOnline();
    await waitFor(async () => expect(await readStoredMessages(lena, jonas)).toHaveLength(2));
    await device.press('Message Jonas Lindqvist');

    await waitFor(() =>
      expect(
        getThreadRows(device)
          .map(({ type }) => type)
          .filter((type) => type !== 'day'),
      ).toEqual(['message', 'keyChange', 'message']),
    );
  });

  test('a camera that fails to start is explained in the scanner', async () => {
    const [lena, jonas] = await createMutualContacts();
    const device = await launchMessagesTab(lena);
    await openChat(device, jonas);
    await openScanner(device);

    act(() => device.adapters.camera.previewProps.onError());

    expect(await device.findByText("The camera didn't start")).toBeOnTheScreen();
  });

  test('scanning a different code shows a warning', async () => {
    const [lena, jonas] = await createMutualContacts();
    const device = await launchMessagesTab(lena);
    await openChat(device, jonas);

    await scanCode(device, '0'.repeat(60));

    expect(await device.findByText(/^The codes don't match/)).toBeOnTheScreen();
  });
});
