import { getElapsedDays } from '@metwell/core/network/getElapsedDays';
import orderBy from 'lodash/orderBy.js';

const MIN_DAYS_FOR_RECONNECT = 60;

function isIntroductionOf(followUp, contactIds) {
  return [followUp.contactId, followUp.otherContactId].every((id) => contactIds.includes(id));
}

/** Returns the existing introduction of two contacts, in either order, or undefined. */
export function findIntroduction(followUps, contactIds) {
  return followUps.find(
    (followUp) => followUp.kind === 'introduction' && isIntroductionOf(followUp, contactIds),
  );
}

/**
 * Decides which mail to open for a contact: `{ followUp }` for an existing record, or `{ kind }` for
 * a new draft. `meeting` is the contact's latest one; `kind` is optional and restricts the choice.
 */
export function chooseFollowUp({ contact, followUps, meeting, kind, currentTime }) {
  const mails = orderBy(followUps, 'createdAt', 'desc').filter((followUp) =>
    kind ? followUp.kind === kind : followUp.kind !== 'introduction',
  );
  const draft = mails.find(({ status }) => status === 'draft');
  if (draft) return { followUp: draft };
  if (kind === 'reconnect') return { kind };

  const mailSinceMeeting = mails.find(
    ({ interactionId }) => !meeting || interactionId === meeting.id,
  );
  if (!mailSinceMeeting) return { kind: 'followUp' };

  const isContactStale =
    mailSinceMeeting.status === 'sent' &&
    getElapsedDays(contact.lastInteractionAt, currentTime) >= MIN_DAYS_FOR_RECONNECT;
  return isContactStale ? { kind: 'reconnect' } : { followUp: mailSinceMeeting };
}
