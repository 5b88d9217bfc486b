import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useDispatch } from 'react-redux';

import { useToast } from '../../../components/ToastProvider';
import { useAdapters } from '../../../hooks/useAdapters';
import { enableReminders } from '../../../store/contacts/reminders';

/** Returns a function that asks for the permission to notify, and explains a refusal. */
export function useEnableReminders() {
  const { t } = useTranslation('contacts');
  const dispatch = useDispatch();
  const showToast = useToast();
  const { browser } = useAdapters();

  return async function requestPermission() {
    if (await dispatch(enableReminders())) return;
    // A page cannot open the browser's settings.
    const action = Platform.OS !== 'web' && {
      label: t('actions.openSettings'),
      onPress: browser.openSystemSettings,
    };
    showToast({ tone: 'warning', message: t('reminders.permissionDenied'), action });
  };
}
