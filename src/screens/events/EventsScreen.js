import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { createStyles } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';
import { EventDetail } from './detail/EventDetail';
import { FindView } from './find/FindView';
import { GlobeView } from './globe/GlobeView';
import { ScheduleView } from './schedule/ScheduleView';

const SEGMENTS = ['find', 'schedule', 'globe'];
const MAX_WIDTH = 1120;

export function EventsScreen({ navigation }) {
  const { t } = useTranslation('events');
  const styles = useStyles();
  const isWideLayout = useIsWideLayout();
  const [segment, setSegment] = useState('find');
  const [period, setPeriod] = useState('year');
  const [selectedEventId, setSelectedEventId] = useState(null);

  const openEvent = useCallback(
    (eventId) =>
      isWideLayout ? setSelectedEventId(eventId) : navigation.navigate('EventDetail', { eventId }),
    [isWideLayout, navigation],
  );
  const showFind = () => setSegment('find');
  const shareGlobe = () => navigation.navigate('ShareGlobe', { period });

  function addEvent() {
    setSegment('schedule');
    navigation.navigate('CustomEventEditor');
  }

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
      maxWidth={MAX_WIDTH}
    >
      <SegmentedControl
        options={SEGMENTS.map((value) => ({ value, label: t(`segments.${value}`) }))}
        value={segment}
        onChange={setSegment}
        style={styles.segments}
      />
      <View style={styles.columns}>
        <View style={styles.column}>
          {segment === 'find' && <FindView {...listProps} />}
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
        {isWideLayout && segment !== 'globe' && (
          <View style={[styles.column, styles.detail]}>
            {selectedEventId ? (
              <EventDetail
                key={selectedEventId}
                eventId={selectedEventId}
                onDeleted={() => setSelectedEventId(null)}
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
  segments: { margin: SPACING.lg, marginBottom: SPACING.sm },
  columns: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
  detail: { borderStartWidth: 1, borderColor: colors.divider },
}));
