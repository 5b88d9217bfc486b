import { hasPaidTier } from '@metwell/core/tiers';
import { IANAZone } from 'luxon';

import { convertSnapshot, readDocuments } from './documents.js';
import { ServiceError } from './ServiceError.js';

export function getUserReference({ firestore }, userId) {
  return firestore.collection('users').doc(userId);
}

/** Returns the user document with its `id`, or null. */
export async function readUser(dependencies, userId) {
  return convertSnapshot(await getUserReference(dependencies, userId).get());
}

/** Returns the users among `userIds` that still exist. */
export async function readUsers(dependencies, userIds) {
  const references = userIds.map((userId) => getUserReference(dependencies, userId));
  return (await readDocuments(dependencies.firestore, references)).filter(Boolean);
}

/** The owner writes `timeZone`, so it can be invalid. */
export function getUserTimeZone(user) {
  return IANAZone.isValidZone(user.timeZone) ? user.timeZone : 'UTC';
}

function isValidSession({ sessionsValidAfter, revokedAuthTimes = [] }, authTime) {
  return authTime >= sessionsValidAfter && !revokedAuthTimes.includes(authTime);
}

/** Returns the caller's user document, unless the account is deleted or the session has ended. */
export async function readSignedInUser(dependencies, auth) {
  const user = auth ? await readUser(dependencies, auth.uid) : null;
  if (!user || !isValidSession(user, auth.token.auth_time)) {
    throw new ServiceError('unauthenticated', 'sessionExpired', 'The caller has no valid session');
  }
  return user;
}

export function assertPaidTier({ getCurrentTime }, user) {
  if (!hasPaidTier(user, getCurrentTime())) {
    throw new ServiceError('permission-denied', 'paidTierRequired', 'The caller has the free tier');
  }
}
