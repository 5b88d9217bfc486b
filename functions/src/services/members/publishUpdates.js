/** Writes `memberUpdates`. Who may see an update is decided when it is read. */
import pick from 'lodash/pick.js';
import { DateTime } from 'luxon';

import { readEvents } from '../events/catalogue.js';
import { consumeRateLimit } from '../rateLimits.js';
import { readRecord } from '../records.js';

const UPDATE_LIFETIME = { days: 180 };
const POST_LIMIT = { name: 'updatePosts', maxCount: 20, windowSeconds: 86_400 };
const EVENT_FIELDS = ['id', 'name', 'startDate', 'endDate', 'city', 'country'];

function getUpdateReference({ firestore }, userId, key) {
  return firestore.collection('memberUpdates').doc(`${userId}_${key}`);
}

async function writeUpdate(dependencies, userId, key, fields) {
  const currentTime = dependencies.getCurrentTime();
  await getUpdateReference(dependencies, userId, key).set({
    ...fields,
    userId,
    createdAt: currentTime.toISOString(),
    expiresAt: DateTime.fromJSDate(currentTime).plus(UPDATE_LIFETIME).toJSDate(),
  });
}

async function deleteUpdate(dependencies, userId, key) {
  await getUpdateReference(dependencies, userId, key).delete();
}

export function withdrawRoleUpdate(dependencies, userId) {
  return deleteUpdate(dependencies, userId, 'role');
}

/** A member has one role update, so a corrected typo replaces the first version. */
export function publishRoleUpdate(dependencies, { id, title, company }) {
  if (!title && !company) return withdrawRoleUpdate(dependencies, id);
  return writeUpdate(dependencies, id, 'role', { kind: 'role', title, company });
}

/** Publishes or withdraws the plan to attend a catalogue event. Custom events stay private. */
export async function publishAttendanceUpdate(dependencies, { userId, eventId }) {
  const key = `attendance_${eventId}`;
  const attendance = await readRecord(dependencies, userId, 'attendance', eventId);
  const isPlanned = attendance?.status === 'planned';
  const [event] = isPlanned ? await readEvents(dependencies.firestore, [eventId]) : [];
  if (!event) return deleteUpdate(dependencies, userId, key);
  // Marking a contact as going also writes the attendance record.
  if ((await getUpdateReference(dependencies, userId, key).get()).exists) return;
  return writeUpdate(dependencies, userId, key, {
    kind: 'attendance',
    event: pick(event, EVENT_FIELDS),
  });
}

/** The client chooses `postId`, so that a retry after a timeout does not post twice. */
export async function publishPost(dependencies, userId, { postId, text }) {
  await consumeRateLimit(dependencies, POST_LIMIT, userId);
  await writeUpdate(dependencies, userId, `post_${postId}`, { kind: 'post', postId, text });
}

export function deletePost(dependencies, userId, postId) {
  return deleteUpdate(dependencies, userId, `post_${postId}`);
}
