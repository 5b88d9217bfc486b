import takeWhile from 'lodash/takeWhile.js';

// Android cannot read back an AsyncStorage value over 2 MB.
const MAX_CIPHERTEXT_LENGTH = 1_000_000;

/** Returns the newest messages of `page` that fit one stored value. */
export function truncatePage(page) {
  let totalLength = 0;
  const messages = takeWhile(page.messages, ({ ciphertext }) => {
    totalLength += ciphertext.length;
    return totalLength <= MAX_CIPHERTEXT_LENGTH;
  });
  return { messages, hasEarlier: page.hasEarlier || messages.length < page.messages.length };
}
