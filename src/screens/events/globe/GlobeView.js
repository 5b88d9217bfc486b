import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { OfflineBanner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { DownloadGate } from '../../../components/DownloadGate';
import { ListSkeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { SIDE_PANEL_WIDTH, useHasSidePanel } from '../../../hooks/useHasSidePanel';
import { useIsShortLayout } from '../../../hooks/useIsShortLayout';
import { FORM_MAX_WIDTH, SPACING } from '../../../theme/tokens';
import { EventList } from '../EventList';
import { GlobeEventRow } from './GlobeEventRow';
import { GlobeStatistics } from './GlobeStatistics';
import { GlobeWithControls } from './GlobeWithControls';
import { PeriodChips } from './PeriodChips';
import { useGlobeEvents } from './useGlobeEvents';

/** Above its list, the globe leaves room below it, where a drag scrolls instead of turning it. */
function useGlobeSize(hasSidePanel) {
  const { width, height } = useWindowDimensions();
  return Math.floor(
    hasSidePanel
      ? Math.min(width * 0.45, height * 0.75)
      : Math.min(width - 2 * SPACING.lg, height * 0.43),
  );
}

function GlobeSummary({ events, period, onFindEvents }) {
  const { t } = useTranslation('events');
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
  return (
    <DownloadGate skeleton={<ListSkeleton rowCount={1} cardHeight={72} />}>
      <Text color="textSecondary" align="center">
        {t(`globe.empty.${period}`)}
      </Text>
      <Button label={t('find.action')} onPress={onFindEvents} style={styles.findButton} />
    </DownloadGate>
  );
}

export function GlobeView({ period, onPeriodChange, onShare, onFindEvents }) {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  const hasSidePanel = useHasSidePanel();
  const size = useGlobeSize(hasSidePanel);
  const events = useGlobeEvents(period);
  const openMap = (event) => navigation.navigate('StreetMap', { event });

  // In a short layout, the globe would push the empty state's action out of view.
  const isSummaryFirst = useIsShortLayout() && events.length === 0;
  const summary = <GlobeSummary events={events} period={period} onFindEvents={onFindEvents} />;

  // The key turns the globe back to the events whenever they change.
  const globe = (
    <GlobeWithControls
      key={`${period}:${events.length}`}
      events={events}
      size={size}
      isInScrollView={!hasSidePanel}
      onSelectEvent={openMap}
      onLongPress={onShare}
    />
  );

  return (
    <View style={styles.columns}>
      {hasSidePanel && <View style={styles.globeColumn}>{globe}</View>}
      <View style={hasSidePanel ? styles.sidePanel : styles.list}>
        <EventList
          data={[...events].reverse()}
          renderItem={({ item }) => <GlobeEventRow event={item} onPress={() => openMap(item)} />}
          ListHeaderComponent={
            <View style={styles.header}>
              <OfflineBanner message={t('globe.offline')} />
              <PeriodChips value={period} onChange={onPeriodChange} />
              {isSummaryFirst && summary}
              {!hasSidePanel && globe}
              {!isSummaryFirst && summary}
            </View>
          }
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  globeColumn: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.lg },
  sidePanel: { width: SIDE_PANEL_WIDTH, flexShrink: 1 },
  findButton: { alignSelf: 'center', width: '100%', maxWidth: FORM_MAX_WIDTH },
  list: { flex: 1 },
  header: { gap: SPACING.md, paddingBottom: SPACING.sm },
});
