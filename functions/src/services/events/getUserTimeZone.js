import { IANAZone } from 'luxon';

/** The owner writes `timeZone`, so it can be missing or invalid. */
export function getUserTimeZone(user) {
  return IANAZone.isValidZone(user.timeZone) ? user.timeZone : 'UTC';
}
