import differenceBy from 'lodash/differenceBy';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { ErrorBanner } from '../../../components/Banner';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import {
  selectOutgoingMessages,
  selectSummary,
} from '../../../store/messages/conversationSelectors';
import { useGetThreadQuery } from '../../../store/messages/threadApi';
import { selectIsOffline } from '../../../store/sync/syncSelectors';
import { RADIUS, SPACING } from '../../../theme/tokens';
import { MessageList } from './MessageList';
import { useReadMarker } from './useReadMarker';

const NO_MESSAGES = [];
const OFFLINE_ERROR = { reason: 'unreachable' };

function ThreadSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width="70%" height={64} radius={RADIUS.card} />
      <SkeletonBlock width="55%" height={42} radius={RADIUS.card} style={styles.own} />
      <SkeletonBlock width="45%" height={42} radius={RADIUS.card} />
    </Skeleton>
  );
}

/** A conversation without messages, or one whose messages are not on this device yet. */
function ThreadPlaceholder({ peer }) {
  const { t } = useTranslation('messages');
  const hasMessages = useSelector((state) => Boolean(selectSummary(state, peer.id)?.lastMessage));
  const isOffline = useSelector(selectIsOffline);
  if (hasMessages && !isOffline) return <ThreadSkeleton />;

  const emptyStateProps = peer.isDeleted
    ? { icon: 'account-off-outline', title: t('errors.memberNotFound') }
    : {
        icon: 'message-lock-outline',
        title: t('thread.emptyTitle'),
        message: peer.name && t('thread.emptyMessage', { name: peer.name }),
      };
  return (
    <ScrollView contentContainerStyle={styles.placeholder}>
      {hasMessages ? <ErrorState error={OFFLINE_ERROR} /> : <EmptyState {...emptyStateProps} />}
    </ScrollView>
  );
}

/** The stored messages of a conversation followed by the unsent ones, or its state without any. */
export function Thread({ peer, onCompareCodes }) {
  const { data: thread, error, refetch } = useGetThreadQuery(peer.id);
  const outgoingMessages = useSelector((state) => selectOutgoingMessages(state, peer.id));
  const storedMessages = thread?.messages ?? NO_MESSAGES;
  const messages = useMemo(
    () => [...differenceBy(outgoingMessages, storedMessages, 'id').reverse(), ...storedMessages],
    [outgoingMessages, storedMessages],
  );
  const [latestMessage] = messages;
  useReadMarker(peer.id, storedMessages);
  useAnnouncement(latestMessage?.senderId === peer.id && latestMessage.content?.text);

  if (!thread) return error ? <ErrorState error={error} onRetry={refetch} /> : <ThreadSkeleton />;

  return (
    <>
      <ErrorBanner error={thread.error} style={styles.inset} />
      {latestMessage ? (
        <MessageList
          peer={peer}
          messages={messages}
          hasEarlier={thread.hasEarlier}
          onCompareCodes={onCompareCodes}
        />
      ) : (
        <ThreadPlaceholder peer={peer} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: SPACING.lg },
  skeleton: { margin: SPACING.lg },
  own: { alignSelf: 'flex-end' },
  placeholder: { flexGrow: 1 },
});
