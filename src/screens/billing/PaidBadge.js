import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';

/** Marks a feature that a free user has to upgrade for. */
export function PaidBadge() {
  const { t } = useTranslation('billing');
  return <Badge tone="accent" icon="license" label={t('upgrade.badge')} />;
}
