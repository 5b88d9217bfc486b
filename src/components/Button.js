import { ActivityIndicator, StyleSheet } from 'react-native';

import { useIsTextLarge } from '../hooks/useTextScale';
import { useTheme } from '../theme/ThemeProvider';
import { SPACING, TOUCH_TARGET } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  accent: { color: 'onAccent', background: 'accent', border: 'accent' },
  outline: { color: 'primary', border: 'primary' },
  danger: { color: 'error', border: 'error' },
  link: { color: 'accent' },
};

/** A screen has one `accent` button. `link` is a compact action in text form. */
export function Button({
  label,
  icon,
  variant = 'accent',
  isLoading = false,
  onPress,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const { color, background, border } = VARIANTS[variant];
  const isLink = variant === 'link';
  // A wrapped label fills the pill, and would push the icon to its edge.
  const isIconHidden = useIsTextLarge() && variant === 'accent';
  const shapeStyle = isLink
    ? styles.link
    : [styles.pill, { backgroundColor: colors[background], borderColor: colors[border] }];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      onPress={() => !isLoading && onPress()}
      style={[styles.button, shapeStyle, style]}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden size="small" color={colors[color]} />}
      {icon && !isLoading && !isIconHidden && (
        <Icon name={icon} size={isLink ? 17 : 20} color={color} />
      )}
      <Text
        variant={isLink ? 'label' : 'section'}
        weight={700}
        color={color}
        align={isLink && icon ? 'start' : 'center'}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  pill: {
    minHeight: 50,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: 25,
    borderWidth: 1.5,
  },
  link: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, maxWidth: '100%', gap: SPACING.xs },
  label: { flexShrink: 1 },
});
