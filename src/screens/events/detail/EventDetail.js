import { hasCoordinates } from '@metwell/core/events/globeEvents';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { OfflineBanner } from '../../../components/Banner';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { ListRow } from '../../../components/ListRow';
import { SyncRefreshControl } from '../../../components/SyncRefreshControl';
import { Text } from '../../../components/Text';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { useGetEventDetailQuery } from '../../../store/events/eventsApi';
import { selectNormalizedEvent } from '../../../store/events/schedule';
import { CONTENT_MAX_WIDTH, SPACING } from '../../../theme/tokens';
import { EventBadges } from '../EventBadges';
import { EventDetailSkeleton } from '../EventSkeletons';
import { MapPreview } from '../map/MapPreview';
import { useAttendanceStatus } from '../useAttendanceStatus';
import { useEventText } from '../useEventText';
import { EventActions } from './EventActions';
import { KnownAttendees } from './KnownAttendees';
import { PeopleMet } from './PeopleMet';
import {
  AddToScheduleButton,
  AttendedSwitch,
  CustomEventRows,
  RemoveFromScheduleRow,
} from './ScheduleControls';

function EventFacts({ event, phase, status }) {
  const { t } = useTranslation('events');
  const { formatDates, formatCity } = useEventText();
  const [venue, city] = [event.venueName, formatCity(event)].filter(Boolean);
  return (
    <>
      <View>
        {event.sector && (
          <Text variant="label" color="accent">
            {t(`sectors.${event.sector}`)}
          </Text>
        )}
        <Text role="heading" variant="title">
          {event.name}
        </Text>
        <EventBadges event={event} phase={phase} status={status} hasPlannedBadge />
      </View>
      <View>
        <ListRow
          icon="calendar-outline"
          title={formatDates(event, { hasYear: true })}
          subtitle={phase === 'upcoming' && !event.isCustom && t('detail.confirmDates')}
        />
        {venue && <ListRow icon="map-marker-outline" title={venue} subtitle={city} />}
      </View>
    </>
  );
}

function EventContent({ event, isBesideList, onReload, onDeleted }) {
  const { t } = useTranslation('events');
  const insetStyle = { paddingBottom: useBottomInset() };
  const { phase, status } = useAttendanceStatus(event);
  const isScheduled = event.isCustom || Boolean(status);
  return (
    <>
      <ScrollView
        refreshControl={<SyncRefreshControl reload={onReload} />}
        contentContainerStyle={[styles.column, styles.content, isScheduled && insetStyle]}
      >
        {!isBesideList && <OfflineBanner message={t('schedule.offline')} />}
        <EventFacts event={event} phase={phase} status={status} />
        {hasCoordinates(event) && <MapPreview event={event} />}
        <EventActions event={event} />
        {!event.isCustom && <AttendedSwitch event={event} />}
        {phase !== 'past' && <KnownAttendees event={event} />}
        <PeopleMet event={event} />
        {event.isCustom && <CustomEventRows event={event} onDeleted={onDeleted} />}
        {!event.isCustom && status && <RemoveFromScheduleRow event={event} />}
      </ScrollView>
      {!isScheduled && (
        <View style={[styles.column, styles.footer, insetStyle]}>
          <AddToScheduleButton event={event} />
        </View>
      )}
    </>
  );
}

function UnavailableEvent({ query: { currentData, error, isFetching, refetch } }) {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  const showEvents = () =>
    navigation.navigate('Tabs', { screen: 'Events', params: { segment: 'find' } }, { pop: true });
  if (error && !isFetching) return <ErrorState error={error} onRetry={refetch} />;
  if (currentData?.event !== null) return <EventDetailSkeleton />;
  return (
    <EmptyState
      icon="calendar-remove-outline"
      title={t('detail.missingTitle')}
      message={t('detail.missingMessage')}
      action={{ label: t('find.action'), onPress: showEvents }}
    />
  );
}

/** Shows the device's copy at once, and refreshes a catalogue event and its attendees. */
export function EventDetail({ eventId, isBesideList, onDeleted }) {
  const event = useSelector((state) => selectNormalizedEvent(state, eventId));
  const query = useGetEventDetailQuery(
    { eventId },
    { skip: event?.isCustom, refetchOnMountOrArgChange: true },
  );

  if (event) {
    const reloadEvent = event.isCustom ? undefined : () => query.refetch().unwrap();
    return (
      <EventContent
        event={event}
        isBesideList={isBesideList}
        onReload={reloadEvent}
        onDeleted={onDeleted}
      />
    );
  }
  return (
    <ScrollView contentContainerStyle={[styles.column, styles.content, styles.fill]}>
      <UnavailableEvent query={query} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: CONTENT_MAX_WIDTH, alignSelf: 'center' },
  content: { padding: SPACING.lg, gap: SPACING.md },
  fill: { flexGrow: 1 },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
