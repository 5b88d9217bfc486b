import max from 'lodash/max.js';
import { DateTime } from 'luxon';

import { readUsers } from '../members/batchReads.js';
import { ignoreDeletedAccount } from '../members/ignoreDeletedAccount.js';
import { runRecordTransaction } from '../records.js';
import {
  getConversationReference,
  readLinkedContacts,
  refreshSummary,
} from './conversationSummaries.js';

function getLocalDate(time, timeZone) {
  const localTime = DateTime.fromJSDate(time, { zone: timeZone });
  return (localTime.isValid ? localTime : DateTime.fromJSDate(time).toUTC()).toISODate();
}

/** The interaction's id holds the user's local date, which limits it to one a day. */
function recordInteraction(dependencies, user, contactId, sentAt) {
  const interactionId = `message_${contactId}_${getLocalDate(sentAt, user.timeZone)}`;
  const at = sentAt.toISOString();
  return runRecordTransaction(dependencies, user.id, async (records) => {
    const contact = await records.get('contacts', contactId);
    if (!contact || (await records.get('interactions', interactionId))) return;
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

async function applyMessageToMember(dependencies, { user, peer, senderId, sentAt }) {
  await refreshSummary(dependencies, { user, peer, isAccepted: user.id === senderId });
  for (const contact of await readLinkedContacts(dependencies, user.id, peer.id)) {
    await recordInteraction(dependencies, user, contact.id, sentAt);
  }
}

/** Updates both members' summaries and contact histories for a message sent at the Date `sentAt`. */
export async function applyNewMessage(dependencies, { conversationId, senderId, sentAt }) {
  const conversation = await getConversationReference(dependencies, conversationId).get();
  const [first, second] = await readUsers(dependencies, conversation.get('memberIds') ?? []);
  if (!second) return;
  await Promise.all([
    applyMessageToMember(dependencies, { user: first, peer: second, senderId, sentAt }),
    applyMessageToMember(dependencies, { user: second, peer: first, senderId, sentAt }),
  ]).catch(ignoreDeletedAccount);
}
