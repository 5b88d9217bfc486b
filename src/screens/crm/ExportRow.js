import { CRM_NAMES } from '@metwell/core/crm/providers';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsTextLarge } from '../../hooks/useTextScale';

const BADGES = {
  pending: { tone: 'warning', icon: 'cloud-upload-outline' },
  done: { tone: 'success', icon: 'check' },
  failed: { tone: 'error', icon: 'alert-circle-outline' },
};

/** A `ListRow` that states an export's result. Beside a long or large sentence, the badge is only an icon. */
export function ExportRow({ crmExport, ...rowProps }) {
  const { t } = useTranslation('crm');
  const { formatDate } = useFormatters();
  const isTextLarge = useIsTextLarge();
  const { provider, state, error, errorDetail, exportedAt } = crmExport;
  const { icon, tone } = BADGES[state];
  const result = t(`results.${error ?? state}`, {
    crm: CRM_NAMES[provider],
    date: exportedAt && formatDate(exportedAt, 'dateTime'),
  });

  return (
    <ListRow
      subtitle={[result, errorDetail].filter(Boolean).join('\n')}
      trailing={
        isTextLarge || errorDetail ? (
          <Icon name={icon} color={tone} />
        ) : (
          <Badge icon={icon} tone={tone} label={t(`exportStates.${state}`)} />
        )
      }
      {...rowProps}
    />
  );
}
