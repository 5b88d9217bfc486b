import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Platform, View } from 'react-native';
import { useSelector } from 'react-redux';

import { ErrorBanner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { buildThreadRows } from '../../../domain/messages/buildThreadRows';
import { useFormatters } from '../../../hooks/useFormatters';
import { selectIsRequest } from '../../../store/messages/conversationSelectors';
import { selectFingerprintHistory } from '../../../store/messages/fingerprints';
import { useLoadEarlierMessagesMutation } from '../../../store/messages/threadApi';
import { createStyles } from '../../../theme/ThemeProvider';
import { RADIUS, SHADOWS, SPACING } from '../../../theme/tokens';
import { KeyChangeNotice } from './KeyChangeNotice';
import { MessageRow } from './MessageRow';
import { PeerProfile } from './PeerProfile';

const NEAR_END_OFFSET = 200;
// A new message scrolls into view, unless the user is reading earlier ones.
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: NEAR_END_OFFSET };
const KEYBOARD_DISMISS_MODE = Platform.OS === 'web' ? 'none' : 'on-drag';

function EarlierMessagesControl({ error, isLoading, onLoad }) {
  const { t } = useTranslation('messages');
  if (error) return <ErrorBanner error={error} onRetry={onLoad} />;
  return (
    <Button variant="link" label={t('thread.loadEarlier')} isLoading={isLoading} onPress={onLoad} />
  );
}

/** `messages` are newest first. */
export function MessageList({ peer, messages, hasEarlier, onCompareCodes }) {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const { formatDay } = useFormatters();
  const listRef = useRef(null);
  const [isNearEnd, setIsNearEnd] = useState(true);
  const [loadEarlierMessages, { error, isLoading }] = useLoadEarlierMessagesMutation();
  const isRequest = useSelector((state) => selectIsRequest(state, peer.id));
  const { changeTimes } = useSelector((state) => selectFingerprintHistory(state, peer.id));
  const rows = useMemo(() => buildThreadRows(messages, changeTimes), [changeTimes, messages]);

  const scrollToLatest = () => listRef.current.scrollToOffset({ offset: 0, animated: false });
  const loadEarlier = () => loadEarlierMessages(peer.id);
  const queuedMessageId = messages[0].state === 'sending' && messages[0].id;
  useEffect(() => {
    if (queuedMessageId) scrollToLatest();
  }, [queuedMessageId]);

  function renderRow({ item: { type, message, endsGroup, time } }) {
    if (type === 'message') {
      return (
        <MessageRow
          message={message}
          peer={peer}
          endsGroup={endsGroup}
          areLinksEnabled={!isRequest}
        />
      );
    }
    if (type === 'keyChange') return <KeyChangeNotice onCompareCodes={onCompareCodes} />;
    return (
      <Text variant="caption" color="textSecondary" align="center" style={styles.day}>
        {formatDay(time)}
      </Text>
    );
  }

  return (
    <View style={styles.container}>
      <FlatList
        ref={listRef}
        inverted
        data={rows}
        renderItem={renderRow}
        initialNumToRender={16}
        windowSize={11}
        maintainVisibleContentPosition={SCROLL_ANCHOR}
        keyboardDismissMode={KEYBOARD_DISMISS_MODE}
        keyboardShouldPersistTaps="handled"
        onScroll={({ nativeEvent }) => setIsNearEnd(nativeEvent.contentOffset.y < NEAR_END_OFFSET)}
        onEndReached={() => hasEarlier && !isLoading && !error && loadEarlier()}
        ListFooterComponent={
          hasEarlier ? (
            <EarlierMessagesControl error={error} isLoading={isLoading} onLoad={loadEarlier} />
          ) : (
            isRequest && <PeerProfile peer={peer} />
          )
        }
        contentContainerStyle={styles.content}
      />
      {!isNearEnd && (
        <IconButton
          icon="chevron-down"
          label={t('thread.showLatest')}
          onPress={scrollToLatest}
          style={styles.latestButton}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'flex-end', paddingHorizontal: SPACING.lg },
  day: { marginVertical: SPACING.sm },
  latestButton: {
    position: 'absolute',
    end: SPACING.lg,
    bottom: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.background,
    boxShadow: SHADOWS.floating,
  },
}));
