import { assertFails } from '@firebase/rules-unit-testing';
import { getConversationId } from '@metwell/core/messages/identifiers';
import times from 'lodash/times.js';

import { seedDevice } from '../../dev/demo/seedConversation.js';
import { createConversation } from '../../functions/src/services/messages/conversations.js';
import { publishDevice, revokeDevice } from '../../functions/src/services/messages/devices.js';
import { MESSAGE_PAGE_SIZE, subscribeToLatestPage } from '../../src/services/messageService.js';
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

function writeMessage(firestore) {
  return getMessages(firestore)
    .doc('message-1')
    .set({ senderId: lena.id, senderDeviceId: lenaDevice.id, ciphertext: 'AAAA' });
}

describe('reading', () => {
  test('the recipient reads a stored message', async () => {
    await writeMessage(backend.firestore);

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

describe('writing', () => {
  test('a forged sender is refused', () => assertFails(writeMessage(connectAs(jonas))));

  test('the sender cannot bypass sendMessage', () => assertFails(writeMessage(connectAs(lena))));

  test('a stored message can be neither changed nor deleted', async () => {
    await writeMessage(backend.firestore);
    const reference = getMessages(connectAs(lena)).doc('message-1');

    await assertFails(reference.update({ ciphertext: 'BBBB' }));
    await assertFails(reference.delete());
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
