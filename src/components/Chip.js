import { ScrollView, View } from 'react-native';

import { useIsWideLayout } from '../hooks/useIsWideLayout';
import { createStyles } from '../theme/ThemeProvider';
import { SPACING, TOUCH_TARGET } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A selected toggle without an `icon` shows a check mark. `hasMenu` marks a chip that opens a picker. */
export function Chip({ label, icon, isSelected, hasMenu = false, onPress, ...props }) {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'text';
  const iconName = icon ?? (isSelected && !hasMenu ? 'check' : null);
  const toggleProps = isSelected !== undefined &&
    !hasMenu && { role: 'checkbox', 'aria-checked': isSelected };

  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={styles.target}
      {...toggleProps}
      {...props}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {iconName && <Icon name={iconName} size={16} color={color} />}
        <Text variant="label" color={color} style={styles.label}>
          {label}
        </Text>
        {hasMenu && <Icon name="chevron-down" size={16} color={color} />}
      </View>
    </Touchable>
  );
}

/**
 * Wraps its chips. With `isScrollable` they stay on one line, which runs under the screen's padding.
 * A mouse cannot drag that line, so turn `wrapsWhenWide` off only if the chips are also offered elsewhere.
 */
export function ChipRow({ isScrollable = false, wrapsWhenWide = true, style, children }) {
  const styles = useStyles();
  const isWideLayout = useIsWideLayout();
  if (!isScrollable || (isWideLayout && wrapsWhenWide))
    return <View style={[styles.row, style]}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, style]}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    paddingVertical: SPACING.xs,
    justifyContent: 'center',
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 34,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: 20,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.accentTint, borderColor: colors.accentTint },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  scrollContent: { alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
}));
