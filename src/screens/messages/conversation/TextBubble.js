import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { createStyles } from '../../../theme/ThemeProvider';
import { SPACING } from '../../../theme/tokens';
import { LinkedText } from '../LinkedText';

export function TextBubble({ text, isOwn, peerName, areLinksEnabled, style }) {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  return (
    <View style={[style, styles.bubble, isOwn ? styles.own : styles.received]}>
      <LinkedText
        text={text}
        areLinksEnabled={areLinksEnabled}
        accessibilityHint={isOwn ? t('updates.you') : peerName}
        color={isOwn ? 'onPrimary' : 'text'}
      />
    </View>
  );
}

export function UnreadableBubble({ style }) {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  return (
    <View style={[style, styles.bubble, styles.unreadable]}>
      <Icon name="lock-alert-outline" size={18} color="textSecondary" />
      <Text variant="caption" color="textSecondary" style={styles.unreadableText}>
        {t('thread.unreadable')}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bubble: { maxWidth: '82%', paddingHorizontal: 14, paddingVertical: 10 },
  own: { backgroundColor: colors.primary },
  received: { backgroundColor: colors.fill },
  unreadable: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  unreadableText: { flexShrink: 1 },
}));
