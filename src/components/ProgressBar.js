import clamp from 'lodash/clamp';
import { View } from 'react-native';

import { createStyles, useTheme } from '../theme/ThemeProvider';
import { RADIUS } from '../theme/tokens';

/** `fraction` runs from 0 to 1. `label` is for screen readers. */
export function ProgressBar({ fraction, label, color = 'primary', style }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.round(clamp(fraction, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    height: 8,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
    backgroundColor: colors.divider,
  },
  bar: { height: '100%', borderRadius: RADIUS.pill },
}));
