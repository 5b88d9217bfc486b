import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { SPACING } from '../../theme/tokens';

export function EventBadges({ event, phase, status, peopleCount = 0, hasPlannedBadge }) {
  const { t } = useTranslation('events');
  const isUnconfirmed = phase === 'past' && status === 'planned' && !event.isCustom;
  const badges = [
    phase === 'current' && { icon: 'access-point', tone: 'accent', label: t('status.current') },
    peopleCount > 0 && {
      icon: 'account-multiple',
      tone: 'success',
      label: t('peopleMet.count', { count: peopleCount }),
    },
    status === 'attended' &&
      peopleCount === 0 && { icon: 'check', tone: 'success', label: t('status.attended') },
    hasPlannedBadge &&
      phase !== 'past' &&
      status === 'planned' && { icon: 'bookmark', tone: 'primary', label: t('status.planned') },
    isUnconfirmed && {
      icon: 'help-circle-outline',
      tone: 'warning',
      label: t('status.unconfirmed'),
    },
    event.isCustom && { icon: 'lock-outline', label: t('status.custom') },
  ].filter(Boolean);

  if (badges.length === 0) return null;
  return (
    <View style={styles.badges}>
      {badges.map((badge) => (
        <Badge key={badge.icon} {...badge} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, marginTop: 6 },
});
