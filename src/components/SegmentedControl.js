import { View } from 'react-native';

import { useIsTextLarge } from '../hooks/useTextScale';
import { createStyles } from '../theme/ThemeProvider';
import { RADIUS, SPACING, TOUCH_TARGET } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * With large text, an unselected option shows its `icon` instead of its label, so that one row fits.
 * @param {{ value: *, label: string, icon?: string }[]} props.options
 */
export function SegmentedControl({ options, value, onChange, style }) {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  return (
    <View role="tablist" style={[styles.control, isTextLarge && styles.wrapping, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const isIconOnly = isTextLarge && !isSelected && Boolean(option.icon);
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, isIconOnly && styles.iconTarget]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              {isIconOnly ? (
                <Icon name={option.icon} size={30} color="textSecondary" />
              ) : (
                <Text
                  variant="label"
                  color={isSelected ? 'onPrimary' : 'textSecondary'}
                  align="center"
                >
                  {option.label}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  control: { flexDirection: 'row', borderRadius: RADIUS.field, backgroundColor: colors.fill },
  wrapping: { flexWrap: 'wrap' },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '25%',
    minHeight: TOUCH_TARGET,
    padding: SPACING.xs,
  },
  iconTarget: { flexGrow: 0, minWidth: 60, alignItems: 'center' },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: 10,
  },
  selected: { backgroundColor: colors.primary },
}));
