import times from 'lodash/times.js';

import { truncatePage } from './truncatePage.js';

function createPage(ciphertextLength) {
  const ciphertext = 'A'.repeat(ciphertextLength);
  return { messages: times(30, (id) => ({ id, ciphertext })), hasEarlier: false };
}

test('a page of short messages is kept whole', () => {
  expect(truncatePage(createPage(400))).toEqual(createPage(400));
});

test('a page of the largest messages keeps the newest megabyte, and has earlier messages', () => {
  const { messages, hasEarlier } = truncatePage(createPage(100_000));

  expect(messages.map(({ id }) => id)).toEqual(times(10));
  expect(hasEarlier).toBe(true);
});
