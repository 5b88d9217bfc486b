import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../theme/tokens';
import { GlobeBubble } from './GlobeBubble';
import { MessageStatus } from './MessageStatus';
import { TextBubble, UnreadableBubble } from './TextBubble';

const BUBBLE_RADIUS = 18;
const TAIL_RADIUS = 5;

export const MessageRow = memo(function MessageRow({ message, peer, endsGroup, areLinksEnabled }) {
  const { content } = message;
  const isOwn = message.senderId !== peer.id;
  const shape = [styles.bubble, endsGroup && (isOwn ? styles.ownTail : styles.receivedTail)];

  return (
    <View style={[styles.row, isOwn && styles.ownRow]}>
      {!content && <UnreadableBubble style={shape} />}
      {content?.kind === 'text' && (
        <TextBubble
          text={content.text}
          peerName={peer.name}
          isOwn={isOwn}
          areLinksEnabled={areLinksEnabled}
          style={shape}
        />
      )}
      {content?.kind === 'globe' && (
        <GlobeBubble content={content} isOwn={isOwn} peerName={peer.name} style={shape} />
      )}
      {endsGroup && <MessageStatus message={message} isOwn={isOwn} />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingTop: SPACING.xs },
  ownRow: { alignItems: 'flex-end' },
  bubble: { borderRadius: BUBBLE_RADIUS },
  ownTail: { borderBottomEndRadius: TAIL_RADIUS },
  receivedTail: { borderBottomStartRadius: TAIL_RADIUS },
});
