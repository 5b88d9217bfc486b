import * as logger from 'firebase-functions/logger';
import { z } from 'zod';

import { getConfigSection } from '../services/config.js';
import { ServiceError } from '../services/ServiceError.js';

const SMTP_TIMEOUT_MS = 15_000;

const smtpSchema = z.object({
  host: z.string(),
  port: z.number().default(587),
  requireTLS: z.boolean().default(true),
  auth: z.object({ user: z.string(), pass: z.string() }).optional(),
  fromAddress: z.email(),
});

/** Tells whether the connection broke at a point where the server may have accepted the message. */
function hasUnknownOutcome({ code, responseCode, syscall, timeoutType }) {
  if (responseCode || syscall === 'connect') return false;
  return ['ECONNECTION', 'ESOCKET'].includes(code) || timeoutType === 'SOCKET_TIMEOUT';
}

/** SMTP responses quote addresses, so only their codes are passed on and logged. */
function throwMailError(error) {
  const message = `SMTP failed with code ${error.code} and responseCode ${error.responseCode}`;
  logger.warn(message);
  const isRejected = ['EENVELOPE', 'EMESSAGE'].includes(error.code) && !(error.responseCode < 500);
  const mailError = isRejected
    ? new ServiceError('invalid-argument', 'mailRejected', message)
    : new ServiceError('unavailable', 'mailServiceUnavailable', message);
  throw Object.assign(mailError, { isOutcomeUnknown: hasUnknownOutcome(error) });
}

export function createMailer({ getConfig }) {
  return {
    /**
     * Takes a nodemailer message, with an optional `senderName` in place of `from`. Rejects with a
     * ServiceError, whose `isOutcomeUnknown` is true if the message may have been accepted.
     */
    async sendMail({ senderName = 'Metwell', ...message }) {
      const { fromAddress, ...server } = getConfigSection({ getConfig }, 'smtp', smtpSchema);
      const { createTransport } = await import('nodemailer');
      const transport = createTransport({
        ...server,
        secure: server.port === 465,
        connectionTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
        disableFileAccess: true,
        disableUrlAccess: true,
      });
      const from = { name: senderName, address: fromAddress };
      return transport.sendMail({ ...message, from }).catch(throwMailError);
    },
  };
}
