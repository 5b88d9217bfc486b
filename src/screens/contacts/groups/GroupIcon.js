import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { RADIUS } from '../../../theme/tokens';

export function GroupIcon({ color, icon, size = 36 }) {
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: color }]}>
      {Boolean(icon) && <Icon name={icon} size={size * 0.55} color="onHero" />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
