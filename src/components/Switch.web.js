import { View } from 'react-native';

import { createStyles } from '../theme/ThemeProvider';
import { RADIUS, TOUCH_TARGET } from '../theme/tokens';

const INPUT_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  margin: 0,
  appearance: 'none',
  borderRadius: RADIUS.field,
  cursor: 'pointer',
};

/** The switch of react-native-web is 20 points high, and misplaces its thumb in a right-to-left layout. */
export function Switch({ label, value, onChange, isDisabled }) {
  const styles = useStyles();
  return (
    <View style={[styles.target, isDisabled && styles.disabled]}>
      <View style={[styles.track, value && styles.checkedTrack]}>
        <View style={styles.thumb} />
      </View>
      <input
        type="checkbox"
        role="switch"
        aria-label={label}
        checked={Boolean(value)}
        disabled={isDisabled}
        onChange={({ target }) => onChange(target.checked)}
        style={INPUT_STYLE}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  target: { width: 48, height: TOUCH_TARGET, justifyContent: 'center' },
  disabled: { opacity: 0.45 },
  track: { padding: 3, borderRadius: RADIUS.pill, backgroundColor: colors.inputBorder },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.pill, backgroundColor: colors.onHero },
}));
