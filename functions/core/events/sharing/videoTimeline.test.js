import range from 'lodash/range.js';
import sumBy from 'lodash/sumBy.js';
import times from 'lodash/times.js';

import { FRAME_RATE, listVideoFrames } from './videoTimeline.js';

function listFrames(eventCount) {
  const createEvent = (index) => ({ id: index, lat: 50, lng: index, peopleCount: index || 99 });
  return listVideoFrames(times(eventCount, createEvent));
}

const listCaptionedIds = (frames) => [...new Set(frames.flatMap(({ event }) => event?.id ?? []))];

test('the video captions each of 52 events, in date order', () => {
  expect(listCaptionedIds(listFrames(52))).toEqual(range(52));
});

test('of more events, it omits those with the fewest people', () => {
  expect(listCaptionedIds(listFrames(54))).toEqual([0, ...range(3, 54)]);
});

test.each([
  [12, 30],
  [500, 90],
])('the video of %i events lasts under %i seconds', (eventCount, maxSeconds) => {
  expect(sumBy(listFrames(eventCount), 'repeatCount') / FRAME_RATE).toBeLessThan(maxSeconds);
});
