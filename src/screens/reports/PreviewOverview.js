import { Image } from 'expo-image';
import dropWhile from 'lodash/dropWhile';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useIsTextLarge } from '../../hooks/useTextScale';
import { RADIUS, SPACING } from '../../theme/tokens';
import { BarRow } from '../network/insights/BarRow';
import { InsightCard } from '../network/insights/InsightCard';
import { KeyFigures } from '../network/insights/KeyFigures';

function Cover({ cover }) {
  return (
    <Card variant="hero" style={styles.cover}>
      <Icon name="orbit" size={44} color="coral" style={styles.emblem} />
      <Text variant="label" color="onHeroSecondary">
        {cover.kind}
      </Text>
      <Text
        role="heading"
        aria-level={2}
        variant={useIsTextLarge() ? 'header' : 'title'}
        color="onHero"
      >
        {cover.title}
      </Text>
      <Text variant="caption" color="onHeroSecondary">
        {cover.subtitle || cover.date}
      </Text>
      <Text variant="label" color="onHero" style={styles.author}>
        {cover.authorName}
      </Text>
    </Card>
  );
}

/** Every chart is drawn as rows, so a timeline starts at its first month with a value. */
function ChartCard({ chart: { id, title, items, maxValue } }) {
  const rows = id === 'byMonth' ? dropWhile(items, ({ value }) => value === 0) : items;
  if (rows.length === 0) return null;
  return (
    <InsightCard title={title}>
      {rows.map(({ label, value, valueText }, index) => (
        <BarRow key={index} label={label} valueText={valueText} fraction={value / maxValue} />
      ))}
    </InsightCard>
  );
}

/** Everything of a report model that comes before its tables. */
export function PreviewOverview({ model: { cover, summary, keyFigures, charts, orbit } }) {
  return (
    <View style={styles.overview}>
      <Cover cover={cover} />
      <SectionHeader title={summary.title} />
      <Text>{summary.sentences.join(' ')}</Text>
      <KeyFigures figures={keyFigures} minWidth={130} />
      {charts.map((chart) => (
        <ChartCard key={chart.id} chart={chart} />
      ))}
      <InsightCard title={orbit.title}>
        <Image
          source={{ uri: orbit.imageUrl }}
          cachePolicy="none"
          accessibilityLabel={orbit.title}
          style={[styles.orbit, { aspectRatio: orbit.aspectRatio }]}
        />
        <Text variant="caption" color="textSecondary">
          {orbit.caption}
        </Text>
      </InsightCard>
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.md },
  cover: { gap: 0, padding: 20 },
  emblem: { alignSelf: 'flex-end' },
  author: { marginTop: SPACING.lg },
  orbit: { width: '100%', marginBottom: SPACING.sm, borderRadius: RADIUS.field },
});
