import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { RADIUS, SPACING, TONES } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

/** A status as an icon and a word. `tone` is a key of `TONES`. */
export function Badge({ label, icon, tone = 'neutral', style }) {
  const { colors } = useTheme();
  const { color, tint } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[tint] }, style]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="small" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.badge,
  },
  label: { flexShrink: 1 },
});
