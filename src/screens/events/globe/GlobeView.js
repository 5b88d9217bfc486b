import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';

import { OfflineBanner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ListSkeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { useIsWideLayout } from '../../../hooks/useIsWideLayout';
import { selectHasDownloaded } from '../../../store/sync/syncSelectors';
import { SPACING } from '../../../theme/tokens';
import { EventList } from '../EventList';
import { GlobeEventRow } from './GlobeEventRow';
import { GlobeStatistics } from './GlobeStatistics';
import { GlobeWithControls } from './GlobeWithControls';
import { PeriodChips } from './PeriodChips';
import { useGlobeEvents } from './useGlobeEvents';

/** On a phone the globe leaves room below it, where a drag scrolls instead of turning it. */
function useGlobeSize(isWideLayout) {
  const { width, height } = useWindowDimensions();
  return Math.floor(
    isWideLayout
      ? Math.min(width * 0.45, height * 0.7, 620)
      : Math.min(width - 2 * SPACING.lg, height * 0.43),
  );
}

function GlobeSummary({ events, period, onFindEvents }) {
  const { t } = useTranslation('events');
  const hasDownloaded = useSelector(selectHasDownloaded);
  if (events.length > 0) {
    return (
      <>
        <GlobeStatistics events={events} />
        <Text variant="caption" color="textSecondary" align="center">
          {t('globe.hint')}
        </Text>
      </>
    );
  }
  if (!hasDownloaded) return <ListSkeleton rowCount={1} cardHeight={72} />;
  return (
    <>
      <Text color="textSecondary" align="center">
        {t(`globe.empty.${period}`)}
      </Text>
      <Button label={t('find.action')} onPress={onFindEvents} />
    </>
  );
}

export function GlobeView({ period, onPeriodChange, onShare, onFindEvents }) {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  const isWideLayout = useIsWideLayout();
  const size = useGlobeSize(isWideLayout);
  const events = useGlobeEvents(period);
  const openMap = (event) => navigation.navigate('StreetMap', { event });

  // The key turns the globe back to the events whenever they change.
  const globe = (
    <GlobeWithControls
      key={`${period}:${events.length}`}
      events={events}
      size={size}
      onSelectEvent={openMap}
      onLongPress={onShare}
    />
  );

  return (
    <View style={styles.columns}>
      {isWideLayout && <View style={styles.globeColumn}>{globe}</View>}
      <View style={styles.listColumn}>
        <EventList
          data={[...events].reverse()}
          renderItem={({ item }) => <GlobeEventRow event={item} onPress={() => openMap(item)} />}
          ListHeaderComponent={
            <View style={styles.header}>
              <OfflineBanner message={t('globe.offline')} />
              <PeriodChips value={period} onChange={onPeriodChange} />
              {!isWideLayout && globe}
              <GlobeSummary events={events} period={period} onFindEvents={onFindEvents} />
            </View>
          }
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  globeColumn: { padding: SPACING.lg },
  listColumn: { flex: 1 },
  header: { gap: SPACING.md, paddingBottom: SPACING.sm },
});
