import { httpsCallable } from 'firebase/functions';

import { awaitRequest, REQUEST_TIMEOUT_MS } from './requests';

async function sendCall({ auth, functions }, name, data, timeout) {
  // The SDK calls without a token when refreshing it fails, which would read as an ended session.
  await auth.authStateReady();
  await auth.currentUser?.getIdToken();
  return httpsCallable(functions, name, { timeout })(data);
}

/** Calls a Cloud Function and returns its result. The SDK sends an undefined value as null. */
export async function callFunction(firebase, name, data, { timeoutMs = REQUEST_TIMEOUT_MS } = {}) {
  const result = await awaitRequest(sendCall(firebase, name, data, timeoutMs), timeoutMs);
  return result.data;
}
