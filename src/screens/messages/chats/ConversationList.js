import { FlashList } from '@shopify/flash-list';
import { ScrollView, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { ListSkeleton } from '../../../components/Skeleton';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { selectHasDownloaded } from '../../../store/sync/syncSelectors';
import { SPACING } from '../../../theme/tokens';
import { ConversationRow } from './ConversationRow';

// A conversation that moves to the top has to come into view.
const UNANCHORED = { disabled: true };

export function ConversationList({ conversations, selectedPeerId, onOpen, header, emptyState }) {
  const hasDownloaded = useSelector(selectHasDownloaded);
  const padding = { paddingTop: SPACING.sm, paddingBottom: useBottomInset() };

  if (conversations.length === 0) {
    return (
      <ScrollView contentContainerStyle={[styles.placeholder, padding]}>
        {header}
        {hasDownloaded ? emptyState : <ListSkeleton style={styles.skeleton} />}
      </ScrollView>
    );
  }

  return (
    <FlashList
      data={conversations}
      extraData={selectedPeerId}
      keyExtractor={({ peerId }) => peerId}
      renderItem={({ item }) => (
        <ConversationRow
          conversation={item}
          isSelected={item.peerId === selectedPeerId}
          onOpen={onOpen}
        />
      )}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={UNANCHORED}
      contentContainerStyle={padding}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1 },
  skeleton: { padding: SPACING.lg },
});
