/**
 * `users/{uid}/mailDeliveries/{followUpId}` makes sending idempotent. A delivery is reserved before
 * the SMTP call and confirmed after it, so an unconfirmed reservation has an unknown outcome.
 */
import { getMailAllowance, MAIL_USAGE_ID } from '@metwell/core/drafts/mailAllowance';

import { getRecordCollection, runRecordTransaction } from '../records.js';
import { ServiceError } from '../ServiceError.js';
import { getUserTimeZone } from '../users.js';

// Longer than the function's timeout, so no invocation still holds an older reservation.
const RESERVATION_TIMEOUT_MS = 90_000;

function getDeliveryReference(dependencies, user, followUpId) {
  return getRecordCollection(dependencies, user.id, 'mailDeliveries').doc(followUpId);
}

export function createUnknownOutcomeError() {
  return new ServiceError('failed-precondition', 'deliveryUnknown', 'The SMTP outcome is unknown');
}

/** Counts the mail against the daily limit. Returns its `sentAt` if it is already sent, else null. */
export function reserveDelivery(dependencies, user, followUpId) {
  const reference = getDeliveryReference(dependencies, user, followUpId);
  const currentTime = dependencies.getCurrentTime();

  return runRecordTransaction(dependencies, user.id, async (records, transaction) => {
    const delivery = (await transaction.get(reference)).data();
    if (delivery?.sentAt) return delivery.sentAt;
    if (delivery && currentTime - new Date(delivery.reservedAt) < RESERVATION_TIMEOUT_MS) {
      throw new ServiceError('aborted', 'deliveryInProgress', 'followUpId is being sent');
    }
    if (delivery) throw createUnknownOutcomeError();

    const { day, mailCount, limit, remainingCount } = getMailAllowance(
      { ...user, timeZone: getUserTimeZone(user) },
      await records.get('usage', MAIL_USAGE_ID),
      currentTime,
    );
    if (remainingCount === 0) {
      const message = `The tier allows ${limit} mails a day`;
      throw new ServiceError('resource-exhausted', 'mailLimitReached', message, { limit });
    }
    records.set('usage', MAIL_USAGE_ID, { day, mailCount: mailCount + 1 });
    transaction.set(reference, { day, reservedAt: currentTime.toISOString(), sentAt: null });
    return null;
  });
}

/** Returns `sentAt`. */
export async function confirmDelivery(dependencies, user, followUpId) {
  const sentAt = dependencies.getCurrentTime().toISOString();
  await getDeliveryReference(dependencies, user, followUpId).update({ sentAt });
  return sentAt;
}

/** Undoes the reservation of a mail that was certainly not sent. */
export function releaseDelivery(dependencies, user, followUpId) {
  const reference = getDeliveryReference(dependencies, user, followUpId);

  return runRecordTransaction(dependencies, user.id, async (records, transaction) => {
    const delivery = await transaction.get(reference);
    const { day, mailCount } = await records.get('usage', MAIL_USAGE_ID);
    if (day === delivery.get('day'))
      records.update('usage', MAIL_USAGE_ID, { mailCount: mailCount - 1 });
    transaction.delete(reference);
  });
}
