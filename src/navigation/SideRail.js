import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../theme/tokens';
import { TabList } from './TabList';
import { TABS } from './tabs';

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
      <TabList
        navigation={navigation}
        activeName={activeName}
        style={styles.tabs}
        tabStyle={styles.tab}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  rail: { flexGrow: 0, width: 96 },
  tabs: { paddingTop: 56, gap: SPACING.sm },
  tab: { paddingVertical: SPACING.md },
});
