import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useRouteParam } from '../../hooks/useRouteParam';
import { useSegments } from '../../hooks/useSegments';
import { selectSearchResults } from '../../store/events/eventSearch';
import { selectScheduleEntries } from '../../store/events/schedule';
import { createStyles } from '../../theme/ThemeProvider';
import { LIST_PANE_MAX_WIDTH, RADIUS, SPACING } from '../../theme/tokens';
import { EventDetail } from './detail/EventDetail';
import { FindView } from './find/FindView';
import { GlobeView } from './globe/GlobeView';
import { ScheduleView } from './schedule/ScheduleView';

const SEGMENT_ICONS = { find: 'magnify', schedule: 'calendar-check', globe: 'earth' };

export function EventsScreen({ navigation }) {
  const { t } = useTranslation('events');
  const styles = useStyles();
  const isWideLayout = useIsWideLayout();
  const { segment, setSegment, segmentOptions } = useSegments('events', SEGMENT_ICONS);
  const [period, setPeriod] = useState('year');
  const [selectedEventId, setSelectedEventId] = useRouteParam('eventId');
  const selectListItems = segment === 'find' ? selectSearchResults : selectScheduleEntries;
  const hasListItems = useSelector((state) => selectListItems(state).length > 0);

  const openEvent = useCallback(
    (eventId) =>
      isWideLayout ? setSelectedEventId(eventId) : navigation.navigate('EventDetail', { eventId }),
    [isWideLayout, navigation, setSelectedEventId],
  );
  const showFind = () => setSegment('find');
  const shareGlobe = () => navigation.navigate('ShareGlobe', { period });

  function addEvent() {
    setSegment('schedule');
    navigation.navigate('CustomEventEditor');
  }

  const hasDetailPane =
    isWideLayout && segment !== 'globe' && (hasListItems || Boolean(selectedEventId));
  const listProps = {
    selectedEventId: isWideLayout ? selectedEventId : null,
    onOpenEvent: openEvent,
    onAddEvent: addEvent,
  };
  const headerAction =
    segment === 'globe'
      ? { icon: 'export-variant', label: t('share.title'), onPress: shareGlobe }
      : { icon: 'plus', label: t('editor.add'), onPress: addEvent };

  return (
    <Screen
      title={t('tabs.events')}
      leading={null}
      actions={[headerAction]}
      isScrollable={false}
      maxWidth="100%"
    >
      <View style={[styles.segments, isWideLayout && styles.wideSegments]}>
        <SegmentedControl options={segmentOptions} value={segment} onChange={setSegment} />
      </View>
      <View style={styles.panes}>
        <View style={[styles.pane, hasDetailPane && styles.listPane]}>
          {segment === 'find' && (
            <FindView {...listProps} isFullWidth={isWideLayout && !hasDetailPane} />
          )}
          {segment === 'schedule' && <ScheduleView {...listProps} onFindEvents={showFind} />}
          {segment === 'globe' && (
            <GlobeView
              period={period}
              onPeriodChange={setPeriod}
              onShare={shareGlobe}
              onFindEvents={showFind}
            />
          )}
        </View>
        {hasDetailPane && (
          <View style={[styles.pane, styles.detailPane]}>
            {selectedEventId ? (
              <EventDetail
                key={selectedEventId}
                eventId={selectedEventId}
                isBesideList
                onDeleted={() => setSelectedEventId(undefined)}
              />
            ) : (
              <EmptyState
                icon="map-marker-radius-outline"
                title={t('detail.chooseTitle')}
                message={t('detail.chooseMessage')}
              />
            )}
          </View>
        )}
      </View>
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  segments: { padding: SPACING.lg, paddingBottom: SPACING.sm },
  wideSegments: { width: '50%', maxWidth: LIST_PANE_MAX_WIDTH },
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  listPane: { maxWidth: LIST_PANE_MAX_WIDTH },
  detailPane: {
    overflow: 'hidden',
    borderStartWidth: 1,
    borderTopWidth: 1,
    borderTopStartRadius: RADIUS.panel,
    borderColor: colors.divider,
  },
}));
