import { getTextDirection } from '@metwell/core/languages';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme, View } from 'react-native';
import { useSelector } from 'react-redux';

import { ConfirmProvider, ConfirmSheet } from '../components/ConfirmProvider';
import { DIRECTION_STYLES } from '../components/directionStyles';
import { OverlayProvider } from '../components/Overlays';
import { ToastProvider } from '../components/ToastProvider';
import { useAdapters } from '../hooks/useAdapters';
import { OtherTabScreen } from '../screens/startup/OtherTabScreen';
import { selectAppearance } from '../store/deviceSlice';
import { selectSessionStatus } from '../store/session/sessionSlice';
import { ThemeProvider } from '../theme/ThemeProvider';
import { DARK_COLORS, LIGHT_COLORS } from '../theme/tokens';
import { createLinking } from './createLinking';
import { RootNavigator } from './RootNavigator';
import { useAppLifecycle } from './useAppLifecycle';

const LIGHT_NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: LIGHT_COLORS.background },
};
const DARK_NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: DARK_COLORS.background },
};

function useIsDark() {
  const appearance = useSelector(selectAppearance);
  const systemAppearance = useColorScheme();
  return (appearance === 'system' ? systemAppearance : appearance) === 'dark';
}

/** Applies the theme and the layout direction around the navigator. */
export function AppShell({ navigationRef }) {
  const { t, i18n } = useTranslation();
  const { browser, siteUrl } = useAdapters();
  const { lockState, takeOver } = useAppLifecycle();
  const isLoading = useSelector(selectSessionStatus) === 'loading';
  const isDark = useIsDark();
  const theme = isDark ? DARK_NAVIGATION_THEME : LIGHT_NAVIGATION_THEME;
  const direction = getTextDirection(i18n.language);
  const linking = useMemo(
    () => createLinking([browser.createAppUrl(''), siteUrl]),
    [browser, siteUrl],
  );

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  return (
    <ThemeProvider isDark={isDark}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <View
        testID="app-root"
        dir={direction}
        lang={i18n.language}
        style={[DIRECTION_STYLES[direction], { flex: 1, backgroundColor: theme.colors.background }]}
      >
        <NavigationContainer
          ref={navigationRef}
          theme={theme}
          direction={direction}
          linking={linking}
          documentTitle={{ formatter: () => t('appName') }}
        >
          <ToastProvider>
            <ConfirmProvider>
              <OverlayProvider>
                {lockState === 'held' && <RootNavigator />}
                {lockState === 'lost' && <OtherTabScreen onTakeOver={takeOver} />}
                <ConfirmSheet />
              </OverlayProvider>
            </ConfirmProvider>
          </ToastProvider>
        </NavigationContainer>
      </View>
    </ThemeProvider>
  );
}
