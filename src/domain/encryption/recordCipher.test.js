import { randomBytes } from '@noble/hashes/utils.js';

import { decryptRecord, encryptRecord, generateRecordSecret } from './recordCipher.js';

const RECORD = { id: 'jonas', text: '来週 🙂' };
const KEYS = {
  secret: '5hXr11Si4miF8APpisXA0m/M3SQ91yIkwf8hnTD510E=',
  recordKey: 'messageDrafts/jonas',
};
const STORED_VALUE = {
  ciphertext: 'q/q9Ogrm9Z/ru9DF6dWq3L56czo76f4M3SwQc7nzg7V/f6JmdQSck5VLvp77iLaoqdfc',
  nonce: '/gjBC/gikOBulw0eqvoD2i17yHHQdOsp',
};

const secureRandom = { getRandomBytes: randomBytes };
const createEncryptedValue = () => encryptRecord(RECORD, { ...KEYS, secureRandom });

test('a value in the stored format decrypts', () => {
  expect(decryptRecord(STORED_VALUE, KEYS)).toEqual(RECORD);
});

test('an encrypted record decrypts unchanged', () => {
  expect(decryptRecord(createEncryptedValue(), KEYS)).toEqual(RECORD);
});

test('each encryption has its own nonce', () => {
  expect(createEncryptedValue().nonce).not.toBe(createEncryptedValue().nonce);
});

test.each([
  ['secret', generateRecordSecret(secureRandom)],
  ['recordKey', 'messageDrafts/marta'],
])('another %s does not decrypt', (name, value) => {
  expect(() => decryptRecord(STORED_VALUE, { ...KEYS, [name]: value })).toThrow('invalid tag');
});
