import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { OfflineBanner } from '../../../components/Banner';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { ListSkeleton } from '../../../components/Skeleton';
import { SyncRefreshControl } from '../../../components/SyncRefreshControl';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { selectHasDownloaded, selectSyncErrorReason } from '../../../store/sync/syncSelectors';
import { synchronize } from '../../../store/sync/syncThunks';
import { SPACING } from '../../../theme/tokens';
import { SyncBanners } from '../../sync/SyncBanners';

function NoContactsState() {
  const { t } = useTranslation('contacts');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const hasDownloaded = useSelector(selectHasDownloaded);
  const errorReason = useSelector(selectSyncErrorReason);
  const retry = useAsyncAction(() => dispatch(synchronize()), { isErrorInline: true });

  if (hasDownloaded) {
    return (
      <EmptyState
        title={t('list.emptyTitle')}
        message={t('list.emptyMessage')}
        action={{
          icon: 'credit-card-scan-outline',
          label: t('add.scan'),
          onPress: () => navigation.navigate('Scan'),
        }}
        secondaryAction={{
          label: t('import.title'),
          onPress: () => navigation.navigate('ImportContacts'),
        }}
      />
    );
  }
  if (!errorReason || retry.isPending) return <ListSkeleton rowCount={8} />;
  return (
    <ErrorState
      error={{ reason: errorReason }}
      offlineMessage={t('list.offlineFirstDownload')}
      onRetry={retry.run}
    />
  );
}

/** The People segment without contacts: the first download, its failure, or an empty account. */
export function NoContactsView() {
  return (
    <ScrollView
      refreshControl={<SyncRefreshControl />}
      contentContainerStyle={[styles.content, { paddingBottom: useBottomInset() }]}
    >
      <OfflineBanner />
      <SyncBanners />
      <NoContactsState />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
