import truncate from 'lodash/truncate';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { SectionHeader } from '../../../components/SectionHeader';
import { useFormatters } from '../../../hooks/useFormatters';
import { SPACING } from '../../../theme/tokens';
import { PagedRows } from '../PagedRows';

export function abbreviateText(text) {
  return truncate(text.replace(/\s+/g, ' '), { length: 60, omission: '…' });
}

/** A titled, counted list in the import preview, with `children` above it. Nothing without `items`. */
export function PreviewSection({ title, children, ...rowProps }) {
  const { formatNumber } = useFormatters();
  if (rowProps.items.length === 0) return null;
  return (
    <View style={styles.section}>
      <SectionHeader title={title} detail={formatNumber(rowProps.items.length)} />
      {children}
      <Card variant="list">
        <PagedRows {...rowProps} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.sm, marginTop: SPACING.xs } });
