import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { TabBarInsetContext } from '../hooks/useBottomInset';
import { useIsWideLayout } from '../hooks/useIsWideLayout';
import { ConnectScreen } from '../screens/contacts/ConnectScreen';
import { EventsScreen } from '../screens/events/EventsScreen';
import { MessagesScreen } from '../screens/messages/MessagesScreen';
import { MeScreen } from '../screens/profile/MeScreen';
import { renderScreenBoundary } from './renderScreenBoundary';
import { TabBar, useTabBarHeight } from './TabBar';

const Tab = createBottomTabNavigator();

export function TabNavigator() {
  const isWideLayout = useIsWideLayout();
  const tabBarHeight = useTabBarHeight();
  return (
    <TabBarInsetContext value={isWideLayout ? 0 : tabBarHeight}>
      <Tab.Navigator
        tabBar={(props) => (isWideLayout ? null : <TabBar {...props} />)}
        screenLayout={renderScreenBoundary}
        screenOptions={{ headerShown: false }}
      >
        <Tab.Screen name="Connect" component={ConnectScreen} />
        <Tab.Screen name="Events" component={EventsScreen} />
        <Tab.Screen name="Messages" component={MessagesScreen} />
        <Tab.Screen name="Me" component={MeScreen} />
      </Tab.Navigator>
    </TabBarInsetContext>
  );
}
