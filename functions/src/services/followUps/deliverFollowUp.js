import { consumeRateLimit } from '../rateLimits.js';
import { ServiceError } from '../ServiceError.js';
import {
  confirmDelivery,
  createUnknownOutcomeError,
  releaseDelivery,
  reserveDelivery,
} from './mailDeliveries.js';

// Refused mails do not count against the daily limit, so attempts have a limit of their own.
const ATTEMPT_LIMIT = { name: 'sendFollowUp', maxCount: 600, windowSeconds: 3600 };

async function transmitMail({ mailer }, user, mail) {
  const { rejected } = await mailer.sendMail({
    senderName: `${user.name} via Metwell`,
    replyTo: { name: user.name, address: user.email },
    to: mail.recipients,
    bcc: mail.shouldCopySender ? user.email : undefined,
    subject: mail.subject,
    text: mail.body,
  });
  // nodemailer resolves when any address is accepted, even if that is only the sender's copy.
  if (rejected.filter((address) => address !== user.email).length >= mail.recipients.length) {
    throw new ServiceError('invalid-argument', 'mailRejected', 'SMTP rejected all recipients');
  }
}

/** Sends `mail` at most once per `followUpId`, and returns `{ sentAt }`. */
export async function deliverFollowUp(dependencies, user, mail) {
  await consumeRateLimit(dependencies, ATTEMPT_LIMIT, user.id);
  const earlierSentAt = await reserveDelivery(dependencies, user, mail.followUpId);
  if (earlierSentAt) return { sentAt: earlierSentAt };

  try {
    await transmitMail(dependencies, user, mail);
  } catch (error) {
    if (error.isOutcomeUnknown) throw createUnknownOutcomeError();
    await releaseDelivery(dependencies, user, mail.followUpId);
    throw error;
  }
  return { sentAt: await confirmDelivery(dependencies, user, mail.followUpId) };
}
