import { summarizeGlobe } from '@metwell/core/events/globeEvents';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../hooks/useFormatters';
import { SPACING } from '../../../theme/tokens';

export function GlobeStatistics({ events }) {
  const { t } = useTranslation('events');
  const { formatNumber } = useFormatters();
  return (
    <Card variant="filled" style={styles.card}>
      {Object.entries(summarizeGlobe(events)).map(([name, count]) => (
        <View key={name} accessible style={styles.statistic}>
          <Text variant="title">{formatNumber(count)}</Text>
          <Text variant="caption" color="textSecondary">
            {t(`globe.${name}`, { count })}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACING.md },
  statistic: { flexGrow: 1, minWidth: '28%', alignItems: 'center' },
});
