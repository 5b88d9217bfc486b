import { View } from 'react-native';

import { createStyles } from '../theme/ThemeProvider';
import { RADIUS, SPACING, TOUCH_TARGET } from '../theme/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** An icon button that floats over a map or the globe. */
export function MapButton({ icon, label, onPress, style, ...props }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.target, style]}
      {...props}
    >
      <View style={styles.disc}>
        <Icon name={icon} size={18} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  target: { width: TOUCH_TARGET, height: TOUCH_TARGET, padding: SPACING.xs },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
