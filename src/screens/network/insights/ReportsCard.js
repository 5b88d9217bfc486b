import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { useActiveTier } from '../../../hooks/useActiveTier';
import { useIsTextLarge } from '../../../hooks/useTextScale';
import { PaidBadge } from '../../billing/PaidBadge';
import { useOpenReports } from '../../reports/useOpenReports';

export function ReportsCard() {
  const { t } = useTranslation('reports');
  const isTextLarge = useIsTextLarge();
  const hasBadge = useActiveTier() === 'free' && !isTextLarge;
  const openReports = useOpenReports();
  return (
    <Card variant="list">
      <ListRow
        icon="file-chart"
        title={t('entry.title')}
        subtitle={t('entry.subtitle')}
        trailing={hasBadge ? <PaidBadge /> : undefined}
        onPress={openReports}
      />
    </Card>
  );
}
