import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A row with `onPress` ends in a chevron, unless `trailing` replaces it or is null. */
export function ListRow({
  icon,
  leading,
  title,
  subtitle,
  subtitleLineCount,
  value,
  trailing,
  isDestructive = false,
  onPress,
  style,
  ...props
}) {
  const Container = onPress ? Touchable : View;
  const hasChevron = onPress && trailing === undefined;

  return (
    <Container onPress={onPress && (() => onPress())} style={[styles.row, style]} {...props}>
      {icon && <Icon name={icon} color={isDestructive ? 'error' : 'primary'} />}
      {leading}
      <View style={styles.content}>
        <View style={styles.texts}>
          <Text variant="row" color={isDestructive ? 'error' : 'text'}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="caption" color="textSecondary" numberOfLines={subtitleLineCount}>
              {subtitle}
            </Text>
          )}
        </View>
        {Boolean(value) && (
          <Text variant="caption" color="textSecondary">
            {value}
          </Text>
        )}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-right" size={22} color="textSecondary" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 48,
    paddingVertical: SPACING.sm,
  },
  // The value moves below the title when both do not fit on one line.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
});
