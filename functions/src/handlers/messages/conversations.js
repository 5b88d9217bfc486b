import { documentIdSchema } from '@metwell/core/fieldSchemas';
import { memberReportSchema } from '@metwell/core/messages/messageSchemas';
import { onDocumentCreated } from 'firebase-functions/firestore';
import * as logger from 'firebase-functions/logger';
import { onSchedule } from 'firebase-functions/scheduler';
import { z } from 'zod';

import { applyNewMessage } from '../../services/messages/applyNewMessage.js';
import {
  createConversation,
  createMemberReport,
  readPeer,
} from '../../services/messages/conversations.js';
import { refreshSummary } from '../../services/messages/conversationSummaries.js';
import { createMessage } from '../../services/messages/createMessage.js';
import { MAX_ACTIVE_DEVICES } from '../../services/messages/devices.js';
import { sendDueReminders } from '../../services/messages/unreadReminders.js';
import { defineCallable } from '../defineCallable.js';

const MAX_CIPHERTEXT_LENGTH = 100_000;

/** Starts a conversation, or accepts a request. */
export const openConversation = defineCallable({
  schema: z.object({ peerId: documentIdSchema }),
  handler: (dependencies, { user, input }) => createConversation(dependencies, user, input.peerId),
});

export const sendMessage = defineCallable({
  schema: z.object({
    peerId: documentIdSchema,
    messageId: documentIdSchema,
    senderDeviceId: documentIdSchema,
    ciphertext: z.base64().max(MAX_CIPHERTEXT_LENGTH),
    nonce: z.base64().length(32),
    wrappedKeys: z.array(z.string().max(100)).max(2 * MAX_ACTIVE_DEVICES),
  }),
  handler: (dependencies, { user, input }) => createMessage(dependencies, user.id, input),
});

export const markConversationRead = defineCallable({
  schema: z.object({ peerId: documentIdSchema, readUntil: z.iso.datetime({ precision: 3 }) }),
  async handler(dependencies, { user, input }) {
    const peer = await readPeer(dependencies, user.id, input.peerId);
    await refreshSummary(dependencies, { user, peer, readUntil: input.readUntil });
  },
});

export const reportMember = defineCallable({
  schema: memberReportSchema,
  handler: (dependencies, { user, input }) => createMemberReport(dependencies, user.id, input),
});

export function processNewMessage(dependencies) {
  return onDocumentCreated(
    { document: 'conversations/{conversationId}/messages/{messageId}', retry: true },
    ({ params, data }) =>
      applyNewMessage(dependencies, {
        conversationId: params.conversationId,
        sentAt: data.get('sentAt').toDate(),
      }),
  );
}

export function sendUnreadEmails(dependencies) {
  return onSchedule({ schedule: 'every 30 minutes', timeoutSeconds: 1_500 }, async () => {
    const { failureCount } = await sendDueReminders(dependencies);
    if (failureCount > 0) logger.warn('Unread e-mails were not delivered', { failureCount });
  });
}
