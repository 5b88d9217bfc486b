import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '../theme/ThemeProvider';
import { SHADOWS, SPACING } from '../theme/tokens';
import { TabButton } from './TabButton';
import { openTab, TABS } from './tabs';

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
  const activeName = state.routes[state.index].name;
  return (
    <View style={[styles.bar, { bottom: useBottomMargin() }]}>
      <View style={styles.pill} />
      <View role="tablist" style={styles.tabs}>
        {TABS.map((tab) => (
          <TabButton
            key={tab.name}
            tab={tab}
            isActive={tab.name === activeName}
            onPress={() => openTab(navigation, tab)}
            style={styles.tab}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { position: 'absolute', start: SPACING.md, end: SPACING.md, pointerEvents: 'box-none' },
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
