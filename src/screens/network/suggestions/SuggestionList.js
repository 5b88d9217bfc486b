import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, OfflineBanner } from '../../../components/Banner';
import { Chip, ChipRow } from '../../../components/Chip';
import { ListSkeleton } from '../../../components/Skeleton';
import { VirtualList } from '../../../components/VirtualList';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { useFormatters } from '../../../hooks/useFormatters';
import {
  selectIntroductions,
  selectQuietSuggestions,
} from '../../../store/network/networkSelectors';
import { SPACING } from '../../../theme/tokens';
import { useNetworkSelector } from '../useNetworkSelector';
import { SuggestionRow } from './SuggestionRow';
import { useDismissSuggestion } from './useDismissSuggestion';
import { useSuggestionBuilders } from './useSuggestionBuilders';

const KIND_ICONS = {
  quiet: 'weather-night',
  introduce: 'account-switch-outline',
  bridges: 'rhombus-outline',
};

/** Quiet, Introduce and Bridges. `header` scrolls with the list; `bridges` is null while computed. */
export function SuggestionList({ bridges, header }) {
  const { t } = useTranslation('network');
  const { formatNumber } = useFormatters();
  const paddingBottom = useBottomInset();
  const [selectedKind, setSelectedKind] = useState('quiet');
  const buildSuggestion = useSuggestionBuilders()[selectedKind];
  const dismissSuggestion = useDismissSuggestion();
  const itemsByKind = {
    quiet: useNetworkSelector(selectQuietSuggestions),
    introduce: useNetworkSelector(selectIntroductions),
    bridges,
  };

  const tabs = Object.entries(itemsByKind).map(([kind, items]) => (
    <Chip
      key={kind}
      role="radio"
      icon={KIND_ICONS[kind]}
      label={t(`suggestions.${kind}.tab`, { total: items ? formatNumber(items.length) : '…' })}
      isSelected={kind === selectedKind}
      onPress={() => setSelectedKind(kind)}
    />
  ));
  const emptyState = itemsByKind[selectedKind] ? (
    <Banner icon={KIND_ICONS[selectedKind]} message={t(`suggestions.${selectedKind}.empty`)} />
  ) : (
    <ListSkeleton rowCount={2} />
  );

  return (
    <VirtualList
      data={itemsByKind[selectedKind]}
      keyExtractor={(item) => item.id ?? item.contactId}
      renderItem={({ item }) => (
        <View style={styles.padded}>
          <SuggestionRow suggestion={buildSuggestion(item)} onDismiss={dismissSuggestion} />
        </View>
      )}
      ListHeaderComponent={
        <>
          {header}
          <View style={[styles.padded, styles.tabs]}>
            <OfflineBanner message={t('map.offline')} />
            <ChipRow isScrollable>{tabs}</ChipRow>
          </View>
        </>
      }
      ListEmptyComponent={<View style={styles.padded}>{emptyState}</View>}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: SPACING.lg },
  tabs: { gap: SPACING.xs, paddingVertical: SPACING.xs },
});
