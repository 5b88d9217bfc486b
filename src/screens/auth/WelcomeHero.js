import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '../../components/Text';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';
import { Globe } from '../events/globe/Globe';

const MAX_GLOBE_SIZE = 360;
const GLOBE_RATIO = 0.25;
const WIDE_GLOBE_RATIO = 0.37;

/** Unnamed markers, as decoration. */
const MARKERS = [
  { lat: 40.7, lng: -74 },
  { lat: 38.7, lng: -9.1 },
  { lat: 51.4, lng: 7 },
  { lat: 25.2, lng: 55.3 },
  { lat: 6.4, lng: 3.4 },
].map((position, index) => ({
  ...position,
  id: String(index),
  name: '',
  city: '',
  isAttended: true,
  peopleCount: 0,
}));

/** The picture gives way to the keyboard, which keeps the form in view on a small phone. */
export function WelcomeHero() {
  const { t } = useTranslation('auth');
  const { width, height } = useWindowDimensions();
  const isWideLayout = useIsWideLayout();
  const globeSize = isWideLayout
    ? Math.min(width, height) * WIDE_GLOBE_RATIO
    : height * GLOBE_RATIO;
  const isKeyboardVisible = useIsKeyboardVisible();

  return (
    <ThemeProvider isDark>
      <View style={styles.hero}>
        {!isKeyboardVisible && (
          <View aria-hidden>
            <Globe events={MARKERS} size={Math.min(globeSize, MAX_GLOBE_SIZE)} isRotating={false} />
          </View>
        )}
        <Text role="heading" variant="display" align="center">
          {t('appName')}
        </Text>
        <Text color="primary" align="center" style={styles.tagline}>
          {t('welcome.tagline')}
        </Text>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.lg,
  },
  tagline: { marginBottom: SPACING.xs },
});
