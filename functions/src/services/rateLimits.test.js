import { createRequestCounter } from './rateLimits.js';

const LIMIT = { name: 'requests', maxCount: 2, windowSeconds: 60 };

describe('a request counter at its limit', () => {
  let currentTime;
  let countRequest;

  beforeEach(() => {
    currentTime = new Date('2027-02-16T09:00:00Z');
    countRequest = createRequestCounter({ getCurrentTime: () => currentTime }, LIMIT);
    countRequest('lena');
    countRequest('lena');
  });

  test('refuses that subject', () => {
    expect(() => countRequest('lena')).toThrow('Rate limit requests allows 2 in 60 s');
  });

  test('accepts another subject', () => {
    expect(() => countRequest('jonas')).not.toThrow();
  });

  test('accepts that subject in the next window', () => {
    currentTime = new Date('2027-02-16T09:01:00Z');

    expect(() => countRequest('lena')).not.toThrow();
  });
});
