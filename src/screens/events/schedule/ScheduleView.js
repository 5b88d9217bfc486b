import { getEventPhase } from '@metwell/core/events/calendarDates';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { OfflineBanner } from '../../../components/Banner';
import { DownloadGate } from '../../../components/DownloadGate';
import { EmptyState } from '../../../components/EmptyState';
import { SectionHeader } from '../../../components/SectionHeader';
import { SyncRefreshControl } from '../../../components/SyncRefreshControl';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { selectScheduleEntries } from '../../../store/events/schedule';
import { SPACING } from '../../../theme/tokens';
import { EventCard } from '../EventCard';
import { EventList } from '../EventList';
import { EventListSkeleton } from '../EventSkeletons';

function createSection(name, entries) {
  if (entries.length === 0) return [];
  return [
    { id: `section:${name}`, name },
    ...entries.map((entry) => ({ ...entry, id: entry.event.id })),
  ];
}

/** Upcoming events, soonest first, then past events, latest first; each under a section row. */
function listScheduleRows(entries, currentTime) {
  const [past, upcoming] = partition(
    sortBy(entries, 'event.startDate'),
    ({ event }) => getEventPhase(event, currentTime) === 'past',
  );
  return [...createSection('upcoming', upcoming), ...createSection('past', past.reverse())];
}

export function ScheduleView({ selectedEventId, onOpenEvent, onAddEvent, onFindEvents }) {
  const { t } = useTranslation('events');
  const currentTime = useCurrentTime();
  const entries = useSelector(selectScheduleEntries);
  const rows = useMemo(() => listScheduleRows(entries, currentTime), [currentTime, entries]);

  function renderRow({ item: { name, event, peopleCount } }) {
    if (!event) return <SectionHeader title={t(`schedule.${name}`)} style={styles.spaced} />;
    return (
      <EventCard
        event={event}
        peopleCount={peopleCount}
        isSelected={event.id === selectedEventId}
        onOpen={onOpenEvent}
      />
    );
  }

  return (
    <EventList
      data={rows}
      getItemType={(row) => (row.event ? 'event' : 'section')}
      renderItem={renderRow}
      refreshControl={<SyncRefreshControl />}
      ListHeaderComponent={
        rows.length > 0 ? (
          <OfflineBanner message={t('schedule.offline')} style={styles.spaced} />
        ) : null
      }
      ListEmptyComponent={
        <DownloadGate skeleton={<EventListSkeleton />}>
          <EmptyState
            icon="calendar-blank-outline"
            title={t('schedule.emptyTitle')}
            message={t('schedule.emptyMessage')}
            action={{ label: t('find.action'), onPress: onFindEvents }}
            secondaryAction={{ label: t('editor.add'), onPress: onAddEvent }}
          />
        </DownloadGate>
      }
    />
  );
}

const styles = StyleSheet.create({ spaced: { marginTop: SPACING.xs, marginBottom: SPACING.sm } });
