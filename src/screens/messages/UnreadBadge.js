import { View } from 'react-native';

import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { createStyles } from '../../theme/ThemeProvider';
import { RADIUS } from '../../theme/tokens';

const MAX_SHOWN_COUNT = 99;

/** Decorative: the control that contains it gives the count to screen readers. */
export function UnreadBadge({ count, style }) {
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  if (count === 0) return null;
  const label = count > MAX_SHOWN_COUNT ? `${formatNumber(MAX_SHOWN_COUNT)}+` : formatNumber(count);

  return (
    <View aria-hidden style={[styles.badge, style]}>
      <Text
        variant="small"
        weight={700}
        color="onAccent"
        align="center"
        maxFontSizeMultiplier={1.4}
      >
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  badge: {
    minWidth: 20,
    minHeight: 20,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
}));
