/**
 * Deletion has two phases. `lockAccount` ends all access in one write and leaves a marker in
 * `accountDeletions`. `purgeAccount` removes the data; it is idempotent, and deletes the marker
 * last, so an interrupted purge can run again.
 */
import * as logger from 'firebase-functions/logger';

import { deleteCommunityData } from '../communities/deleteCommunityData.js';
import { deleteOwnedDocuments } from '../documents.js';
import { deleteIntegrationData } from '../integrations/deleteIntegrationData.js';
import { deleteMemberData } from '../members/deleteMemberData.js';
import { deleteIdentities } from '../providerSignIn/identities.js';
import { getSyncStateReference } from '../records.js';
import { getUserReference } from '../users.js';

/** Top-level collections with a `userId` field that no area deletes itself. */
const OWNED_COLLECTIONS = ['shareLinks', 'oauthStates'];
const REVOCATION_RETRY_PERIOD_MS = 7 * 24 * 60 * 60 * 1000;

function getMarkerCollection({ firestore }) {
  return firestore.collection('accountDeletions');
}

async function deleteAuthUser({ auth }, userId) {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    if (error.code !== 'auth/user-not-found') throw error;
  }
}

/** Runs every step, also after one has failed, and then rejects with the first error. */
async function runAllSteps(steps) {
  const errors = [];
  for (const runStep of steps) await runStep().catch((error) => errors.push(error));
  if (errors.length > 0) throw errors[0];
}

/** Rules and callables need the user document, and server-side record writes need the sync state. */
export async function lockAccount(dependencies, userId) {
  await dependencies.firestore
    .batch()
    .set(getMarkerCollection(dependencies).doc(userId), {
      requestedAt: dependencies.getCurrentTime().toISOString(),
    })
    .delete(getUserReference(dependencies, userId))
    .delete(getSyncStateReference(dependencies, userId))
    .commit();
  // Deleted now as well as in the purge, so that signing in again starts a new account.
  await deleteAuthUser(dependencies, userId);
}

export async function purgeAccount(dependencies, userId) {
  const { firestore, getCurrentTime } = dependencies;
  const marker = await getMarkerCollection(dependencies).doc(userId).get();
  if (!marker.exists) return;

  const elapsedMs = getCurrentTime() - new Date(marker.get('requestedAt'));
  const isFinalAttempt = elapsedMs > REVOCATION_RETRY_PERIOD_MS;
  await runAllSteps([
    () => deleteAuthUser(dependencies, userId),
    () => firestore.recursiveDelete(firestore.doc(`profiles/${userId}`)),
    () => deleteOwnedDocuments(dependencies, OWNED_COLLECTIONS, userId),
    () => deleteMemberData(dependencies, userId),
    () => deleteCommunityData(dependencies, userId),
    () => deleteIntegrationData(dependencies, userId),
    () => firestore.recursiveDelete(getUserReference(dependencies, userId)),
    () => deleteIdentities(dependencies, userId, { isFinalAttempt }),
  ]);
  await marker.ref.delete();
}

/** Runs every unfinished purge. One account's failure does not stop the others. */
export async function purgeLockedAccounts(dependencies) {
  for (const { id } of await getMarkerCollection(dependencies).listDocuments()) {
    try {
      await purgeAccount(dependencies, id);
    } catch (error) {
      logger.error('An account purge failed and will run again', { stack: error.stack });
    }
  }
}
