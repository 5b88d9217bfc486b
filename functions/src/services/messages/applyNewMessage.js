import { getCalendarDate } from '@metwell/core/events/calendarDates';
import max from 'lodash/max.js';

import { ignoreDeletedAccount, readRecord, runRecordTransaction } from '../records.js';
import { getUserTimeZone, readUsers } from '../users.js';
import {
  getConversationReference,
  readLinkedContacts,
  refreshSummary,
} from './conversationSummaries.js';

/** The interaction's id holds the user's local date, which limits it to one a day. */
async function recordInteraction(dependencies, user, contactId, sentAt) {
  const localDate = getCalendarDate(sentAt, getUserTimeZone(user));
  const interactionId = `message_${contactId}_${localDate}`;
  const at = sentAt.toISOString();
  if (await readRecord(dependencies, user.id, 'interactions', interactionId)) return;
  await runRecordTransaction(dependencies, user.id, async (records) => {
    const contact = await records.get('contacts', contactId);
    if (!contact) return;
    records.set('interactions', interactionId, {
      contactId,
      kind: 'message',
      at,
      eventId: null,
      topic: '',
      nextStep: '',
      note: '',
    });
    records.update('contacts', contactId, {
      lastInteractionAt: max([contact.lastInteractionAt, at]),
    });
  });
}

async function applyMessageToMember(dependencies, { conversationId, sentAt }, user, peer) {
  // In a burst, the refresh for a later message has already counted this one.
  const summary = await readRecord(dependencies, user.id, 'conversationSummaries', conversationId);
  const isCounted = summary?.lastMessage?.sentAt > sentAt.toISOString();
  if (!isCounted) await refreshSummary(dependencies, { user, peer });
  for (const contact of await readLinkedContacts(dependencies, user.id, peer.id)) {
    await recordInteraction(dependencies, user, contact.id, sentAt);
  }
}

/** Updates both members' summaries and contact histories for `{ conversationId, sentAt: Date }`. */
export async function applyNewMessage(dependencies, message) {
  const conversation = await getConversationReference(dependencies, message.conversationId).get();
  const [first, second] = await readUsers(dependencies, conversation.get('memberIds') ?? []);
  if (!second) return;
  await Promise.all([
    applyMessageToMember(dependencies, message, first, second),
    applyMessageToMember(dependencies, message, second, first),
  ]).catch(ignoreDeletedAccount);
}
