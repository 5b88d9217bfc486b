import { decryptTokens, encryptTokens } from './tokenEncryption.js';

const TOKENS = { refreshToken: 'refresh-1' };

function createDependencies(keyByteLength = 32) {
  const tokenEncryptionKey = Buffer.alloc(keyByteLength, 7).toString('base64');
  return { getConfig: () => ({ oauth: { tokenEncryptionKey } }) };
}

test('the owner’s tokens decrypt to the same value', () => {
  const encryptedTokens = encryptTokens(createDependencies(), 'lena', TOKENS);

  expect(decryptTokens(createDependencies(), 'lena', encryptedTokens)).toEqual(TOKENS);
});

test('tokens do not decrypt for another owner', () => {
  const encryptedTokens = encryptTokens(createDependencies(), 'lena', TOKENS);

  expect(() => decryptTokens(createDependencies(), 'jonas', encryptedTokens)).toThrow(
    /authenticate/,
  );
});

test('a key that is not 32 bytes is refused by the name of its setting', () => {
  expect(() => encryptTokens(createDependencies(16), 'lena', TOKENS)).toThrow(
    'oauth.tokenEncryptionKey',
  );
});
