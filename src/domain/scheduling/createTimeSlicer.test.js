import { createTimeSlicer } from './createTimeSlicer.js';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  [1, 0],
  [20, 1],
])('after %i ms of work it waits for %i timers', (elapsedMs, expectedTimerCount) => {
  const yieldControl = createTimeSlicer(new AbortController().signal);
  jest.advanceTimersByTime(elapsedMs);

  yieldControl();

  expect(jest.getTimerCount()).toBe(expectedTimerCount);
});

test('rejects once the signal is aborted', async () => {
  await expect(createTimeSlicer(AbortSignal.abort())()).rejects.toThrow('aborted');
});
