/** `providerIdentities` maps a provider's subject to a user. */
import * as logger from 'firebase-functions/logger';

import { getOwnerQuery } from '../documents.js';
import { hashToken } from '../oauth/randomTokens.js';
import { decryptTokens, encryptTokens } from '../oauth/tokenEncryption.js';
import { revokeToken } from '../oauth/tokenRequests.js';
import { readUser } from '../users.js';
import { getOAuthClient, getProvider } from './providers.js';

function getIdentityReference({ firestore }, { providerName, subject }) {
  return firestore.collection('providerIdentities').doc(`${providerName}-${hashToken(subject)}`);
}

async function listIdentitySnapshots(dependencies, userId) {
  return (await getOwnerQuery(dependencies, 'providerIdentities', userId).get()).docs;
}

/** Returns the id of the existing user that `identity` is linked to, or undefined. */
export async function findLinkedUserId(dependencies, identity) {
  const userId = (await getIdentityReference(dependencies, identity).get()).get('userId');
  return userId && (await readUser(dependencies, userId))?.id;
}

export async function linkIdentity(dependencies, userId, identity) {
  const { providerName, isWorkAccount, refreshToken } = identity;
  const encryptedTokens = refreshToken
    ? encryptTokens(dependencies, userId, { refreshToken })
    : null;
  await getIdentityReference(dependencies, identity).set({
    userId,
    providerName,
    isWorkAccount,
    encryptedTokens,
  });
}

/** Unlinks the identities that an employer controls. */
export async function unlinkWorkIdentities(dependencies, userId) {
  for (const snapshot of await listIdentitySnapshots(dependencies, userId)) {
    if (snapshot.get('isWorkAccount')) await snapshot.ref.delete();
  }
}

async function revokeRefreshToken(dependencies, { userId, providerName, encryptedTokens }) {
  const provider = getProvider(dependencies, providerName);
  await revokeToken(provider.config.revokeUrl, await getOAuthClient(provider), {
    token: decryptTokens(dependencies, userId, encryptedTokens).refreshToken,
    token_type_hint: 'refresh_token',
  });
}

/**
 * Revokes and deletes the user's identities. A failed revocation rejects, so that the caller
 * retries it, unless `isFinalAttempt` is set.
 */
export async function deleteIdentities(dependencies, userId, { isFinalAttempt }) {
  for (const snapshot of await listIdentitySnapshots(dependencies, userId)) {
    try {
      if (snapshot.get('encryptedTokens')) await revokeRefreshToken(dependencies, snapshot.data());
    } catch (error) {
      if (!isFinalAttempt) throw error;
      logger.error('A sign-in token was deleted without revocation', { code: error.code });
    }
    await snapshot.ref.delete();
  }
}
