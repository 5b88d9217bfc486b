import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useToast } from '../../components/ToastProvider';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { saveUnsavedScans } from '../../store/scans/scanLimit';
import { useUpgradeSheet } from '../billing/useUpgradeSheet';

/** Returns `showScanLimitSheet(contactName?)`. A purchase then saves all unsaved scans. */
export function useScanLimitSheet() {
  const { t } = useTranslation('scan');
  const dispatch = useDispatch();
  const showToast = useToast();
  const showUpgradeSheet = useUpgradeSheet();
  const save = useAsyncAction(async () => {
    const unsavedCount = await dispatch(saveUnsavedScans());
    if (unsavedCount === 0) showToast({ message: t('allScansSaved') });
  });

  return (contactName) => showUpgradeSheet({ feature: 'scans', contactName, onUpgraded: save.run });
}
