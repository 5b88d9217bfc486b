import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { SectionHeader } from '../../../components/SectionHeader';
import { SPACING, TOUCH_TARGET } from '../../../theme/tokens';

export function InsightCard({ children, ...headerProps }) {
  return (
    <Card style={styles.card}>
      <SectionHeader {...headerProps} style={styles.header} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xs, paddingBottom: SPACING.md, gap: 0 },
  header: { minHeight: TOUCH_TARGET, alignContent: 'center' },
});
