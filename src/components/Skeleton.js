import times from 'lodash/times';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { RADIUS, SPACING } from '../theme/tokens';

export function SkeletonBlock({ width = '100%', height = 12, radius = RADIUS.pill, style }) {
  const { colors } = useTheme();
  return (
    <View style={[{ width, height, borderRadius: radius, backgroundColor: colors.fill }, style]} />
  );
}

/** Wraps `SkeletonBlock`s, and tells a screen reader that content is loading. */
export function Skeleton({ style, children }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('states.loading')}
      style={[styles.skeleton, style]}
    >
      {children}
    </View>
  );
}

function RowSkeleton() {
  return (
    <View style={styles.row}>
      <SkeletonBlock width={44} height={44} />
      <View style={styles.lines}>
        <SkeletonBlock width="45%" />
        <SkeletonBlock width="70%" />
      </View>
    </View>
  );
}

/** A loading list of people, or of cards when `cardHeight` is given. */
export function ListSkeleton({ rowCount = 5, cardHeight, style }) {
  return (
    <Skeleton style={style}>
      {times(rowCount, (index) =>
        cardHeight ? (
          <SkeletonBlock key={index} height={cardHeight} radius={RADIUS.card} />
        ) : (
          <RowSkeleton key={index} />
        ),
      )}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  lines: { flex: 1, gap: SPACING.sm },
});
