import { getConversationId } from '@metwell/core/messages/identifiers';
import times from 'lodash/times.js';

import { seedDevice } from '../../dev/demo/seedConversation.js';
import { deleteMemberData } from '../../functions/src/services/members/deleteMemberData.js';
import {
  MAX_REQUEST_MESSAGES,
  MESSAGE_LIMIT,
} from '../../functions/src/services/messages/createMessage.js';
import { sendDueReminders } from '../../functions/src/services/messages/unreadReminders.js';
import { readMail } from '../support/backend.js';
import { createTestServer, matchRefusal } from '../support/functions.js';
import { buildMemberContact, seedBlock, updateUser } from '../support/members.js';

const START_TIME = new Date('2027-02-16T09:00:00Z');

let currentTime;
let lena;
let jonas;
const server = createTestServer({ getCurrentTime: () => currentTime });

beforeEach(async () => {
  currentTime = START_TIME;
  [lena, jonas] = await Promise.all([
    server.createUser(),
    server.createUser({ name: 'Jonas Lindqvist', timeZone: 'Asia/Tokyo' }),
  ]);
  await server.callFunction('openConversation', { peerId: jonas.id }, lena);
});

afterEach(() => server.firestore.recursiveDelete(server.firestore.collection('unreadReminders')));

function advanceHours(hours) {
  currentTime = new Date(currentTime.getTime() + hours * 3_600_000);
}

/** Stores a message, runs its trigger and returns the trigger's event. */
async function storeMessage(sender, recipient) {
  currentTime = new Date(currentTime.getTime() + 1_000);
  const conversationId = getConversationId(sender.id, recipient.id);
  const reference = await server.firestore
    .collection(`conversations/${conversationId}/messages`)
    .add({ senderId: sender.id, ciphertext: 'AAAA', sentAt: currentTime });
  const event = { params: { conversationId }, data: await reference.get() };
  await server.functions.processNewMessage.run(event);
  return event;
}

function markRead(user, peer, readUntil = currentTime) {
  const input = { peerId: peer.id, readUntil: readUntil.toISOString() };
  return server.callFunction('markConversationRead', input, user);
}

const readSummary = async (user) => (await server.readRecords(user, 'conversationSummaries'))[0];
const sendUnreadEmails = () => server.functions.sendUnreadEmails.run({});

