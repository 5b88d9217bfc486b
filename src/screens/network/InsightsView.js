import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { OfflineBanner } from '../../components/Banner';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { SyncRefreshControl } from '../../components/SyncRefreshControl';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { selectEventsById } from '../../store/events/eventCache';
import { selectInsights, selectQuietContacts } from '../../store/network/networkSelectors';
import { RADIUS, SPACING } from '../../theme/tokens';
import { useOpenContacts } from '../contacts/useOpenContacts';
import { BarList } from './insights/BarList';
import { createCountBars } from './insights/createCountBars';
import { InsightCard } from './insights/InsightCard';
import { KeyFigures } from './insights/KeyFigures';
import { MonthCard } from './insights/MonthCard';
import { QuietCard } from './insights/QuietCard';
import { ReportsCard } from './insights/ReportsCard';
import { NetworkStates } from './NetworkStates';
import { useNetworkSelector } from './useNetworkSelector';

function InsightFigures({ total, quietContacts }) {
  const { t } = useTranslation('network');
  const { formatNumber, formatPercent } = useFormatters();
  const openContacts = useOpenContacts();
  const createHandler = (title, contacts) =>
    contacts.length > 0 ? () => openContacts(title, contacts) : undefined;
  const figures = [
    {
      value: formatNumber(total.count),
      label: t('insights.figures.contacts', { count: total.count }),
    },
    {
      value: total.followUpRate === null ? '–' : formatPercent(total.followUpRate),
      label: t('insights.figures.followedUp'),
      onPress: createHandler(t('insights.awaitingFollowUp'), total.awaitingContacts),
    },
    {
      value: formatNumber(quietContacts.length),
      label: t('insights.figures.quiet', { count: quietContacts.length }),
      onPress: createHandler(t('insights.quiet'), quietContacts),
    },
  ];
  return <KeyFigures figures={figures} />;
}

function BarCard({ title, bars }) {
  if (bars.length === 0) return null;
  return (
    <InsightCard title={title}>
      <BarList bars={bars} />
    </InsightCard>
  );
}

function Insights() {
  const { t } = useTranslation('network');
  const { formatNumber, formatPercent } = useFormatters();
  const paddingBottom = useBottomInset();
  const isWideLayout = useIsWideLayout();
  const eventsById = useSelector(selectEventsById);
  const { total, byMonth, bySector, byEvent } = useNetworkSelector(selectInsights);
  const quietContacts = useNetworkSelector(selectQuietContacts);

  const sectorBars = createCountBars(bySector, (sector) => t(`sectors.${sector}`), formatNumber);
  const eventBars = createCountBars(
    byEvent,
    (id) => eventsById[id]?.name ?? t('fields.event'),
    formatNumber,
  );
  const rateBars = byEvent
    .map(({ followUpRate }, index) => ({
      ...eventBars[index],
      valueText: formatPercent(followUpRate),
      fraction: followUpRate,
    }))
    .filter(({ fraction }) => fraction !== null);
  const columnStyle = [styles.stack, isWideLayout && styles.fill];

  return (
    <ScrollView
      testID="insights"
      refreshControl={<SyncRefreshControl />}
      contentContainerStyle={[styles.content, styles.stack, { paddingBottom }]}
    >
      <OfflineBanner message={t('insights.offline')} />
      <InsightFigures total={total} quietContacts={quietContacts} />
      <View style={[styles.stack, isWideLayout && styles.columns]}>
        <View style={columnStyle}>
          <MonthCard byMonth={byMonth} />
          <ReportsCard />
          <BarCard title={t('insights.bySector')} bars={sectorBars} />
        </View>
        <View style={columnStyle}>
          <BarCard title={t('insights.byEvent')} bars={eventBars} />
          <BarCard title={t('insights.followUpByEvent')} bars={rateBars} />
          <QuietCard contacts={quietContacts} />
        </View>
      </View>
    </ScrollView>
  );
}

function InsightsSkeleton() {
  const figureProps = { width: 'auto', height: 76, radius: RADIUS.card, style: styles.fill };
  return (
    <Skeleton>
      <View style={[styles.stack, styles.columns]}>
        <SkeletonBlock {...figureProps} />
        <SkeletonBlock {...figureProps} />
        <SkeletonBlock {...figureProps} />
      </View>
      <SkeletonBlock height={190} radius={RADIUS.card} />
      <SkeletonBlock height={64} radius={RADIUS.card} />
      <SkeletonBlock height={150} radius={RADIUS.card} />
    </Skeleton>
  );
}

export function InsightsView() {
  const { t } = useTranslation('network');
  return (
    <NetworkStates
      skeleton={<InsightsSkeleton />}
      emptyState={{
        icon: 'chart-bar',
        title: t('insights.emptyTitle'),
        message: t('insights.emptyMessage'),
      }}
    >
      <Insights />
    </NetworkStates>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg },
  stack: { gap: SPACING.md },
  columns: { flexDirection: 'row' },
  fill: { flex: 1 },
});
