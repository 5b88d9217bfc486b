import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator as connectLiveFirestoreEmulator } from 'firebase/firestore';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';

import { createFirebaseClient } from '../src/services/createFirebaseClient';

/** The app's own Firebase client, pointed at the emulators at `{ projectId, host, ports }`. */
export function createEmulatorClient({ projectId, host, ports }, clientOptions) {
  const firebase = createFirebaseClient({
    config: { projectId, apiKey: 'emulator' },
    ...clientOptions,
  });
  connectAuthEmulator(firebase.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firebase.firestore, host, ports.firestore);
  connectLiveFirestoreEmulator(firebase.liveFirestore, host, ports.firestore);
  connectFunctionsEmulator(firebase.functions, host, ports.functions);
  return firebase;
}
