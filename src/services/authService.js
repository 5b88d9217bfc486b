import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';

import { awaitRequest } from './requests';

/** Calls `onChange` with the signed-in user's id, or null. Returns the function that unsubscribes. */
export function subscribeToUserId({ auth }, onChange) {
  return onAuthStateChanged(auth, (user) => onChange(user?.uid ?? null));
}

export async function signInWithToken({ auth }, customToken) {
  await awaitRequest(signInWithCustomToken(auth, customToken));
}

export function clearCredentials({ auth }) {
  return signOut(auth);
}
