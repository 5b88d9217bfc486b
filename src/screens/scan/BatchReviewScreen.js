import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Badge } from '../../components/Badge';
import { OfflineBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useToast } from '../../components/ToastProvider';
import { Touchable } from '../../components/Touchable';
import { useAdapters } from '../../hooks/useAdapters';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useBottomInset } from '../../hooks/useBottomInset';
import {
  removeBatchScan,
  saveBatchScan,
  saveConfidentBatchScans,
  selectAssessedBatchScans,
} from '../../store/scans/batchScans';
import { FORM_MAX_WIDTH, SPACING } from '../../theme/tokens';
import { ContactRowContent } from '../contacts/ContactRowContent';
import { useScanLimitSheet } from './useScanLimitSheet';

const STATUS_BADGES = {
  confident: { tone: 'success', icon: 'check' },
  lowConfidence: { tone: 'warning', icon: 'alert-circle-outline' },
  duplicate: { tone: 'primary', icon: 'account-multiple' },
};

function BatchScanRow({ batchScan, onPress }) {
  const { t } = useTranslation('scan');
  const dispatch = useDispatch();
  const showToast = useToast();
  const { status, ...storedScan } = batchScan;
  const { contact } = batchScan.scan;
  const name = contact.fullName || t('batch.unnamed');

  const restoration = useAsyncAction(() => dispatch(saveBatchScan(storedScan)));
  const removal = useAsyncAction(async () => {
    await dispatch(removeBatchScan(batchScan.id));
    showToast({
      message: t('batch.removed'),
      action: { label: t('actions.undo'), onPress: restoration.run },
    });
  });

  return (
    <View style={styles.row}>
      <Touchable onPress={onPress} style={styles.person}>
        <ContactRowContent
          contact={{ ...contact, fullName: name, priority: batchScan.priority }}
          badge={<Badge {...STATUS_BADGES[status]} label={t(`batch.statuses.${status}`)} />}
        />
      </Touchable>
      <IconButton
        icon="trash-can-outline"
        color="textSecondary"
        label={t('fields.remove', { label: name })}
        onPress={removal.run}
      />
    </View>
  );
}

export function BatchReviewScreen({ navigation }) {
  const { t } = useTranslation('scan');
  const dispatch = useDispatch();
  const { haptics } = useAdapters();
  const showToast = useToast();
  const showScanLimitSheet = useScanLimitSheet();
  const bottomInset = useBottomInset();
  const batchScans = useSelector(selectAssessedBatchScans);
  const confidentCount = batchScans.filter(({ status }) => status === 'confident').length;

  const save = useAsyncAction(async () => {
    const { savedCount, overLimitCount } = await dispatch(saveConfidentBatchScans());
    haptics.signalSuccess();
    if (savedCount > 0) showToast({ message: t('batch.saved', { count: savedCount }) });
    if (overLimitCount > 0) showScanLimitSheet();
  });

  const openReview = (capture) => navigation.navigate('ScanReview', { capture });
  const mainAction =
    confidentCount > 0
      ? { label: t('batch.saveConfident', { count: confidentCount }), onPress: save.run }
      : {
          label: t('batch.review', { total: batchScans.length }),
          onPress: () => openReview(batchScans[0]),
        };

  return (
    <Screen
      maxWidth={FORM_MAX_WIDTH}
      title={t('batch.title')}
      isScrollable={false}
      footer={batchScans.length > 0 && <Button {...mainAction} isLoading={save.isPending} />}
    >
      <FlatList
        data={batchScans}
        renderItem={({ item }) => (
          <BatchScanRow batchScan={item} onPress={() => openReview(item)} />
        )}
        contentContainerStyle={[styles.list, { paddingBottom: bottomInset }]}
        ListHeaderComponent={<OfflineBanner />}
        ListEmptyComponent={
          <EmptyState
            icon="check-all"
            title={t('batch.emptyTitle')}
            message={t('batch.emptyMessage')}
            action={{
              label: t('batch.openContacts'),
              onPress: () => navigation.navigate('Tabs', { screen: 'Connect' }, { pop: true }),
            }}
            secondaryAction={{
              label: t('batch.scanMore'),
              onPress: () => navigation.popTo('Scan'),
            }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, padding: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center', marginEnd: -SPACING.sm },
  person: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});
