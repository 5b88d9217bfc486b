import { z } from 'zod';

import { getConfigSection } from '../services/config.js';

const SMTP_TIMEOUT_MS = 15_000;

const smtpSchema = z.object({
  host: z.string(),
  port: z.number().default(587),
  requireTLS: z.boolean().default(true),
  auth: z.object({ user: z.string(), pass: z.string() }).optional(),
  fromAddress: z.email(),
});

export function createMailer({ getConfig }) {
  return {
    /** Takes a nodemailer message, with an optional `senderName` in place of `from`. */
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
      return transport.sendMail({ ...message, from: { name: senderName, address: fromAddress } });
    },
  };
}
