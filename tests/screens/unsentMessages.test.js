import { waitFor } from '@testing-library/react-native';

import { createMutualContacts, launchWithMessages, openChat, sendText } from '../support/chat';

describe('unsent text', () => {
  const readStorage = (device) => [...device.adapters.storage.entries.values()].join();

  async function reopenChat(device, peer) {
    await device.restart();
    await device.press('Messages');
    await openChat(device, peer);
  }

  async function writeTextsOffline() {
    const [lena, jonas] = await createMutualContacts();
    const device = await launchWithMessages(jonas, lena, []);
    await openChat(device, jonas);
    device.goOffline();
    await sendText(device, 'Queued offer');
    await device.fill('Write a message', 'Drafted offer');
    const draftKey = `metwell/${lena.id}/local/messageDrafts/${jonas.id}`;
    await waitFor(() => expect(device.adapters.storage.entries.has(draftKey)).toBe(true));
    return { lena, jonas, device };
  }

  test('is stored as ciphertext and is readable after a restart', async () => {
    const { jonas, device } = await writeTextsOffline();
    expect(readStorage(device)).not.toMatch(/(Queued|Drafted) offer/);

    await reopenChat(device, jonas);

    expect(await device.findByText('Queued offer')).toBeOnTheScreen();
    expect(device.getByDisplayValue('Drafted offer')).toBeOnTheScreen();
  });

  test('that release 1.0.0 stored as plaintext is kept and encrypted', async () => {
    const { lena, jonas, device } = await writeTextsOffline();
    const message = {
      id: 'released',
      position: 2,
      peerId: jonas.id,
      peerName: jonas.name,
      senderId: lena.id,
      sentAt: lena.createdAt,
      state: 'sending',
      content: { kind: 'text', text: 'Earlier offer' },
    };
    const storageKey = `metwell/${lena.id}/local/outgoingMessages/${message.id}`;
    await device.adapters.storage.setItem(storageKey, JSON.stringify(message));

    await reopenChat(device, jonas);

    expect(await device.findByText('Earlier offer')).toBeOnTheScreen();
    expect(readStorage(device)).not.toContain('Earlier offer');
  });

  test('is omitted from a backup that is restored without the secrets', async () => {
    const { jonas, device } = await writeTextsOffline();
    device.adapters.secureStorage.items.clear();

    await reopenChat(device, jonas);

    expect(await device.findByText('Say hello')).toBeOnTheScreen();
  });
});
