import { useTranslation } from 'react-i18next';

import { useToast } from '../../../components/ToastProvider';
import { useAdapters } from '../../../hooks/useAdapters';

/** Returns a function that opens a URL, and says so when the device has no app for it. */
export function useOpenUrl() {
  const { t } = useTranslation('contacts');
  const { browser } = useAdapters();
  const showToast = useToast();
  return (url) =>
    browser.openUrl(url).catch(() => showToast({ tone: 'error', message: t('detail.cannotOpen') }));
}
