import { getPeriodRange, listGlobeEvents, normalizeCustomEvent } from './globeEvents.js';

const TODAY = '2027-03-01';

function createEntry(date, status = 'attended', fields = {}) {
  return {
    event: {
      id: date,
      startDate: date,
      endDate: date,
      lat: 50,
      lng: 8,
      timeZone: 'UTC',
      ...fields,
    },
    status,
  };
}

const listEvents = (entries, period = 'year') =>
  listGlobeEvents(entries, getPeriodRange(period, TODAY), new Date(TODAY));

test.each([
  ['week', ['2027-02-25']],
  ['month', ['2027-02-25', '2027-03-20']],
  ['year', ['2026-09-01', '2027-02-25', '2027-03-20']],
])('the %s covers %j', (period, expected) => {
  const entries = ['2027-03-20', '2025-01-01', '2026-09-01', '2027-02-25'].map((date) =>
    createEntry(date),
  );
  expect(listEvents(entries, period).map((event) => event.id)).toEqual(expected);
});

test('an event without a city is not on the globe', () => {
  expect(listEvents([createEntry('2027-02-25', 'attended', { lat: null, lng: null })])).toEqual([]);
});

test.each([
  ['an attended catalogue event', createEntry('2027-02-25'), true],
  ['a plan that was never attended', createEntry('2027-02-25', 'planned'), false],
  ['an upcoming event that is marked attended', createEntry('2027-03-05'), false],
  ['a custom event', createEntry('2027-02-25', 'attended', { isCustom: true }), false],
])('isPublicByDefault of %s', (_, entry, expected) => {
  expect(listEvents([entry])[0].isPublicByDefault).toBe(expected);
});

test('a custom event with only a start date lasts one day', () => {
  expect(normalizeCustomEvent({ startDate: '2027-02-25', endDate: null }).endDate).toBe(
    '2027-02-25',
  );
});
