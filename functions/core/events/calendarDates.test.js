import { getEventPhase } from './calendarDates.js';

test.each([
  ['Pacific/Auckland', '2027-02-15T10:59:00Z', 'upcoming'],
  ['Pacific/Auckland', '2027-02-15T11:00:00Z', 'current'],
  ['Pacific/Auckland', '2027-02-18T11:00:00Z', 'past'],
  ['America/Los_Angeles', '2027-02-19T07:59:00Z', 'current'],
  ['America/Los_Angeles', '2027-02-19T08:00:00Z', 'past'],
  ['Europe/Berlin', '2026-06-01T00:00:00Z', 'upcoming'],
])('an event on 16 to 18 February in %s is, at %s, %s', (timeZone, time, expected) => {
  expect(
    getEventPhase({ startDate: '2027-02-16', endDate: '2027-02-18', timeZone }, new Date(time)),
  ).toBe(expected);
});
