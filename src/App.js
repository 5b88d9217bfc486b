import { createNavigationContainerRef } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { AdaptersContext } from './hooks/useAdapters';
import { CurrentTimeProvider } from './hooks/useCurrentTime';
import { createI18n } from './i18n/createI18n';
import { AppShell } from './navigation/AppShell';
import { createStore } from './store/createStore';
import { FONT_FILES } from './theme/fonts';

preventAutoHideAsync();

function createRuntime({ adapters, firebase }) {
  const i18n = createI18n();
  const navigationRef = createNavigationContainerRef();
  return { i18n, navigationRef, store: createStore({ adapters, firebase, i18n, navigationRef }) };
}

/** The whole app. An entry point hands in the device `adapters` and the `firebase` client. */
export function App({ adapters, firebase }) {
  const [{ i18n, navigationRef, store }] = useState(() => createRuntime({ adapters, firebase }));
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AdaptersContext value={adapters}>
          <Provider store={store}>
            <I18nextProvider i18n={i18n}>
              <CurrentTimeProvider>
                <AppShell navigationRef={navigationRef} />
              </CurrentTimeProvider>
            </I18nextProvider>
          </Provider>
        </AdaptersContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
