import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';

const BADGES = {
  local: { icon: 'cloud-upload', tone: 'warning' },
  failed: { icon: 'cloud-alert', tone: 'error' },
  conflict: { icon: 'call-split', tone: 'error' },
  reminder: { icon: 'alarm', tone: 'primary' },
  quiet: { icon: 'weather-night', tone: 'neutral' },
  draft: { icon: 'pencil', tone: 'accent' },
  sent: { icon: 'check', tone: 'success' },
};

/** `status` is a result of `getContactStatus`. */
export function StatusBadge({ status, style }) {
  const { t } = useTranslation('contacts');
  return status && <Badge {...BADGES[status]} label={t(`status.${status}`)} style={style} />;
}
