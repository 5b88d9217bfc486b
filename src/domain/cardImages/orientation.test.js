import times from 'lodash/times.js';

import { isUprightReading, listRotations } from './orientation.js';

test.each([
  [4, [-4, 176, 86, 266]],
  [87, [3, 93, 273, 183]],
  [-78, [-12, 78, 258, 168]],
])('the rotations for text at %i degrees are %j', (textAngle, expected) => {
  expect(listRotations(textAngle)).toEqual(expected);
});

test.each([
  [6, 4, true],
  [6, 30, false],
  [2, 0, false],
])('%i confident and %i other words are upright: %s', (confidentCount, otherCount, expected) => {
  const createWords = (count, confidence) => times(count, () => ({ text: 'Orbis', confidence }));
  const words = [...createWords(confidentCount, 90), ...createWords(otherCount, 40)];
  expect(isUprightReading(words)).toBe(expected);
});
