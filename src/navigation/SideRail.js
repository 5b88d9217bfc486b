import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../theme/tokens';
import { TabButton } from './TabButton';
import { openTab, TABS } from './tabs';

function getActiveTabName({ routes }) {
  if (routes.some(({ name }) => name === 'Scan')) return 'Scan';
  return getFocusedRouteNameFromRoute(routes[0]) ?? TABS[0].name;
}

/** Replaces the tab bar on wide screens, and stays beside every screen of the stack. */
export function SideRail({ state, navigation }) {
  const insets = useSafeAreaInsets();
  const activeName = getActiveTabName(state);
  return (
    <ScrollView style={styles.rail} contentContainerStyle={{ paddingTop: insets.top }}>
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
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  rail: { flexGrow: 0, width: 96 },
  tabs: { paddingTop: 56, gap: SPACING.sm },
  tab: { paddingVertical: SPACING.md },
});
