import times from 'lodash/times';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { RADIUS, SPACING } from '../../theme/tokens';

const CARD_COUNT = 4;

export function EventListSkeleton() {
  return (
    <Skeleton>
      {times(CARD_COUNT, (index) => (
        <Card key={index} style={styles.card}>
          <SkeletonBlock width={54} height={56} radius={RADIUS.field} />
          <View style={styles.lines}>
            <SkeletonBlock width="75%" />
            <SkeletonBlock width="30%" />
            <SkeletonBlock width="55%" />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

export function EventDetailSkeleton() {
  return (
    <Skeleton style={styles.detail}>
      <SkeletonBlock width="20%" />
      <SkeletonBlock width="80%" height={24} />
      <SkeletonBlock width="45%" />
      <SkeletonBlock width="60%" />
      <SkeletonBlock height={190} radius={RADIUS.card} />
      <SkeletonBlock height={56} radius={RADIUS.card} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  lines: { flex: 1, gap: SPACING.sm },
  detail: { gap: SPACING.xl },
});
