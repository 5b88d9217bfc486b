import { createHash } from 'node:crypto';

import { ServiceError } from './ServiceError.js';

/**
 * Counts `cost` uses in a fixed window, and refuses with the reason `rateLimited` past the limit.
 * @param {{ name: string, maxCount: number, windowSeconds: number }} limit
 * @param {string} subject What is limited: a user id, e-mail or IP address. Only its hash is stored.
 */
export function consumeRateLimit({ firestore, getCurrentTime }, limit, subject, cost = 1) {
  const documentId = createHash('sha256').update(`${limit.name}:${subject}`).digest('hex');
  const reference = firestore.collection('rateLimits').doc(documentId);
  const currentTime = getCurrentTime();

  return firestore.runTransaction(async (transaction) => {
    const stored = (await transaction.get(reference)).data();
    const isWindowOpen = stored?.expiresAt.toDate() > currentTime;
    const count = (isWindowOpen ? stored.count : 0) + cost;
    const expiresAt = isWindowOpen
      ? stored.expiresAt.toDate()
      : new Date(currentTime.getTime() + limit.windowSeconds * 1000);

    if (count > limit.maxCount) {
      throw new ServiceError(
        'resource-exhausted',
        'rateLimited',
        `Rate limit ${limit.name} allows ${limit.maxCount} in ${limit.windowSeconds} s`,
        { retryAt: expiresAt.toISOString() },
      );
    }
    transaction.set(reference, { count, expiresAt });
  });
}
