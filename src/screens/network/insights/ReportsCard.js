import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { useActiveTier } from '../../../hooks/useActiveTier';
import { useOpenReports } from '../../reports/useOpenReports';

export function ReportsCard() {
  const { t } = useTranslation('reports');
  const isPaid = useActiveTier() !== 'free';
  const openReports = useOpenReports();
  return (
    <Card variant="list">
      <ListRow
        icon="file-chart"
        title={t('entry.title')}
        subtitle={t('entry.subtitle')}
        trailing={
          isPaid ? undefined : <Badge tone="accent" icon="crown-outline" label={t('entry.paid')} />
        }
        onPress={openReports}
      />
    </Card>
  );
}
