import { generateRandomToken, hashToken } from './randomTokens.js';

const STATE_LIFETIME_MS = 15 * 60 * 1000;

function getStateReference(firestore, purpose, state) {
  return firestore.collection('oauthStates').doc(hashToken(`${purpose}:${state}`));
}

function getUnexpiredData(dependencies, snapshot) {
  const isUnexpired = snapshot.get('expiresAt')?.toDate() > dependencies.getCurrentTime();
  return isUnexpired ? snapshot.data() : null;
}

/**
 * Stores `data` for 15 minutes and returns the random state that retrieves it. Only the state's
 * hash is stored, and a state of one `purpose` is unknown to every other.
 */
export async function createOAuthState(dependencies, purpose, data) {
  const state = generateRandomToken();
  const expiresAt = new Date(dependencies.getCurrentTime().getTime() + STATE_LIFETIME_MS);
  await getStateReference(dependencies.firestore, purpose, state).create({ ...data, expiresAt });
  return state;
}

/** Returns the state's data without consuming it, or null if it is unknown, used or expired. */
export async function readOAuthState(dependencies, purpose, state) {
  const snapshot = await getStateReference(dependencies.firestore, purpose, state).get();
  return getUnexpiredData(dependencies, snapshot);
}

/** Returns the state's data to exactly one caller, or null if it is unknown, used or expired. */
export function consumeOAuthState(dependencies, purpose, state) {
  const reference = getStateReference(dependencies.firestore, purpose, state);
  return dependencies.firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(reference);
    if (snapshot.exists) transaction.delete(reference);
    return getUnexpiredData(dependencies, snapshot);
  });
}