describe('sendMessage', () => {
  let lenaDevice;

  beforeEach(async () => {
    lenaDevice = await seedDevice(server.dependencies, lena);
  });

  afterEach(() => jest.restoreAllMocks());

  const getMessages = () =>
    server.firestore.collection(`conversations/${getConversationId(lena.id, jonas.id)}/messages`);
  const readMessages = async () =>
    (await getMessages().get()).docs.map((message) => message.data());
  const seedFullRequest = () =>
    Promise.all(times(MAX_REQUEST_MESSAGES, () => getMessages().add({ sentAt: currentTime })));

  function sendMessage(fields) {
    const input = {
      peerId: jonas.id,
      messageId: 'message-1',
      senderDeviceId: lenaDevice.id,
      ciphertext: 'AAAA',
      nonce: 'A'.repeat(32),
      wrappedKeys: [`${lenaDevice.id}:AAAA`],
      ...fields,
    };
    return server.callFunction('sendMessage', input, lena);
  }

  test('stores the caller as the sender, whatever the input says', async () => {
    await sendMessage({ senderId: jonas.id });

    expect(await readMessages()).toMatchObject([{ senderId: lena.id }]);
  });

  test('stores no readable field', async () => {
    await sendMessage({ text: 'Hello' });

    expect((await readMessages())[0]).not.toHaveProperty('text');
  });

  test('keeps the first message with a messageId', async () => {
    await sendMessage();
    await sendMessage({ ciphertext: 'BBBB' });

    expect(await readMessages()).toMatchObject([{ ciphertext: 'AAAA' }]);
  });

  test('acknowledges a retry of a message that was stored before a block', async () => {
    await sendMessage();
    await seedBlock(server, jonas, lena);

    await expect(sendMessage()).resolves.toBeUndefined();
  });

  test.each([
    ['oversized ciphertext', { ciphertext: 'A'.repeat(100_004) }, 'invalidInput'],
    ['an oversized key', { wrappedKeys: ['A'.repeat(101)] }, 'invalidInput'],
    ['a peerId without a conversation', { peerId: 'unknown' }, 'memberNotFound'],
  ])('refuses %s', (_name, fields, reason) =>
    expect(sendMessage(fields)).rejects.toEqual(matchRefusal(reason)),
  );

  test('refuses a removed device', async () => {
    await server.callFunction('removeDevice', { deviceId: lenaDevice.id }, lena);

    await expect(sendMessage()).rejects.toEqual(matchRefusal('refused'));
  });

  test.each([
    ['a block by the recipient', () => seedBlock(server, jonas, lena)],
    ['a block by the sender', () => seedBlock(server, lena, jonas)],
    ['20 messages in a request', seedFullRequest],
  ])('refuses a message after %s', async (_name, seedState) => {
    await seedState();

    await expect(sendMessage()).rejects.toEqual(matchRefusal('messageRefused'));
  });

  test('stores further messages once a request is accepted', async () => {
    await seedFullRequest();
    await server.callFunction('openConversation', { peerId: lena.id }, jonas);

    await sendMessage();

    expect(await readMessages()).toHaveLength(MAX_REQUEST_MESSAGES + 1);
  });

  test('refuses a sender past the hourly limit', async () => {
    jest.replaceProperty(MESSAGE_LIMIT, 'maxCount', 1);
    await sendMessage();

    await expect(sendMessage({ messageId: 'message-2' })).rejects.toEqual(
      matchRefusal('rateLimited'),
    );
  });
});

describe('requests', () => {
  test('a first message from someone who is not a contact is a request', async () => {
    await storeMessage(lena, jonas);

    expect(await readSummary(jonas)).toMatchObject({ peerId: lena.id, isAccepted: false });
  });

  test('a first message from a contact is not a request', async () => {
    await server.seedRecords(jonas, { contacts: [buildMemberContact(lena)] });

    await storeMessage(lena, jonas);

    expect(await readSummary(jonas)).toMatchObject({ isAccepted: true });
  });

  test('opening the conversation accepts the request', async () => {
    await server.callFunction('openConversation', { peerId: lena.id }, jonas);

    expect(await readSummary(jonas)).toMatchObject({ isAccepted: true });
  });

  test.each([
    ['an unknown member', () => 'unknown'],
    ['oneself', () => lena.id],
  ])('a conversation with %s is refused', async (_name, getPeerId) => {
    const result = server.callFunction('openConversation', { peerId: getPeerId() }, lena);

    await expect(result).rejects.toEqual(matchRefusal('memberNotFound'));
  });
});

describe('unread counts', () => {
  test('only received messages count', async () => {
    await storeMessage(lena, jonas);
    await storeMessage(lena, jonas);

    expect(await readSummary(jonas)).toMatchObject({ unreadCount: 2 });
    expect(await readSummary(lena)).toMatchObject({ unreadCount: 0 });
  });

  test('a redelivered event changes neither the count nor the last message', async () => {
    const firstEvent = await storeMessage(lena, jonas);
    const secondEvent = await storeMessage(lena, jonas);

    await server.functions.processNewMessage.run(firstEvent);

    expect(await readSummary(jonas)).toMatchObject({
      unreadCount: 2,
      lastMessage: { id: secondEvent.data.id },
    });
  });

  test('a message after readUntil stays unread', async () => {
    await storeMessage(lena, jonas);
    const readUntil = currentTime;
    await storeMessage(lena, jonas);

    await markRead(jonas, lena, readUntil);

    expect(await readSummary(jonas)).toMatchObject({ unreadCount: 1 });
  });

  test('a readUntil in the future does not hide later messages', async () => {
    await markRead(jonas, lena, new Date('2099-01-01T00:00:00Z'));

    await storeMessage(lena, jonas);

    expect(await readSummary(jonas)).toMatchObject({ unreadCount: 1 });
  });
});

