import { getConversationId } from '@metwell/core/messages/identifiers';

import { createConversation } from '../../functions/src/services/messages/conversations.js';
import { refreshSummary } from '../../functions/src/services/messages/conversationSummaries.js';
import {
  getDeviceCollection,
  publishDevice,
} from '../../functions/src/services/messages/devices.js';
import { createLocalDevice, getKeyPairStorageKey } from '../../src/domain/encryption/deviceKeys.js';
import { encryptMessage } from '../../src/domain/encryption/messageCipher.js';
import { deriveDemoKeyPair } from './demoKeyPairs.js';

const secureRandom = { getRandomBytes: (length) => crypto.getRandomValues(new Uint8Array(length)) };

/** Publishes the key pair that `deriveDemoKeyPair` gives for the user, and returns its device. */
export async function seedDevice(dependencies, user) {
  const keyPair = deriveDemoKeyPair(getKeyPairStorageKey(user.id));
  const { publicKey } = keyPair;
  const device = createLocalDevice(keyPair);
  if (!(await getDeviceCollection(dependencies, user.id).doc(device.id).get()).exists) {
    await publishDevice(dependencies, user.id, {
      publicKey,
      platform: 'ios',
      model: 'iPhone',
      authTime: 0,
    });
  }
  return device;
}

/**
 * Stores an encrypted conversation that `starter` began. A message is `{ sender, minutesAgo }` with a
 * `text` or another `content`. All are read, apart from a trailing run marked `isUnread`.
 */
export async function seedConversation(dependencies, { starter, recipient, messages }) {
  const devicesByUserId = {
    [starter.id]: await seedDevice(dependencies, starter),
    [recipient.id]: await seedDevice(dependencies, recipient),
  };
  await createConversation(dependencies, starter, recipient.id);
  const conversationId = getConversationId(starter.id, recipient.id);
  const currentTime = dependencies.getCurrentTime();
  const getSentAt = ({ minutesAgo }) => new Date(currentTime - minutesAgo * 60_000);

  const batch = dependencies.firestore.batch();
  messages.forEach((message, index) => {
    const { sender, text, content = { kind: 'text', text } } = message;
    const id = `seeded-${index}`;
    const encryptedMessage = encryptMessage(
      { conversationId, id, senderId: sender.id, content },
      {
        localDevice: devicesByUserId[sender.id],
        recipientDevices: Object.values(devicesByUserId),
        secureRandom,
      },
    );
    const reference = dependencies.firestore.doc(`conversations/${conversationId}/messages/${id}`);
    batch.set(reference, { ...encryptedMessage, sentAt: getSentAt(message) });
  });
  await batch.commit();

  const lastReadMessage = messages.findLast(({ isUnread }) => !isUnread);
  const readUntil = lastReadMessage && getSentAt(lastReadMessage).toISOString();
  await refreshSummary(dependencies, { user: starter, peer: recipient, readUntil });
  await refreshSummary(dependencies, { user: recipient, peer: starter, readUntil });
  return conversationId;
}
