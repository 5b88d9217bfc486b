import { useTranslation } from 'react-i18next';

const EXPIRY_DAYS = [1, 7, 30, 90, 365];

export function useExpiryOptions() {
  const { t } = useTranslation('events');
  return [
    ...EXPIRY_DAYS.map((count) => ({ value: count, label: t('links.inDays', { count }) })),
    { value: null, label: t('links.never') },
  ];
}
