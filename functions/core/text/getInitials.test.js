import { getInitials } from './getInitials.js';

test.each([
  ['bram de wit', 'BW'],
  ['Cher', 'C'],
  ['ليلى حداد', 'ل'],
  ['123', ''],
])('the initials of %s are "%s"', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
