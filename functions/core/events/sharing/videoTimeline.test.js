import sumBy from 'lodash/sumBy.js';
import times from 'lodash/times.js';

import { FRAME_RATE, listVideoFrames } from './videoTimeline.js';

const events = times(14, (index) => ({
  id: index,
  lat: 50,
  lng: index * 10,
  peopleCount: index === 0 ? 50 : index,
}));

test('the video captions the twelve events with the most people, in date order', () => {
  const captionedIds = new Set(listVideoFrames(events).flatMap((frame) => frame.event?.id ?? []));
  expect([...captionedIds]).toEqual([0, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13]);
});

test('the longest video lasts under 30 seconds', () => {
  expect(sumBy(listVideoFrames(events), 'repeatCount') / FRAME_RATE).toBeLessThan(30);
});
