import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { useTextScale } from '../../../hooks/useTextScale';
import { SPACING } from '../../../theme/tokens';

/** Tiles of `{ value, label, onPress? }` that wrap below `minWidth`. The first is highlighted. */
export function KeyFigures({ figures, minWidth = 88 }) {
  const flexBasis = minWidth * useTextScale();
  return (
    <View style={styles.row}>
      {figures.map(({ value, label, onPress }, index) => (
        <Card
          key={label}
          variant={index === 0 ? 'hero' : 'filled'}
          onPress={onPress}
          style={[styles.tile, { flexBasis }]}
        >
          <Text variant="title" color={index === 0 ? 'onHero' : 'text'}>
            {value}
          </Text>
          <Text variant="caption" color={index === 0 ? 'onHeroSecondary' : 'textSecondary'}>
            {label}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: { flexGrow: 1, flexShrink: 1, gap: 0, padding: SPACING.md },
});
