import { View } from 'react-native';

import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { createStyles } from '../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../theme/tokens';

/** Decorative: the dates are also written beside it. */
export function DateTile({ date, isMuted = false }) {
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const color = isMuted ? 'textSecondary' : 'accent';
  const month = formatDate(date, 'month');
  const day = formatDate(date, 'day');
  return (
    <View aria-hidden style={[styles.tile, isMuted && styles.muted]}>
      <Text variant="small" weight={700} color={color} style={styles.month}>
        {month}
      </Text>
      <Text variant="header" color={color}>
        {day}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 54,
    minHeight: 56,
    padding: SPACING.xs,
    borderRadius: RADIUS.field,
    backgroundColor: colors.accentTint,
  },
  muted: { backgroundColor: colors.fill },
  month: { textTransform: 'uppercase' },
}));
