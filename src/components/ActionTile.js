import { ActivityIndicator, View } from 'react-native';

import { useIsTextLarge, useTextScale } from '../hooks/useTextScale';
import { createStyles, useTheme } from '../theme/ThemeProvider';
import { RADIUS, SPACING } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MIN_TILE_WIDTH = 50;

export function ActionTile({
  icon,
  label,
  isLoading = false,
  maxTextScale = Infinity,
  onPress,
  ...props
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const textScale = Math.min(useTextScale(), maxTextScale);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      onPress={() => onPress()}
      style={[styles.tile, { minWidth: MIN_TILE_WIDTH * textScale }]}
      {...props}
    >
      <View style={styles.square}>
        {isLoading ? (
          <ActivityIndicator aria-hidden color={colors.primary} />
        ) : (
          <Icon name={icon} />
        )}
      </View>
      <Text variant="small" align="center" maxFontSizeMultiplier={Math.max(textScale, 1)}>
        {label}
      </Text>
    </Touchable>
  );
}

export function ActionTileRow({ children }) {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  return <View style={[styles.row, isTextLarge && styles.largeRow]}>{children}</View>;
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around', gap: SPACING.sm },
  largeRow: { justifyContent: 'center', columnGap: SPACING.lg },
  tile: { alignItems: 'center', gap: 6 },
  square: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: colors.fill,
  },
}));
