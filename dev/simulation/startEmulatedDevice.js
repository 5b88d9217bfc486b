import { signInWithToken } from '../../src/services/authService';
import { callFunction } from '../../src/services/callFunction';
import { createSyncRemote } from '../../src/services/createSyncRemote';
import { readDevices } from '../../src/services/messageService';
import { createEmulatorClient } from '../createEmulatorClient';
import { startSimulatedDevice } from './startSimulatedDevice';

/** A simulated device whose server is the emulators, reached through the app's own services. */
export async function startEmulatedDevice({ address, userId, customToken }) {
  const firebase = createEmulatorClient(address, { appName: crypto.randomUUID() });
  await signInWithToken(firebase, customToken);
  return Object.assign(await startSimulatedDevice(createSyncRemote(firebase, userId)), {
    callFunction: (...args) => callFunction(firebase, ...args),
    readDevices: (...args) => readDevices(firebase, ...args),
  });
}
