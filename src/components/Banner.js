import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useErrorMessage } from '../hooks/useErrorMessage';
import { useIsTextLarge } from '../hooks/useTextScale';
import { selectIsOffline } from '../store/sync/syncSelectors';
import { useTheme } from '../theme/ThemeProvider';
import { RADIUS, SPACING, TONES, TOUCH_TARGET } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `tone` is a key of `TONES`; `action` is `{ label, onPress }`. */
export function Banner({ message, icon = 'information-outline', tone = 'neutral', action, style }) {
  const { colors } = useTheme();
  const { color, tint } = TONES[tone];
  const isTextLarge = useIsTextLarge();
  useAnnouncement(tone !== 'neutral' && message);

  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor: colors[tint] }, style]}
    >
      <Icon name={icon} size={22} color={color} />
      <Text
        variant="label"
        color={color}
        style={[styles.message, isTextLarge && styles.fullWidthMessage]}
      >
        {message}
      </Text>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="label" weight={700} color={color} style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

/** Shown only while offline. `message` says what still works on this screen. */
export function OfflineBanner({ message, style }) {
  const { t } = useTranslation();
  if (!useSelector(selectIsOffline)) return null;
  return (
    <Banner
      tone="warning"
      icon="cloud-off-outline"
      message={message ?? t('states.offline')}
      style={style}
    />
  );
}

/** Shown only while there is an `error`. */
export function ErrorBanner({ error, onRetry, style }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (!error) return null;
  const action = onRetry && { label: t('actions.retry'), onPress: onRetry };
  return (
    <Banner
      tone="error"
      icon="alert-circle-outline"
      message={getErrorMessage(error)}
      action={action}
      style={style}
    />
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.field,
  },
  message: { flexGrow: 1, flexBasis: '55%', paddingVertical: SPACING.md },
  fullWidthMessage: { flexBasis: '80%' },
  action: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
});
