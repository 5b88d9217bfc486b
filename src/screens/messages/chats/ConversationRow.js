import { skipToken } from '@reduxjs/toolkit/query';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useIsTextLarge } from '../../../hooks/useTextScale';
import { useGetLastMessageQuery } from '../../../store/messages/threadApi';
import { createStyles } from '../../../theme/ThemeProvider';
import { SPACING } from '../../../theme/tokens';
import { UnreadBadge } from '../UnreadBadge';
import { useRecentTimeFormatter } from '../useRecentTimeFormatter';

const OUTGOING_BADGES = {
  sending: { icon: 'clock-outline', tone: 'warning' },
  failed: { icon: 'alert-circle-outline', tone: 'error' },
};

/** Keeps a message in its own writing direction inside a sentence of the other direction. */
const isolateDirection = (text) => `\u2068${text}\u2069`;

function usePreview({ peerId, summary, outgoingMessage }) {
  const { t } = useTranslation('messages');
  const { currentData } = useGetLastMessageQuery(
    outgoingMessage ? skipToken : { conversationId: summary.id, messageId: summary.lastMessage.id },
    { refetchOnReconnect: true },
  );
  const message = outgoingMessage ?? currentData;
  if (!message) return t('chats.encryptedPreview');
  if (!message.content) return t('thread.unreadable');
  const text =
    message.content.text ?? t('chats.globePreview', { count: message.content.events.length });
  return message.senderId === peerId
    ? text
    : t('chats.ownPreview', { text: isolateDirection(text) });
}

export const ConversationRow = memo(function ConversationRow({ conversation, isSelected, onOpen }) {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const formatRecentTime = useRecentTimeFormatter();
  const lineCount = useIsTextLarge() ? 2 : 1;
  const preview = usePreview(conversation);
  const { peerId, name, lastMessageAt, unreadCount, outgoingMessage } = conversation;
  const isUnread = unreadCount > 0;

  return (
    <Touchable onPress={() => onOpen(peerId)} style={[styles.row, isSelected && styles.selected]}>
      <Avatar name={name} size={48} />
      <View style={styles.texts}>
        <View style={styles.line}>
          <Text
            variant="row"
            weight={isUnread ? 700 : 600}
            numberOfLines={lineCount}
            style={styles.main}
          >
            {name}
          </Text>
          <Text
            variant="small"
            weight={isUnread ? 700 : 500}
            color={isUnread ? 'accent' : 'textSecondary'}
          >
            {formatRecentTime(lastMessageAt)}
          </Text>
        </View>
        <View style={styles.line}>
          <Text
            variant={isUnread ? 'label' : 'caption'}
            color={isUnread ? 'text' : 'textSecondary'}
            numberOfLines={lineCount}
            style={styles.main}
          >
            {preview}
          </Text>
          {outgoingMessage && (
            <Badge
              label={t(`thread.${outgoingMessage.state}`)}
              {...OUTGOING_BADGES[outgoingMessage.state]}
            />
          )}
          {isUnread && (
            <View role="img" aria-label={t('chats.unreadMessages', { count: unreadCount })}>
              <UnreadBadge count={unreadCount} />
            </View>
          )}
        </View>
      </View>
    </Touchable>
  );
});

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  selected: { backgroundColor: colors.fill },
  texts: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  main: { flexGrow: 1, flexBasis: '60%' },
}));
