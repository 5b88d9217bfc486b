import { View } from 'react-native';

import { TabButton } from './TabButton';
import { openTab, TABS } from './tabs';

export function TabList({ navigation, activeName, style, tabStyle }) {
  return (
    <View role="tablist" style={style}>
      {TABS.map((tab) => (
        <TabButton
          key={tab.name}
          tab={tab}
          isActive={tab.name === activeName}
          onPress={() => openTab(navigation, tab)}
          style={tabStyle}
        />
      ))}
    </View>
  );
}
