import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionSheet } from '../../components/ActionSheet';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useSegments } from '../../hooks/useSegments';
import { LIST_PANE_MAX_WIDTH, SPACING } from '../../theme/tokens';
import { InsightsView } from '../network/InsightsView';
import { NetworkMapView } from '../network/NetworkMapView';
import { useOpenReports } from '../reports/useOpenReports';
import { PeopleView } from './list/PeopleView';

const SEGMENT_VIEWS = { people: PeopleView, map: NetworkMapView, insights: InsightsView };
const SEGMENT_ICONS = {
  people: 'account-multiple-outline',
  map: 'graph-outline',
  insights: 'chart-bar',
};

export function ConnectScreen({ navigation }) {
  const { t } = useTranslation('contacts');
  const openReports = useOpenReports();
  const isWideLayout = useIsWideLayout();
  const { segment, setSegment, segmentOptions } = useSegments('contacts', SEGMENT_ICONS);
  const [isAdding, setIsAdding] = useState(false);
  const SegmentView = SEGMENT_VIEWS[segment];
  const headerActions = {
    people: { icon: 'account-plus', label: t('add.title'), onPress: () => setIsAdding(true) },
    map: {
      icon: 'fullscreen',
      label: t('network:map.fullScreen'),
      onPress: () => navigation.navigate('NetworkMap'),
    },
    insights: { icon: 'file-chart', label: t('reports:title'), onPress: openReports },
  };
  const addActions = [
    {
      icon: 'credit-card-scan-outline',
      label: t('add.scan'),
      onPress: () => navigation.navigate('Scan'),
    },
    {
      icon: 'keyboard-outline',
      label: t('add.type'),
      onPress: () => navigation.navigate('ScanReview'),
    },
    {
      icon: 'tray-arrow-down',
      label: t('import.title'),
      onPress: () => navigation.navigate('ImportContacts'),
    },
  ];

  return (
    <Screen
      title={t('tabs.connect')}
      leading={{
        icon: 'account-search',
        label: t('peopleYouKnow'),
        onPress: () => navigation.navigate('PeopleYouKnow'),
      }}
      actions={[headerActions[segment]]}
      isScrollable={false}
      maxWidth="100%"
    >
      <View style={[styles.segments, isWideLayout && styles.wideSegments]}>
        <SegmentedControl options={segmentOptions} value={segment} onChange={setSegment} />
      </View>
      <SegmentView />
      <ActionSheet
        isVisible={isAdding}
        title={t('add.title')}
        actions={addActions}
        onClose={() => setIsAdding(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { padding: SPACING.lg, paddingBottom: SPACING.md },
  wideSegments: { width: '50%', maxWidth: LIST_PANE_MAX_WIDTH },
});
