import { CRM_NAMES } from '@metwell/core/crm/providers';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';

function useMainAction(exportState) {
  const { t } = useTranslation('crm');
  const navigation = useNavigation();
  const { provider, rows, doneCount, pendingCount, failedExports, isExpired, isSubmitted } =
    exportState;
  const hasUnsentContacts =
    doneCount + pendingCount + failedExports.length + exportState.missingCount < rows.length;

  if (isExpired)
    return { label: t('links.reconnect'), icon: 'link-variant', onPress: exportState.reconnectCrm };
  if (hasUnsentContacts) {
    return {
      label: t('export.send', { crm: CRM_NAMES[provider] }),
      icon: 'send',
      onPress: exportState.sendContacts,
    };
  }
  if (pendingCount === 0 && failedExports.length > 0) {
    return { label: t('export.retryFailed'), icon: 'refresh', onPress: exportState.retryFailures };
  }
  if (isSubmitted) return { label: t('actions.done'), onPress: navigation.goBack };
  return { label: t('export.sendAgain'), variant: 'outline', onPress: exportState.sendContacts };
}

/** `exportState` is the result of `useCrmExport`. */
export function ExportFooter({ exportState }) {
  const action = useMainAction(exportState);
  return (
    <>
      <ErrorBanner error={exportState.error} />
      <Button {...action} isLoading={exportState.isRequesting} />
    </>
  );
}
