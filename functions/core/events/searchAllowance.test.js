import { getSearchAllowance } from './searchAllowance.js';

function getRemainingCount(timeZone, weekStart, time) {
  return getSearchAllowance({ tier: 'free', timeZone }, { weekStart, searches: 10 }, new Date(time))
    .remainingCount;
}

test.each([
  ['free', 10],
  ['professional', 50],
  ['syndicate', 200],
])('the %s tier has %i searches a week', (tier, expected) => {
  expect(
    getSearchAllowance({ tier, timeZone: 'UTC' }, null, new Date('2027-01-08')).remainingCount,
  ).toBe(expected);
});

test.each([
  ['in Auckland', 'Pacific/Auckland', '2027-01-04', '2027-01-10T11:00:00Z'],
  ['in Los Angeles', 'America/Los_Angeles', '2027-01-04', '2027-01-11T08:00:00Z'],
  ['after clocks go forward', 'America/Los_Angeles', '2027-03-08', '2027-03-15T07:00:00Z'],
  ['after clocks go back', 'Pacific/Auckland', '2027-03-29', '2027-04-04T12:00:00Z'],
])('the week starts on Monday 00:00 %s', (_, timeZone, weekStart, midnight) => {
  expect(getRemainingCount(timeZone, weekStart, Date.parse(midnight) - 1)).toBe(0);
  expect(getRemainingCount(timeZone, weekStart, midnight)).toBe(10);
});

test('moving to a zone where it is still Sunday does not move the week back', () => {
  const user = { tier: 'free', timeZone: 'America/Los_Angeles' };
  const usage = { weekStart: '2027-01-11', searches: 4 };
  expect(getSearchAllowance(user, usage, new Date('2027-01-10T20:00:00Z'))).toEqual({
    ...usage,
    remainingCount: 6,
  });
});
