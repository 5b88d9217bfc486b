/** A reminder is created when a conversation gets its first unread message, and sends one e-mail. */
import groupBy from 'lodash/groupBy.js';
import { DateTime } from 'luxon';

import { renderUnreadMail } from '../../renderers/mails/renderUnreadMail.js';
import { readRecord } from '../records.js';
import { readUser } from '../users.js';

const REMINDER_DELAY = { hours: 24 };
const MAX_REMINDERS_PER_RUN = 1_000;
const MAX_ATTEMPT_COUNT = 3;

export function getReminderReference({ firestore }, userId, conversationId) {
  return firestore.collection('unreadReminders').doc(`${userId}_${conversationId}`);
}

export function createReminder({ getCurrentTime }, userId, peerId) {
  const dueAt = DateTime.fromJSDate(getCurrentTime()).plus(REMINDER_DELAY).toJSDate();
  return { userId, peerId, dueAt, attemptCount: 0 };
}

async function sendReminderMail(dependencies, userId, peerIds) {
  const user = await readUser(dependencies, userId);
  if (!user?.isUnreadEmailEnabled) return;
  const blocks = await Promise.all(
    peerIds.map((peerId) => readRecord(dependencies, userId, 'blockedUsers', peerId)),
  );
  if (blocks.every(Boolean)) return;
  await dependencies.mailer.sendMail({ to: user.email, ...renderUnreadMail(user) });
}

function recordFailedAttempt(reminder) {
  const attemptCount = reminder.get('attemptCount') + 1;
  return attemptCount < MAX_ATTEMPT_COUNT
    ? reminder.ref.update({ attemptCount })
    : reminder.ref.delete();
}

/**
 * Sends each user with due reminders one e-mail. A failed delivery is retried by later runs.
 * @returns {Promise<{ failureCount: number }>}
 */
export async function sendDueReminders(dependencies) {
  const { docs } = await dependencies.firestore
    .collection('unreadReminders')
    .where('dueAt', '<=', dependencies.getCurrentTime())
    .limit(MAX_REMINDERS_PER_RUN)
    .get();
  const remindersByUserId = groupBy(docs, (reminder) => reminder.get('userId'));

  let failureCount = 0;
  for (const [userId, reminders] of Object.entries(remindersByUserId)) {
    const peerIds = reminders.map((reminder) => reminder.get('peerId'));
    try {
      await sendReminderMail(dependencies, userId, peerIds);
      await Promise.all(reminders.map(({ ref }) => ref.delete()));
    } catch {
      failureCount += 1;
      // A reminder is deleted when its conversation is read, which rejects the update.
      await Promise.allSettled(reminders.map(recordFailedAttempt));
    }
  }
  return { failureCount };
}