describe('interactions', () => {
  beforeEach(() => server.seedRecords(jonas, { contacts: [buildMemberContact(lena)] }));

  test('a day of messages records one interaction on the contact', async () => {
    await storeMessage(lena, jonas);
    const at = currentTime.toISOString();
    await storeMessage(jonas, lena);

    expect(await server.readRecords(jonas, 'interactions')).toMatchObject([
      { kind: 'message', at },
    ]);
    expect(await server.readRecords(jonas, 'contacts')).toMatchObject([{ lastInteractionAt: at }]);
  });

  test("a new day starts at midnight in the user's time zone", async () => {
    await storeMessage(lena, jonas);
    advanceHours(6);
    await storeMessage(lena, jonas);

    expect(await server.readRecords(jonas, 'interactions')).toHaveLength(2);
  });
});

describe('unread e-mail', () => {
  beforeEach(() => storeMessage(lena, jonas));

  test('is not sent before a day has passed', async () => {
    advanceHours(23);
    await sendUnreadEmails();

    expect(await readMail(jonas.email)).toEqual([]);
  });

  test('names neither the sender nor the content', async () => {
    advanceHours(24);
    await sendUnreadEmails();

    const [mail] = await readMail(jonas.email);
    expect(mail.subject).toBe('You have an unread message on Metwell');
    expect(mail.text).not.toMatch(/Lena|AAAA/);
  });

  test('is sent once while the conversation stays unread', async () => {
    advanceHours(24);
    await sendUnreadEmails();
    await storeMessage(lena, jonas);
    advanceHours(48);
    await sendUnreadEmails();

    expect(await readMail(jonas.email)).toHaveLength(1);
  });

  test('is retried after a failed delivery', async () => {
    jest.spyOn(server.dependencies.mailer, 'sendMail').mockRejectedValueOnce(new Error('SMTP'));
    advanceHours(24);
    expect(await sendDueReminders(server.dependencies)).toEqual({ failureCount: 1 });

    await sendUnreadEmails();

    expect(await readMail(jonas.email)).toHaveLength(1);
  });

  test.each([
    ['has read the message', () => markRead(jonas, lena)],
    ['has blocked the sender', () => seedBlock(server, jonas, lena)],
    ['has turned it off', () => updateUser(server, jonas, { isUnreadEmailEnabled: false })],
  ])('is not sent if the recipient %s', async (_name, performAction) => {
    await performAction();
    advanceHours(24);
    await sendUnreadEmails();

    expect(await readMail(jonas.email)).toEqual([]);
  });
});

describe('reports', () => {
  const createReport = () => ({ peerId: lena.id, reason: 'spam', messageTexts: ['Buy now'] });

  test('a report is stored for the operator', async () => {
    await server.callFunction('reportMember', createReport(), jonas);

    const stored = await server.firestore.doc(`memberReports/${jonas.id}_${lena.id}`).get();
    expect(stored.data()).toMatchObject({ ...createReport(), userId: jonas.id });
  });

  test('a report without a conversation is refused', async () => {
    const result = server.callFunction('reportMember', createReport(), await server.createUser());

    await expect(result).rejects.toEqual(matchRefusal('memberNotFound'));
  });
});

test("deleteMemberData removes the conversation and the other member's references", async () => {
  await server.seedRecords(jonas, { contacts: [buildMemberContact(lena)] });
  const { data: message } = await storeMessage(lena, jonas);
  await seedBlock(server, jonas, lena);

  await deleteMemberData(server.dependencies, lena.id);

  expect((await message.ref.get()).exists).toBe(false);
  expect(await server.readRecords(jonas, 'conversationSummaries')).toEqual([]);
  expect(await server.readRecords(jonas, 'blockedUsers')).toEqual([]);
  expect(await server.readRecords(jonas, 'contacts')).toMatchObject([{ memberUserId: null }]);
});
