import { SECTORS } from '@metwell/core/sectors';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { SECTOR_ICONS } from '../../domain/sectorIcons';
import { AVATAR_COLORS, RADIUS } from '../../theme/tokens';

export function SectorIcon({ sector }) {
  const { color, tint } = AVATAR_COLORS[SECTORS.indexOf(sector) % AVATAR_COLORS.length];
  return (
    <View style={[styles.tile, { backgroundColor: tint }]}>
      <Icon name={SECTOR_ICONS[sector]} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 44,
    height: 44,
    borderRadius: RADIUS.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
