import { SECTORS } from '@metwell/core/sectors';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { AVATAR_COLORS, RADIUS } from '../../theme/tokens';

const SECTOR_ICONS = {
  aerospace: 'rocket-launch-outline',
  agriculture: 'sprout-outline',
  automotive: 'car-outline',
  construction: 'crane',
  consulting: 'lightbulb-on-outline',
  education: 'school-outline',
  energy: 'lightning-bolt-outline',
  finance: 'chart-line',
  food: 'silverware-fork-knife',
  government: 'bank-outline',
  healthcare: 'heart-pulse',
  legal: 'scale-balance',
  logistics: 'truck-outline',
  manufacturing: 'factory',
  marketing: 'bullhorn-outline',
  media: 'newspaper-variant-outline',
  'real-estate': 'home-city-outline',
  retail: 'storefront-outline',
  technology: 'chip',
  telecom: 'access-point',
  travel: 'airplane',
  other: 'account-group-outline',
};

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
