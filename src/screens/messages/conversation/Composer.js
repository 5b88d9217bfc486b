import { MAX_MESSAGE_LENGTH } from '@metwell/core/messages/messageSchemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { Banner } from '../../../components/Banner';
import { IconButton } from '../../../components/IconButton';
import { Input } from '../../../components/Input';
import { useToast } from '../../../components/ToastProvider';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { queueMessage } from '../../../store/messages/outbox';
import { createStyles } from '../../../theme/ThemeProvider';
import { SPACING, TOUCH_TARGET } from '../../../theme/tokens';
import { SendGlobeSheet } from './SendGlobeSheet';
import { useMessageDraft } from './useMessageDraft';

/** On desktop Enter sends, except with Shift or while it confirms an input method's text. */
function isSendKey({ key, shiftKey, isComposing }) {
  return Platform.OS === 'web' && key === 'Enter' && !shiftKey && !isComposing;
}

export function Composer({ peer }) {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const dispatch = useDispatch();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const [text, setText] = useMessageDraft(peer.id);
  const [isGlobeSheetVisible, setIsGlobeSheetVisible] = useState(false);
  const { length } = text.trim();
  const canSend = length > 0 && length <= MAX_MESSAGE_LENGTH;

  async function sendContent(content) {
    try {
      await dispatch(queueMessage({ peerId: peer.id, peerName: peer.name, content }));
    } catch (error) {
      setText(text);
      showToast({ tone: 'error', message: getErrorMessage(error) });
    }
  }

  function sendText() {
    setText('');
    sendContent({ kind: 'text', text });
  }

  function handleKeyPress(event) {
    if (!isSendKey(event.nativeEvent)) return;
    event.preventDefault();
    if (canSend) sendText();
  }

  return (
    <>
      {length > MAX_MESSAGE_LENGTH && (
        <Banner tone="error" message={t('thread.tooLong', { limit: MAX_MESSAGE_LENGTH })} />
      )}
      <View style={styles.composer}>
        <IconButton
          icon="earth"
          label={t('globe.share')}
          onPress={() => setIsGlobeSheetVisible(true)}
        />
        <Input
          multiline
          aria-label={t('thread.placeholder')}
          placeholder={t('thread.placeholder')}
          value={text}
          onChangeText={setText}
          onKeyPress={handleKeyPress}
          style={styles.input}
        />
        <IconButton
          icon="send"
          size={20}
          color="onAccent"
          label={t('thread.send')}
          isDisabled={!canSend}
          onPress={sendText}
          style={styles.sendButton}
        />
      </View>
      {isGlobeSheetVisible && (
        <SendGlobeSheet
          peer={peer}
          onSend={sendContent}
          onClose={() => setIsGlobeSheetVisible(false)}
        />
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  composer: { flexDirection: 'row', alignItems: 'flex-end', marginStart: -SPACING.sm },
  input: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    maxHeight: 132,
    marginEnd: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 11,
    borderRadius: TOUCH_TARGET / 2,
    backgroundColor: colors.fill,
  },
  sendButton: { borderRadius: TOUCH_TARGET / 2, backgroundColor: colors.accent },
}));
