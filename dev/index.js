/** The development entry: the production app, handed the emulators and the fakes. */
import { isRunningInExpoGo, registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { commonAdapters } from '../src/adapters/commonAdapters';
import { App } from '../src/App';
import { signInWithToken } from '../src/services/authService';
import defaults from './backend/defaults.json';
import { createEmulatorClient } from './createEmulatorClient';
import { expoDeviceLocale } from './expoDeviceLocale';
import { createFakeBilling } from './fakes/createFakeBilling';
import { createFakePhoneContacts } from './fakes/createFakePhoneContacts';
import { createFakeTextRecognizer } from './fakes/createFakeTextRecognizer';
import { createFakeWatchConnectivity } from './fakes/createFakeWatchConnectivity';
import { withDemoDeviceKeys } from './fakes/withDemoDeviceKeys';
import { SampleCameraPreview } from './SampleCameraPreview';

// Browser tests and screenshots set this before the page loads.
const automation = globalThis.metwellAutomation ?? {};

const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? globalThis.location?.hostname;
const address = automation.address ?? { ...defaults, host };

// Expo Go has no text recognition module, so there every photo reads as a sample card.
const expoGoAdapters = isRunningInExpoGo() && {
  textRecognizer: createFakeTextRecognizer(),
  camera: { ...commonAdapters.camera, Preview: SampleCameraPreview },
};

const adapters = {
  ...commonAdapters,
  ...expoGoAdapters,
  ...(automation.phoneContacts && {
    phoneContacts: createFakePhoneContacts({ contacts: automation.phoneContacts }),
  }),
  billing: createFakeBilling(),
  deviceLocale: expoDeviceLocale,
  secureStorage: withDemoDeviceKeys(commonAdapters.secureStorage),
  watchConnectivity: createFakeWatchConnectivity(),
  siteUrl: `http://${address.host}:${address.ports.functions}/${address.projectId}/us-central1/site`,
};

// Screenshots set fields of these adapters to reach states that a browser lacks.
automation.billing = adapters.billing;
automation.camera = adapters.camera;
automation.watchConnectivity = adapters.watchConnectivity;

const firebase = createEmulatorClient(address, { storage: adapters.storage });
if (automation.customToken) signInWithToken(firebase, automation.customToken);

registerRootComponent(() => <App adapters={adapters} firebase={firebase} />);
