import fc from 'fast-check';
import range from 'lodash/range.js';

import { mergeLatestPage } from './mergeLatestPage.js';

const PAGE_SIZE = 3;

function getLatestPage(messageCount) {
  const ids = range(messageCount, Math.max(messageCount - PAGE_SIZE, 0));
  return { messages: ids.map((id) => ({ id })), hasEarlier: ids.length === PAGE_SIZE };
}

const getIds = ({ messages }) => messages.map(({ id }) => id);

test('earlier messages stay when the page advances', () => {
  expect(getIds(mergeLatestPage(getLatestPage(5), getLatestPage(6)))).toEqual([6, 5, 4, 3]);
});

test('an unconfirmed message stays until a page contains it', () => {
  const thread = { messages: [{ id: 2, isUnconfirmed: true }], hasEarlier: false };

  expect(getIds(mergeLatestPage(thread, getLatestPage(1)))).toEqual([2, 1]);
  expect(mergeLatestPage(thread, getLatestPage(2))).toEqual(getLatestPage(2));
});

test('after any bursts the thread has no gap and every earlier message is reachable', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(PAGE_SIZE * 2)), (burstSizes) => {
      let thread = getLatestPage(0);
      let messageCount = 0;
      for (const burstSize of burstSizes) {
        messageCount += burstSize;
        thread = mergeLatestPage(thread, getLatestPage(messageCount));

        expect(getIds(thread)).toEqual(range(messageCount, messageCount - thread.messages.length));
        expect(thread.hasEarlier || thread.messages.length === messageCount).toBe(true);
      }
    }),
    { seed: 7 },
  );
});
