import { TIER_LIMITS } from '@metwell/core/tiers';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Badge } from '../../components/Badge';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useToday } from '../../hooks/useToday';
import { selectRemainingScanCount } from '../../store/scans/scanLimit';

export function ScanAllowance() {
  const { t } = useTranslation('scan');
  const today = useToday();
  const currentTime = useCurrentTime();
  const remaining = useSelector((state) => selectRemainingScanCount(state, today, currentTime));
  if (remaining === Infinity) return null;

  return (
    <Badge
      icon="lightning-bolt"
      tone={remaining === 0 ? 'warning' : 'neutral'}
      label={t('allowance', { remaining, limit: TIER_LIMITS.free.scansPerDay })}
    />
  );
}
