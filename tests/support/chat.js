/** Steps that the chat tests on the native tree share. */
import { getConversationId } from '@metwell/core/messages/identifiers';
import { waitFor } from '@testing-library/react-native';

import { deriveDemoKeyPair } from '../../dev/demo/demoKeyPairs';
import { createFakeSecureStorage } from '../../dev/fakes/createFakeSecureStorage';
import { getKeyPairStorageKey } from '../../src/domain/encryption/deviceKeys';
import { backend, launchApp } from './launchApp';
import { seedMutualContacts } from './members';
import { requireOutsideJest } from './requireOutsideJest';

const { seedConversation } = requireOutsideJest('dev/demo/seedConversation.js');

export function createTwoMembers() {
  return Promise.all([
    backend.createUser(),
    backend.createUser({ name: 'Jonas Lindqvist', title: 'Partner', company: 'Fjord Capital' }),
  ]);
}

export async function createMutualContacts() {
  const [lena, jonas] = await createTwoMembers();
  await seedMutualContacts(backend, lena, jonas);
  return [lena, jonas];
}

export async function readDeviceSessions(user) {
  const { docs } = await backend.firestore.collection(`users/${user.id}/deviceSessions`).get();
  return docs.map((snapshot) => ({ ...snapshot.data(), id: snapshot.id }));
}

/** Starts a device with a new key, and resolves on the Messages tab once that key is published. */
export async function launchMessagesTab(user) {
  const deviceCount = (await readDeviceSessions(user)).length;
  const device = await launchApp({ user });
  await device.press('Messages');
  await waitFor(async () => expect(await readDeviceSessions(user)).toHaveLength(deviceCount + 1));
  return device;
}

export async function openChat(device, peer) {
  await device.press('People You Know');
  await device.press(`Message ${peer.name}`);
}

/** Stores unread messages from `sender`, and starts the recipient's device that can decrypt them. */
export async function launchRecipient(sender, recipient, texts) {
  const messages = texts.map((text, index) => ({
    sender,
    text,
    minutesAgo: texts.length - index,
    isUnread: true,
  }));
  await seedConversation(backend.dependencies, { starter: sender, recipient, messages });
  const storageKey = getKeyPairStorageKey(recipient.id);
  const secureStorage = createFakeSecureStorage({
    [storageKey]: JSON.stringify(deriveDemoKeyPair(storageKey)),
  });
  return launchApp({ user: recipient, adapters: { secureStorage } });
}

export async function launchWithMessages(sender, recipient, texts) {
  const device = await launchRecipient(sender, recipient, texts);
  await device.press('Messages');
  return device;
}

export async function launchOpenChats() {
  const [lena, jonas] = await createMutualContacts();
  const lenaPhone = await launchMessagesTab(lena);
  const jonasPhone = await launchMessagesTab(jonas);
  await openChat(lenaPhone, jonas);
  await openChat(jonasPhone, lena);
  return { lena, jonas, lenaPhone, jonasPhone };
}

export async function sendText(device, text) {
  await device.fill('Write a message', text);
  await device.press('Send');
  await device.findByText(text);
}

export async function readStoredMessages(user, peer) {
  const path = `conversations/${getConversationId(user.id, peer.id)}/messages`;
  return (await backend.firestore.collection(path).orderBy('sentAt').get()).docs;
}
