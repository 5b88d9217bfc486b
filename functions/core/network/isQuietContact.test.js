import { isQuietContact } from './isQuietContact.js';

const currentTime = '2027-04-01T12:00:00.000Z';
const EXACTLY_90_DAYS_AGO = '2027-01-01T12:00:00.000Z';
const OVER_90_DAYS_AGO = '2027-01-01T11:59:59.999Z';

test.each([
  ['2 interactions, the last just over 90 days ago', OVER_90_DAYS_AGO, 2, true],
  ['2 interactions, the last exactly 90 days ago', EXACTLY_90_DAYS_AGO, 2, false],
  ['1 interaction, over 90 days ago', OVER_90_DAYS_AGO, 1, false],
  ['no lastInteractionAt', null, 2, false],
])('%s', (name, lastInteractionAt, interactionCount, expected) => {
  expect(isQuietContact({ lastInteractionAt }, { interactionCount, currentTime })).toBe(expected);
});
