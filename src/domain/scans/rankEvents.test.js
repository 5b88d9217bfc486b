import { findDefaultEvent, rankEvents } from './rankEvents.js';

const DATES = { startDate: '2027-02-16', endDate: '2027-02-18' };
const ESSEN = { ...DATES, id: 'essen', country: 'DE', lat: 51.43, lng: 6.99 };
const LISBON = { ...DATES, id: 'lisbon', country: 'PT', lat: 38.77, lng: -9.09 };

function findDefaultId(context) {
  const defaults = { today: '2027-02-17', position: null, region: 'DE', attendanceById: {} };
  return findDefaultEvent([ESSEN, LISBON], { ...defaults, ...context })?.id;
}

test("without a position, the current event in the profile's region is the default", () => {
  expect(findDefaultId({})).toBe('essen');
});

test('with a position, the nearest current event is the default', () => {
  expect(findDefaultId({ position: { lat: 38.7, lng: -9.1 } })).toBe('lisbon');
});

test('a scheduled event outranks the region', () => {
  expect(findDefaultId({ attendanceById: { lisbon: { status: 'planned' } } })).toBe('lisbon');
});

test('far from every event there is no default', () => {
  expect(findDefaultId({ position: { lat: 35.7, lng: 139.7 } })).toBeUndefined();
});

test.each([
  ['2027-02-14', undefined],
  ['2027-02-15', 'essen'],
  ['2027-02-19', 'essen'],
  ['2027-02-20', undefined],
])('on %s the default is %s', (today, expectedId) => {
  expect(findDefaultId({ today })).toBe(expectedId);
});

test("the user's own event is listed before catalogue events that are not running", () => {
  const dinner = { id: 'dinner', isCustom: true, startDate: null, lat: null };
  const context = { today: '2027-02-10', position: null, region: 'DE', attendanceById: {} };
  expect(rankEvents([ESSEN, dinner], context)).toEqual([dinner, ESSEN]);
});

test("last week's event in the profile's region is listed before one abroad", () => {
  const context = { today: '2027-02-25', position: null, region: 'DE', attendanceById: {} };
  expect(rankEvents([LISBON, ESSEN], context)).toEqual([ESSEN, LISBON]);
});
