import { findSameMeeting, getMeetingTime, joinMeetingTexts } from './meetings.js';

const getLocalTime = (day, hour) => new Date(2027, 1, day, hour).toISOString();

const MEETING = {
  kind: 'meeting',
  at: getLocalTime(17, 9),
  eventId: 'essen',
  topic: 'storage',
  nextStep: 'send prices',
};

test.each([
  ['during the event', { endDate: '2027-02-20' }, getLocalTime(20, 18)],
  ['after the event', { endDate: '2027-02-18' }, getLocalTime(18, 12)],
  ['soon after a custom event', { endDate: '2027-02-18', isCustom: true }, getLocalTime(20, 18)],
  ['long after a custom event', { endDate: '2027-02-01', isCustom: true }, getLocalTime(1, 12)],
  ['without an event', undefined, getLocalTime(20, 18)],
])('dates a card that is scanned %s', (description, event, expectedTime) => {
  expect(getMeetingTime(getLocalTime(20, 18), event)).toBe(expectedTime);
});

test.each([
  ['later that day', { at: getLocalTime(17, 20) }, MEETING],
  ['on another day', { at: getLocalTime(18, 9) }, undefined],
  ['at another event', { eventId: null }, undefined],
  ['with a topic that would not fit', { topic: 'x'.repeat(500) }, undefined],
])('compares a scan %s with the recorded meeting', (description, fields, expectedMeeting) => {
  expect(findSameMeeting([MEETING], { ...MEETING, ...fields })).toBe(expectedMeeting);
});

test('joined texts keep each distinct value once', () => {
  expect(joinMeetingTexts(MEETING, { topic: 'hiring', nextStep: 'send prices' })).toEqual({
    topic: 'storage; hiring',
    nextStep: 'send prices',
  });
});
