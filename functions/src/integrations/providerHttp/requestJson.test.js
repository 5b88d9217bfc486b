import { parseRetryAfter } from './requestJson.js';

test.each([
  ['7', 7_000],
  ['Tue, 16 Feb 2027 09:00:30 GMT', 30_000],
  ['Tue, 16 Feb 2027 08:00:00 GMT', 0],
  ['soon', 0],
  [null, 0],
])('parses Retry-After %p as %d ms', (headerValue, expectedMs) => {
  expect(parseRetryAfter(headerValue, Date.parse('2027-02-16T09:00:00Z'))).toBe(expectedMs);
});
