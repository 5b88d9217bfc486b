import { TIER_LIMITS } from '@metwell/core/tiers';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useToday } from '../../hooks/useToday';
import { selectRemainingScanCount } from '../../store/scans/scanLimit';
import { SPACING } from '../../theme/tokens';
import { useJoinedCommunities } from '../communities/useJoinedCommunities';
import { useSearchAllowance } from '../events/find/useSearchAllowance';

function getAmountKey(used, limit) {
  if (limit === Infinity) return 'usage.unlimited';
  return used === undefined ? 'usage.upTo' : 'usage.usedOfLimit';
}

/** `used` is undefined while it is unknown. */
function Meter({ label, used, limit }) {
  const { t } = useTranslation('billing');
  return (
    <View style={styles.meter}>
      <View style={styles.texts}>
        <Text variant="label">{label}</Text>
        <Text variant="caption" color="textSecondary">
          {t(getAmountKey(used, limit), { used, limit })}
        </Text>
      </View>
      {used !== undefined && limit !== Infinity && (
        <ProgressBar
          label={label}
          fraction={used / limit}
          color={used >= limit ? 'accent' : 'primary'}
        />
      )}
    </View>
  );
}

export function UsageMeters({ tier }) {
  const { t } = useTranslation('billing');
  const today = useToday();
  const currentTime = useCurrentTime();
  const remainingScanCount = useSelector((state) =>
    selectRemainingScanCount(state, today, currentTime),
  );
  const { searches } = useSearchAllowance();
  const { communities } = useJoinedCommunities();
  const { scansPerDay, searchesPerWeek, communityCount } = TIER_LIMITS[tier];
  const scanCount = scansPerDay === Infinity ? undefined : scansPerDay - remainingScanCount;

  return (
    <Card style={styles.card}>
      <Meter label={t('usage.scans')} used={scanCount} limit={scansPerDay} />
      <Meter label={t('usage.searches')} used={searches} limit={searchesPerWeek} />
      <Meter label={t('usage.communities')} used={communities?.length} limit={communityCount} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  meter: { gap: SPACING.xs },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
