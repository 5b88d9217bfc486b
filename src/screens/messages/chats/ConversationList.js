import { ScrollView, StyleSheet } from 'react-native';

import { DownloadGate } from '../../../components/DownloadGate';
import { ListSkeleton } from '../../../components/Skeleton';
import { SyncRefreshControl } from '../../../components/SyncRefreshControl';
import { VirtualList } from '../../../components/VirtualList';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { SPACING } from '../../../theme/tokens';
import { ConversationRow } from './ConversationRow';

export function ConversationList({ conversations, selectedPeerId, onOpen, header, emptyState }) {
  const padding = { paddingTop: SPACING.xs, paddingBottom: useBottomInset() };

  if (conversations.length === 0) {
    return (
      <ScrollView
        refreshControl={<SyncRefreshControl />}
        contentContainerStyle={[styles.placeholder, padding]}
      >
        {header}
        <DownloadGate skeleton={<ListSkeleton style={styles.skeleton} />}>
          {emptyState}
        </DownloadGate>
      </ScrollView>
    );
  }

  return (
    <VirtualList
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
      refreshControl={<SyncRefreshControl />}
      contentContainerStyle={padding}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1 },
  skeleton: { padding: SPACING.lg },
});
