import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../hooks/useFormatters';
import { SPACING } from '../../../theme/tokens';
import { describeContact } from '../describeContact';
import { abbreviateText, PreviewSection } from './PreviewSection';

export function ImportSummary({
  sourceName,
  analysis: { newCandidates, duplicates, skippedRows },
}) {
  const { t } = useTranslation('contacts');
  const { formatNumber } = useFormatters();
  const counts = {
    new: newCandidates.length,
    duplicates: duplicates.length,
    skipped: skippedRows.length,
  };
  return (
    <Card variant="hero">
      <Text variant="section" color="onHero">
        {sourceName}
      </Text>
      <View style={styles.counts}>
        {Object.entries(counts).map(([name, count]) => (
          <View key={name} accessible style={styles.count}>
            <Text variant="title" color="onHero">
              {formatNumber(count)}
            </Text>
            <Text variant="caption" color="onHeroSecondary">
              {t(`import.counts.${name}`)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

export function NewContactsSection({ candidates }) {
  const { t } = useTranslation('contacts');
  return (
    <PreviewSection
      title={t('import.newContacts')}
      items={candidates}
      renderItem={(candidate, index) => (
        <ListRow
          key={index}
          leading={<Avatar name={candidate.fullName} size={36} />}
          title={candidate.fullName}
          subtitle={describeContact(candidate)}
        />
      )}
    />
  );
}

export function ProblemSections({ analysis: { skippedRows, invalidValues, table } }) {
  const { t } = useTranslation('contacts');
  return (
    <>
      <PreviewSection
        title={t('import.skippedRows')}
        items={skippedRows}
        renderItem={({ rowNumber: number, reason, text }) => (
          <ListRow
            key={number}
            title={t(`import.skipReasons.${reason}`)}
            subtitle={abbreviateText(text)}
            value={table ? t('import.row', { number }) : t('import.entry', { number })}
          />
        )}
      />
      <PreviewSection
        title={t('import.invalidValues')}
        items={invalidValues}
        renderItem={({ fullName, kind, value }, index) => (
          <ListRow
            key={index}
            title={fullName}
            subtitle={t(`import.invalidReasons.${kind}`, { value: abbreviateText(value) })}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  count: { flexGrow: 1, minWidth: '28%' },
});
