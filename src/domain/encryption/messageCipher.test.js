import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { randomBytes } from '@noble/hashes/utils.js';
import fc from 'fast-check';

import { createLocalDevice, generateKeyPair } from './deviceKeys.js';
import { decryptMessage, encryptMessage } from './messageCipher.js';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 60 };
const CONTENT = { kind: 'text', text: 'Coffee in Dubai?' };

const secureRandom = { getRandomBytes: randomBytes };
const createDevice = () => createLocalDevice(generateKeyPair(secureRandom));

const senderPhone = createDevice();
const senderTablet = createDevice();
const recipientPhone = createDevice();
const thirdPartyPhone = createDevice();
const senderDevices = [senderPhone, senderTablet];

function createMessage(content = CONTENT, localDevice = senderPhone) {
  const header = { conversationId: 'conversation-1', id: 'message-1', senderId: 'sender' };
  const recipientDevices = [...senderDevices, recipientPhone];
  return {
    ...header,
    ...encryptMessage({ ...header, content }, { localDevice, recipientDevices, secureRandom }),
  };
}

function decryptAsRecipient(message) {
  return decryptMessage(message, { localDevice: recipientPhone, senderDevices });
}

function flipBit(base64, bitIndex) {
  const bytes = fromBase64(base64);
  bytes[(bitIndex >> 3) % bytes.length] ^= 1 << (bitIndex % 8);
  return toBase64(bytes);
}

describe('encryptMessage', () => {
  test.each([
    ['the recipient', recipientPhone],
    ['the sending device', senderPhone],
    ["the sender's second device", senderTablet],
  ])('%s decrypts the message', (_name, localDevice) => {
    expect(decryptMessage(createMessage(), { localDevice, senderDevices })).toEqual(CONTENT);
  });

  test('any Unicode text survives a round trip', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', maxLength: 600, size: 'max' }), (text) => {
        expect(decryptAsRecipient(createMessage({ text }))).toEqual({ text });
      }),
      { ...PROPERTY_OPTIONS, examples: [['unpaired surrogate \ud83d']] },
    );
  });

  test('equal content gives different ciphertext', () => {
    expect(createMessage().ciphertext).not.toBe(createMessage().ciphertext);
  });

  test('short messages have ciphertext of one length', () => {
    expect(createMessage({ text: 'No' }).ciphertext).toHaveLength(
      createMessage({ text: 'Yes, and '.repeat(20) }).ciphertext.length,
    );
  });
});

describe('decryptMessage', () => {
  test('rejects a device that the message was not encrypted for', () => {
    expect(() =>
      decryptMessage(createMessage(), { localDevice: thirdPartyPhone, senderDevices }),
    ).toThrow('wrappedKeys has no entry');
  });

  test("rejects a third party that claims the recipient's device id", () => {
    const localDevice = { ...thirdPartyPhone, id: recipientPhone.id };
    expect(() => decryptMessage(createMessage(), { localDevice, senderDevices })).toThrow(
      'invalid tag',
    );
  });

  test.each(['ciphertext', 'nonce'])('rejects any flipped bit in %s', (field) => {
    const message = createMessage();
    fc.assert(
      fc.property(fc.nat(), (bitIndex) => {
        const altered = { ...message, [field]: flipBit(message[field], bitIndex) };
        expect(() => decryptAsRecipient(altered)).toThrow('invalid tag');
      }),
      PROPERTY_OPTIONS,
    );
  });

  test.each([
    ['replayed under a new id', { id: 'message-2' }],
    ['moved to another conversation', { conversationId: 'conversation-2' }],
    ['attributed to another sender', { senderId: 'recipient' }],
    ['attributed to another device', { senderDeviceId: senderTablet.id }],
    ["given another message's keys", { wrappedKeys: createMessage().wrappedKeys }],
  ])('rejects a message %s', (_name, changes) => {
    expect(() => decryptAsRecipient({ ...createMessage(), ...changes })).toThrow('invalid tag');
  });

  test('rejects a message from a device that the sender has not published', () => {
    expect(() => decryptAsRecipient(createMessage(CONTENT, thirdPartyPhone))).toThrow(
      'is not in senderDevices',
    );
  });
});
