import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { OfflineBanner } from '../../../components/Banner';
import { DownloadGate } from '../../../components/DownloadGate';
import { EmptyState } from '../../../components/EmptyState';
import { ListSkeleton } from '../../../components/Skeleton';
import { SyncRefreshControl } from '../../../components/SyncRefreshControl';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { selectIsOffline } from '../../../store/sync/syncSelectors';
import { LIST_PANE_MAX_WIDTH, SPACING } from '../../../theme/tokens';
import { SyncBanners } from '../../sync/SyncBanners';

/** The People segment without contacts: the first download, its failure, or an empty account. */
export function NoContactsView() {
  const { t } = useTranslation('contacts');
  const navigation = useNavigation();
  const bottomInset = useBottomInset();
  const isOffline = useSelector(selectIsOffline);
  const scanAction = {
    icon: 'credit-card-scan-outline',
    label: t('add.scan'),
    onPress: () => navigation.navigate('Scan'),
  };
  const importAction = {
    label: t('import.title'),
    onPress: () => navigation.navigate('ImportContacts'),
  };

  return (
    <ScrollView
      refreshControl={<SyncRefreshControl />}
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset }]}
    >
      <OfflineBanner />
      <SyncBanners />
      <DownloadGate
        skeleton={<ListSkeleton rowCount={8} style={styles.skeleton} />}
        offlineMessage={t('list.offlineFirstDownload')}
      >
        <EmptyState
          isIllustrationOptional={isOffline}
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage')}
          action={scanAction}
          secondaryAction={importAction}
        />
      </DownloadGate>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  skeleton: { maxWidth: LIST_PANE_MAX_WIDTH },
});
