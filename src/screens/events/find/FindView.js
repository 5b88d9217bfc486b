import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Badge } from '../../../components/Badge';
import { OfflineBanner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import {
  loadNextResults,
  selectLatestSearch,
  selectSearchResults,
} from '../../../store/events/eventSearch';
import { LIST_PANE_MAX_WIDTH, SPACING } from '../../../theme/tokens';
import { EventCard } from '../EventCard';
import { EventList } from '../EventList';
import { EventListSkeleton } from '../EventSkeletons';
import { SearchForm } from './SearchForm';
import { useEventSearch } from './useEventSearch';
import { useSearchAllowance } from './useSearchAllowance';

/** `region` names earlier results that are still shown after a failed search. */
function ResultsHeader({ count, hasMore, region }) {
  const { t } = useTranslation('events');
  const { remainingCount } = useSearchAllowance();
  const title = count > 0 && t(hasMore ? 'find.firstResults' : 'find.resultCount', { count });
  useAnnouncement(title);
  return (
    <View style={styles.resultsHeader}>
      {title && (
        <Text role="heading" aria-level={2} variant="section" style={styles.title}>
          {region ? `${title} · ${region}` : title}
        </Text>
      )}
      <Badge
        icon="lightning-bolt"
        tone={remainingCount === 0 ? 'warning' : 'neutral'}
        label={t('find.searchesLeft', { count: remainingCount })}
      />
    </View>
  );
}

function NoResults({ hasSearched, onAddEvent }) {
  const { t } = useTranslation('events');
  return hasSearched ? (
    <EmptyState
      isIllustrationOptional
      icon="calendar-remove-outline"
      title={t('find.emptyTitle')}
      message={t('find.emptyMessage')}
      secondaryAction={{ label: t('editor.add'), onPress: onAddEvent }}
    />
  ) : (
    <EmptyState
      isIllustrationOptional
      icon="calendar-search"
      title={t('find.introTitle')}
      message={t('find.introMessage')}
    />
  );
}

/** With `isFullWidth` the view spans both panes, and its form keeps the width of the list pane. */
export function FindView({ selectedEventId, isFullWidth, onOpenEvent, onAddEvent }) {
  const { t } = useTranslation('events');
  const dispatch = useDispatch();
  const search = useEventSearch();
  const paging = useAsyncAction(() => dispatch(loadNextResults()));
  const latestSearch = useSelector(selectLatestSearch);
  const results = useSelector(selectSearchResults);
  const events = search.isPending ? [] : results;
  const hasMore = events.length > 0 && Boolean(latestSearch.nextCursor);

  return (
    <EventList
      data={events}
      renderItem={({ item }) => (
        <EventCard
          hasBookmark
          event={item}
          isSelected={item.id === selectedEventId}
          onOpen={onOpenEvent}
        />
      )}
      ListHeaderComponent={
        <View style={[styles.header, isFullWidth && styles.listColumn]}>
          <OfflineBanner
            message={t(results.length > 0 ? 'find.offline' : 'find.offlineWithoutResults')}
          />
          <SearchForm error={search.error} isPending={search.isPending} onSearch={search.run} />
          <ResultsHeader
            count={events.length}
            hasMore={hasMore}
            region={search.error && latestSearch?.region}
          />
        </View>
      }
      ListEmptyComponent={
        search.isPending ? (
          <View style={isFullWidth && styles.listColumn}>
            <EventListSkeleton />
          </View>
        ) : (
          <NoResults hasSearched={Boolean(latestSearch) && !search.error} onAddEvent={onAddEvent} />
        )
      }
      ListFooterComponent={
        hasMore ? (
          <Button
            variant="outline"
            label={t('find.showMore')}
            isLoading={paging.isPending}
            onPress={paging.run}
          />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  listColumn: { width: '50%', maxWidth: LIST_PANE_MAX_WIDTH - SPACING.lg, paddingEnd: SPACING.lg },
  resultsHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
