import { useTranslation } from 'react-i18next';
import { Text as NativeText, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { splitLinks } from '../../../domain/messages/splitLinks';
import { useAdapters } from '../../../hooks/useAdapters';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { createStyles } from '../../../theme/ThemeProvider';
import { SPACING } from '../../../theme/tokens';

function Link({ url }) {
  const styles = useStyles();
  const { run: openUrl } = useAsyncAction(useAdapters().browser.openUrl);
  return (
    <NativeText role="link" onPress={() => openUrl(url)} style={styles.link}>
      {url}
    </NativeText>
  );
}

function renderLinks(text) {
  const segments = splitLinks(text);
  if (!segments.some(({ isLink }) => isLink)) return text;
  return segments.map((segment, index) =>
    segment.isLink ? <Link key={index} url={segment.text} /> : segment.text,
  );
}

export function TextBubble({ text, isOwn, peerName, areLinksEnabled, style }) {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  return (
    <View style={[style, styles.bubble, isOwn ? styles.own : styles.received]}>
      <Text
        selectable
        accessibilityHint={isOwn ? t('updates.you') : peerName}
        color={isOwn ? 'onPrimary' : 'text'}
      >
        {areLinksEnabled ? renderLinks(text) : text}
      </Text>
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
  link: { textDecorationLine: 'underline' },
  unreadable: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  unreadableText: { flexShrink: 1 },
}));
