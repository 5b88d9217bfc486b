import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { getConversationId } from '@metwell/core/messages/identifiers';
import { serverTimestamp } from 'firebase/firestore';
import times from 'lodash/times.js';

import { seedDevice } from '../../dev/demo/seedConversation.js';
import { createConversation } from '../../functions/src/services/messages/conversations.js';
import { publishDevice, revokeDevice } from '../../functions/src/services/messages/devices.js';
import { MESSAGE_PAGE_SIZE, subscribeToLatestPage } from '../../src/services/messageService.js';
import { seedBlock } from '../support/members.js';
import { AUTH_TIME, setUpRulesProject } from '../support/rules.js';

const { backend, connectAs } = setUpRulesProject();
const { dependencies } = backend;

let lena;
let jonas;
let thirdParty;
let lenaDevice;
let conversationId;

beforeAll(async () => {
  thirdParty = await backend.createUser();
});

beforeEach(async () => {
  [lena, jonas] = await Promise.all([backend.createUser(), backend.createUser()]);
  lenaDevice = await seedDevice(dependencies, lena);
  await createConversation(dependencies, lena, jonas.id);
  conversationId = getConversationId(lena.id, jonas.id);
});

const getMessages = (firestore) => firestore.collection(`conversations/${conversationId}/messages`);
const getSummaryPath = (user) => `users/${user.id}/conversationSummaries/${conversationId}`;

function writeMessage(user, fields) {
  return getMessages(connectAs(user))
    .doc('message-1')
    .set({
      senderId: user.id,
      senderDeviceId: lenaDevice.id,
      ciphertext: 'AAAA',
      nonce: 'A'.repeat(32),
      wrappedKeys: [`${lenaDevice.id}:AAAA`],
      sentAt: serverTimestamp(),
      ...fields,
    });
}

describe('reading', () => {
  test('the recipient reads a message that the sender wrote', async () => {
    await assertSucceeds(writeMessage(lena));

    expect((await getMessages(connectAs(jonas)).get()).size).toBe(1);
  });

  test('a third party reads neither messages, conversation nor summary', async () => {
    const firestore = connectAs(thirdParty);

    await assertFails(getMessages(firestore).get());
    await assertFails(firestore.doc(`conversations/${conversationId}`).get());
    await assertFails(firestore.doc(getSummaryPath(lena)).get());
  });

  test("a removed device's session reads nothing", async () => {
    await publishDevice(dependencies, lena.id, {
      publicKey: lenaDevice.publicKey,
      authTime: AUTH_TIME,
    });
    await revokeDevice(dependencies, lena.id, lenaDevice.id);

    await assertFails(getMessages(connectAs(lena)).get());
  });

  test.each(['memberIdentifiers', 'memberUpdates', 'memberReports', 'unreadReminders'])(
    'no client reads %s',
    (collection) => assertFails(connectAs(lena).doc(`${collection}/${lena.id}`).get()),
  );

  test('a thread of 5,000 messages opens by reading one page', async () => {
    const batch = backend.firestore.batch();
    times(5_000, (index) =>
      batch.set(getMessages(backend.firestore).doc(`message-${index}`), {
        sentAt: new Date(index),
      }),
    );
    await batch.commit();

    let unsubscribe;
    const page = await new Promise((onData, onError) => {
      const firebase = { liveFirestore: connectAs(jonas) };
      unsubscribe = subscribeToLatestPage(firebase, conversationId, { onData, onError });
    });
    unsubscribe();

    expect(page).toMatchObject({ hasEarlier: true, messages: { length: MESSAGE_PAGE_SIZE } });
    expect(page.messages[0].id).toBe('message-4999');
  });
});

describe('sending', () => {
  test('a forged sender is refused', () => assertFails(writeMessage(jonas, { senderId: lena.id })));

  test("another member's device is refused", () => assertFails(writeMessage(jonas)));

  test('a third party is refused', async () => {
    const device = await seedDevice(dependencies, thirdParty);

    await assertFails(writeMessage(thirdParty, { senderDeviceId: device.id }));
  });

  test('a removed key is refused in a valid session', async () => {
    await revokeDevice(dependencies, lena.id, lenaDevice.id);

    await assertFails(writeMessage(lena));
  });

  test.each([
    ['a readable field', { text: 'Hello' }],
    ['a client time', { sentAt: new Date(0) }],
    ['oversized ciphertext', { ciphertext: 'A'.repeat(100_001) }],
    ['a key that is not text', { wrappedKeys: [1] }],
    ['oversized keys', { wrappedKeys: ['A'.repeat(2_001)] }],
  ])('a message with %s is refused', (_name, fields) => assertFails(writeMessage(lena, fields)));

  test('a stored message can be neither replaced nor deleted', async () => {
    await writeMessage(lena);

    await assertFails(writeMessage(lena, { ciphertext: 'BBBB' }));
    await assertFails(getMessages(connectAs(lena)).doc('message-1').delete());
  });

  test('a blocked sender is refused', async () => {
    await seedBlock(backend, jonas, lena);

    await assertFails(writeMessage(lena));
  });

  test('a request stops at 20 messages until it is accepted', async () => {
    const summary = backend.firestore.doc(getSummaryPath(jonas));
    await summary.update({ unreadCount: 20 });
    await assertFails(writeMessage(lena));

    await summary.update({ isAccepted: true });
    await assertSucceeds(writeMessage(lena));
  });
});

describe('server-only documents', () => {
  test('nobody makes themselves a member of a conversation', async () => {
    const firestore = connectAs(thirdParty);
    const memberIds = [thirdParty.id, jonas.id];

    await assertFails(firestore.doc(`conversations/${conversationId}`).update({ memberIds }));
    await assertFails(firestore.doc('conversations/self-made').set({ memberIds }));
  });

  test('a sender cannot accept their own request', () =>
    assertFails(connectAs(lena).doc(getSummaryPath(jonas)).update({ isAccepted: true })));

  test("nobody adds a key to another member's devices", () =>
    assertFails(
      connectAs(thirdParty)
        .doc(`profiles/${jonas.id}/devices/added`)
        .set({ publicKey: 'AAAA', removedAt: null }),
    ));
});
