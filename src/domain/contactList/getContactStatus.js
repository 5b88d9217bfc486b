import { isQuietContact } from '@metwell/core/network/isQuietContact';

/** A reminder is due from its time until the next interaction. */
function isReminderDue({ remindAt, lastInteractionAt }, currentTime) {
  return Boolean(remindAt) && new Date(remindAt) <= currentTime && !(lastInteractionAt > remindAt);
}

/** Returns the most urgent status that a contact's row can show, or null. */
export function getContactStatus(contact, { syncState, followUps, interactionCount, currentTime }) {
  if (syncState !== 'synced') return syncState;
  if (isReminderDue(contact, currentTime)) return 'reminder';
  if (isQuietContact(contact, { interactionCount, currentTime })) return 'quiet';
  if (followUps.some(({ status }) => status === 'draft')) return 'draft';
  return followUps.some(({ status }) => status === 'sent') ? 'sent' : null;
}
