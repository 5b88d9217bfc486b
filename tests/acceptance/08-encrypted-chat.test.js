import {
  createMutualContacts,
  launchMessagesTab,
  openChat,
  readStoredMessages,
  sendText,
} from '../support/chat';
import { backend } from '../support/launchApp';

const TEXT = 'The pilot budget is 40,000 euros.';

test('the recipient reads a message whose stored record holds only ciphertext', async () => {
  const [lena, jonas] = await createMutualContacts();
  const sender = await launchMessagesTab(lena);
  const recipient = await launchMessagesTab(jonas);

  await openChat(sender, jonas);
  await sendText(sender, TEXT);
  await recipient.press(/1 unread message/);

  expect(await recipient.findByText(TEXT)).toBeOnTheScreen();
  expect(recipient.getByText('End-to-end encrypted · Compare codes')).toBeOnTheScreen();

  const [stored] = await readStoredMessages(lena, jonas);
  expect(Object.keys(stored.data()).sort()).toEqual([
    'ciphertext',
    'nonce',
    'senderDeviceId',
    'senderId',
    'sentAt',
    'wrappedKeys',
  ]);
  expect(Buffer.from(stored.get('ciphertext'), 'base64').includes('budget')).toBe(false);
  const summaries = await backend.readRecords(jonas, 'conversationSummaries');
  expect(JSON.stringify([stored.data(), summaries])).not.toContain('budget');
});
