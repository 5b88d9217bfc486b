import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import { Banner } from '../../components/Banner';
import { Text } from '../../components/Text';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { selectSessionErrorReason } from '../../store/session/sessionSlice';
import { createStyles } from '../../theme/ThemeProvider';
import { DARK_COLORS, RADIUS, SPACING } from '../../theme/tokens';
import { ProviderSignInButtons } from '../providerSignIn/ProviderSignInButtons';
import { EmailForm } from './EmailForm';
import { WelcomeHero } from './WelcomeHero';

export function WelcomeScreen() {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isWideLayout = useIsWideLayout();
  const hasSessionExpired = useSelector(selectSessionErrorReason) === 'sessionExpired';

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      {isFocused && <StatusBar style="light" />}
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, isWideLayout && styles.wideContent]}
      >
        <WelcomeHero />
        <View
          style={[
            styles.panel,
            isWideLayout ? styles.widePanel : { paddingBottom: insets.bottom + SPACING.lg },
          ]}
        >
          {hasSessionExpired && <Banner tone="warning" message={t('errors.sessionExpired')} />}
          <EmailForm />
          <ProviderSignInButtons />
          <Text variant="small" weight={500} color="textSecondary" align="center">
            {t('welcome.privacy')}
          </Text>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: DARK_COLORS.background },
  content: { flexGrow: 1 },
  wideContent: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 1000,
    padding: SPACING.xl,
  },
  panel: {
    gap: SPACING.md,
    paddingHorizontal: 20,
    paddingTop: SPACING.xl,
    backgroundColor: colors.surface,
    borderTopStartRadius: RADIUS.panel,
    borderTopEndRadius: RADIUS.panel,
  },
  widePanel: { width: 400, paddingBottom: SPACING.xl, borderRadius: RADIUS.panel },
}));
