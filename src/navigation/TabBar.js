import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, useTheme } from '../theme/ThemeProvider';
import { SHADOWS, SPACING } from '../theme/tokens';
import { TabList } from './TabList';

const PILL_HEIGHT = 64;
const SCAN_BUTTON_OVERHANG = 20;

function useBottomMargin() {
  return Math.max(useSafeAreaInsets().bottom, SPACING.md);
}

export function useTabBarHeight() {
  return useBottomMargin() + PILL_HEIGHT + SCAN_BUTTON_OVERHANG;
}

export function TabBar({ state, navigation }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const bottomMargin = useBottomMargin();
  const activeName = state.routes[state.index].name;
  return (
    <View style={[styles.bar, { bottom: bottomMargin }]}>
      <LinearGradient
        colors={[`${colors.surface}00`, colors.surface, colors.surface]}
        style={[styles.scrim, { bottom: -bottomMargin }]}
      />
      <View style={styles.pill} />
      <TabList
        navigation={navigation}
        activeName={activeName}
        style={styles.tabs}
        tabStyle={styles.tab}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { position: 'absolute', start: SPACING.md, end: SPACING.md, pointerEvents: 'box-none' },
  // Fades out the content that scrolls behind and below the bar.
  scrim: {
    position: 'absolute',
    top: 0,
    start: -SPACING.md,
    end: -SPACING.md,
    pointerEvents: 'none',
  },
  pill: {
    position: 'absolute',
    start: 0,
    end: 0,
    bottom: 0,
    height: PILL_HEIGHT,
    borderRadius: PILL_HEIGHT / 2,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
  tabs: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingHorizontal: SPACING.xs,
    pointerEvents: 'box-none',
  },
  tab: { flex: 1, minHeight: PILL_HEIGHT, paddingBottom: 9 },
}));
