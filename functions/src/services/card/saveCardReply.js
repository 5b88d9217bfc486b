import { hash } from 'node:crypto';

import { consumeRateLimit } from '../rateLimits.js';
import { writeRecords } from '../records.js';

// A speaker's whole audience can reply from one IP address.
export const CLIENT_LIMIT = { name: 'cardRepliesPerClient', maxCount: 200, windowSeconds: 3_600 };
const OWNER_LIMIT = { name: 'cardRepliesPerOwner', maxCount: 500, windowSeconds: 86_400 };

/** Stores a visitor's validated `reply` for the card's owner. A resubmitted form is stored once. */
export async function saveCardReply(dependencies, { ownerId, reply, clientAddress }) {
  await consumeRateLimit(dependencies, CLIENT_LIMIT, `${ownerId}:${clientAddress}`);
  await consumeRateLimit(dependencies, OWNER_LIMIT, ownerId);
  const id = hash('sha256', JSON.stringify(reply));
  const fields = { ...reply, createdAt: dependencies.getCurrentTime().toISOString() };
  await writeRecords(dependencies, ownerId, [{ collection: 'cardReplies', id, fields }]);
}
