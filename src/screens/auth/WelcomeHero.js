import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Illustration } from '../../components/Illustration';
import { Text } from '../../components/Text';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';

/** The picture gives way to the keyboard, which keeps the form in view on a small phone. */
export function WelcomeHero() {
  const { t } = useTranslation('auth');
  const isKeyboardVisible = useIsKeyboardVisible();

  return (
    <ThemeProvider isDark>
      <View style={styles.hero}>
        {!isKeyboardVisible && <Illustration />}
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
