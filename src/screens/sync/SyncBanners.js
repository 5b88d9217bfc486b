import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Banner } from '../../components/Banner';
import { selectBatchScans } from '../../store/scans/batchScans';
import { selectUnsavedScans } from '../../store/scans/scanLimit';
import {
  selectConflicts,
  selectContactSyncState,
  selectDeletedContactEdits,
  selectRefusedOperations,
} from '../../store/sync/syncSelectors';

const selectIssueCount = (state) =>
  selectRefusedOperations(state).length +
  selectConflicts(state).length +
  selectDeletedContactEdits(state).length;

function ReviewBanner({ routeName = 'SyncIssues', ...props }) {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  return (
    <Banner
      action={{ label: t('review'), onPress: () => navigation.navigate(routeName) }}
      {...props}
    />
  );
}

/** One banner for each kind of thing on this device that waits for the user. */
export function SyncBanners() {
  const { t } = useTranslation('sync');
  const issueCount = useSelector(selectIssueCount);
  const unsavedScanCount = useSelector((state) => selectUnsavedScans(state).length);
  const batchScanCount = useSelector((state) => selectBatchScans(state).length);

  return (
    <>
      {issueCount > 0 && (
        <ReviewBanner
          tone="error"
          icon="sync-alert"
          message={t('banners.issues', { count: issueCount })}
        />
      )}
      {unsavedScanCount > 0 && (
        <ReviewBanner
          tone="warning"
          icon="timer-sand"
          message={t('banners.unsavedScans', { count: unsavedScanCount })}
        />
      )}
      {batchScanCount > 0 && (
        <ReviewBanner
          routeName="BatchReview"
          tone="primary"
          icon="cards-outline"
          message={t('banners.batchScans', { count: batchScanCount })}
        />
      )}
    </>
  );
}

export function ContactSyncBanner({ contactId }) {
  const { t } = useTranslation('sync');
  const syncState = useSelector((state) => selectContactSyncState(state, contactId));
  if (syncState !== 'failed' && syncState !== 'conflict') return null;
  return <ReviewBanner tone="error" icon="sync-alert" message={t(`contact.${syncState}`)} />;
}
