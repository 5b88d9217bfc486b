import { View } from 'react-native';

import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useTextScale } from '../../hooks/useTextScale';
import { createStyles } from '../../theme/ThemeProvider';
import { RADIUS } from '../../theme/tokens';

const MAX_SHOWN_COUNT = 99;
const DIAMETER = 20;
const MAX_TEXT_SCALE = 1.4;

/** Decorative: the control that contains it gives the count to screen readers. */
export function UnreadBadge({ count, style }) {
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  const diameter = DIAMETER * Math.min(useTextScale(), MAX_TEXT_SCALE);
  if (count === 0) return null;
  const label = count > MAX_SHOWN_COUNT ? `${formatNumber(MAX_SHOWN_COUNT)}+` : formatNumber(count);

  return (
    <View aria-hidden style={[styles.badge, { minWidth: diameter, minHeight: diameter }, style]}>
      <Text
        variant="small"
        weight={700}
        color="onAccent"
        align="center"
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
      >
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  badge: {
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
}));
