import { registerRootComponent } from 'expo';

import { billing } from './src/adapters/billing';
import { commonAdapters } from './src/adapters/commonAdapters';
import { deviceLocale } from './src/adapters/deviceLocale';
import { watchConnectivity } from './src/adapters/watchConnectivity';
import { App } from './src/App';
import { createFirebaseClient } from './src/services/createFirebaseClient';

const adapters = {
  ...commonAdapters,
  billing,
  deviceLocale,
  watchConnectivity,
  siteUrl: process.env.EXPO_PUBLIC_SITE_URL,
  legalUrls: {
    terms: process.env.EXPO_PUBLIC_TERMS_URL,
    privacy: process.env.EXPO_PUBLIC_PRIVACY_URL,
  },
};

const firebase = createFirebaseClient({
  storage: adapters.storage,
  config: {
    apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    appId: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  },
});

registerRootComponent(() => <App adapters={adapters} firebase={firebase} />);
