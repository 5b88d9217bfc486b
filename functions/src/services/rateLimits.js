/**
 * Fixed-window limits, which refuse with the reason `rateLimited`. A limit is
 * `{ name, maxCount, windowSeconds }`, and a subject is a user id, e-mail or IP address.
 */
import { hash } from 'node:crypto';

import { ServiceError } from './ServiceError.js';

function getWindowEnd({ windowSeconds }, startTime) {
  return new Date(startTime.getTime() + windowSeconds * 1000);
}

function assertWithinLimit({ name, maxCount, windowSeconds }, count, windowEnd) {
  if (count <= maxCount) return;
  throw new ServiceError(
    'resource-exhausted',
    'rateLimited',
    `Rate limit ${name} allows ${maxCount} in ${windowSeconds} s`,
    { retryAt: windowEnd.toISOString() },
  );
}

/** Counts `cost` uses exactly, across all instances. Only the hash of `subject` is stored. */
export function consumeRateLimit({ firestore, getCurrentTime }, limit, subject, cost = 1) {
  const documentId = hash('sha256', `${limit.name}:${subject}`);
  const reference = firestore.collection('rateLimits').doc(documentId);
  const currentTime = getCurrentTime();

  return firestore.runTransaction(async (transaction) => {
    const stored = (await transaction.get(reference)).data();
    const isWindowOpen = stored?.expiresAt.toDate() > currentTime;
    const count = (isWindowOpen ? stored.count : 0) + cost;
    const expiresAt = isWindowOpen ? stored.expiresAt.toDate() : getWindowEnd(limit, currentTime);
    assertWithinLimit(limit, count, expiresAt);
    transaction.set(reference, { count, expiresAt });
  });
}

/**
 * Returns `countRequest(subject)`, which counts in this instance's memory. It costs no Firestore
 * operation, so it can run before every request.
 */
export function createRequestCounter({ getCurrentTime }, limit) {
  const countsBySubject = new Map();
  let windowEnd = new Date(0);

  return (subject) => {
    if (getCurrentTime() >= windowEnd) {
      countsBySubject.clear();
      windowEnd = getWindowEnd(limit, getCurrentTime());
    }
    const count = (countsBySubject.get(subject) ?? 0) + 1;
    assertWithinLimit(limit, count, windowEnd);
    countsBySubject.set(subject, count);
  };
}
