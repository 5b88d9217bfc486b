import { getElapsedDays } from './getElapsedDays.js';

const QUIET_AFTER_DAYS = 90;
const QUIET_MIN_INTERACTIONS = 2;

/**
 * A contact is quiet when it has at least 2 interactions and the last is more than 90 days old.
 *
 * @param {{ lastInteractionAt: string | null }} contact
 * @param {{ interactionCount: number, currentTime: string | number | Date }} context
 */
export function isQuietContact(contact, { interactionCount, currentTime }) {
  return (
    interactionCount >= QUIET_MIN_INTERACTIONS &&
    Boolean(contact.lastInteractionAt) &&
    getElapsedDays(contact.lastInteractionAt, currentTime) > QUIET_AFTER_DAYS
  );
}
