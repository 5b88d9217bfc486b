import uniqBy from 'lodash/uniqBy';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBottomInset } from '../hooks/useBottomInset';
import { SPACING } from '../theme/tokens';
import { ErrorBanner } from './Banner';
import { ErrorState } from './ErrorState';
import { ListSkeleton } from './Skeleton';
import { VirtualList } from './VirtualList';

/**
 * The pages of an infinite `query`, with its loading, empty, offline and error states. `onRefresh`
 * reloads what `header` shows.
 */
export function PagedList({
  query,
  header,
  emptyState,
  offlineMessage,
  skeletonHeight,
  isItemVisible = Boolean,
  renderItem,
  onRefresh,
}) {
  const bottomInset = useBottomInset();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const { currentData, isFetching, hasNextPage, isFetchingNextPage, isFetchNextPageError } = query;
  const error = isFetching ? null : query.error;
  // An item whose sort value changes between two reads can appear on both pages.
  const items = uniqBy(
    currentData?.pages.flatMap((page) => page.items),
    'id',
  ).filter(isItemVisible);

  async function handleRefresh() {
    setIsRefreshing(true);
    await Promise.all([query.refetch(), onRefresh?.()]);
    setIsRefreshing(false);
  }

  function renderPlaceholder() {
    if (currentData) return emptyState;
    if (error)
      return <ErrorState error={error} offlineMessage={offlineMessage} onRetry={handleRefresh} />;
    return <ListSkeleton rowCount={4} cardHeight={skeletonHeight} style={styles.item} />;
  }

  return (
    <VirtualList
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
      ListHeaderComponent={
        <View style={styles.header}>
          {currentData && !isFetchNextPageError && (
            <ErrorBanner error={error} onRetry={handleRefresh} />
          )}
          {header}
        </View>
      }
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={
        <View style={styles.item}>
          {isFetchingNextPage && <ListSkeleton rowCount={1} cardHeight={skeletonHeight} />}
          {isFetchNextPageError && <ErrorBanner error={error} onRetry={query.fetchNextPage} />}
        </View>
      }
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      onEndReached={() => hasNextPage && !isFetching && !error && query.fetchNextPage()}
      contentContainerStyle={{
        flexGrow: 1,
        paddingHorizontal: SPACING.lg,
        paddingBottom: bottomInset,
      }}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.md, gap: SPACING.sm },
  item: { paddingTop: SPACING.sm },
});
