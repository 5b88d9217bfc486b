/** `memberIdentifiers/{uid}` holds the hashes that a discoverable member can be found by. */
import { hashEmail, hashPhoneNumber } from '@metwell/core/members/hashIdentifier';
import { normalizePhoneNumber } from '@metwell/core/phoneNumbers';
import uniq from 'lodash/uniq.js';

import { queryInChunks } from '../documents.js';
import { getUserReference, readUsers } from '../users.js';
import { consumeLookupLimit } from './lookupLimit.js';
import { getMemberProfile, isDiscoverableMember } from './memberProfiles.js';

function getIdentifiers(user) {
  if (!isDiscoverableMember(user)) return [];
  const identifiers = [{ kind: 'email', hash: hashEmail(user.email) }];
  const phoneNumber = normalizePhoneNumber(user.card.phone, user.region ?? undefined);
  if (phoneNumber) identifiers.push({ kind: 'phone', hash: hashPhoneNumber(phoneNumber) });
  return identifiers;
}

/** Stores the user's current hashes, or deletes them if the user is deleted or undiscoverable. */
export function updateMemberIdentifiers(dependencies, userId) {
  const reference = dependencies.firestore.collection('memberIdentifiers').doc(userId);
  return dependencies.firestore.runTransaction(async (transaction) => {
    const user = (await transaction.get(getUserReference(dependencies, userId))).data();
    const hashes = getIdentifiers(user).map(({ hash }) => hash);
    if (hashes.length > 0) transaction.set(reference, { userId, hashes });
    else transaction.delete(reference);
  });
}

/**
 * Returns the members that `hashes` identify. The hashes are neither stored nor logged.
 *
 * @returns {Promise<{ hash, kind: 'email' | 'phone', memberId, name, title, company }[]>}
 */
export async function matchIdentifierHashes(dependencies, userId, hashes) {
  const requestedHashes = new Set(hashes);
  await consumeLookupLimit(dependencies, userId, requestedHashes.size);
  const entries = await queryInChunks([...requestedHashes], (hashChunk) =>
    dependencies.firestore
      .collection('memberIdentifiers')
      .where('hashes', 'array-contains-any', hashChunk),
  );
  const memberIds = uniq(entries.map(({ id }) => id)).filter((memberId) => memberId !== userId);

  // The index lags behind the user document, so each hit is checked against the user.
  return (await readUsers(dependencies, memberIds)).flatMap((member) =>
    getIdentifiers(member)
      .filter(({ hash }) => requestedHashes.has(hash))
      .map((identifier) => ({ ...identifier, memberId: member.id, ...getMemberProfile(member) })),
  );
}
