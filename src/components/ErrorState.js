import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useErrorMessage } from '../hooks/useErrorMessage';
import { EmptyState } from './EmptyState';

/** Replaces content that failed to load. `offlineMessage` says what still works without a connection. */
export function ErrorState({ error, offlineMessage, onRetry }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOffline = error.reason === 'unreachable';
  const message = (isOffline && offlineMessage) || getErrorMessage(error);
  useAnnouncement(message);

  return (
    <EmptyState
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={isOffline ? t('states.offlineTitle') : t('states.errorTitle')}
      message={message}
      secondaryAction={onRetry && { label: t('actions.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
