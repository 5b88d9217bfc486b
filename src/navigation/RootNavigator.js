import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import { useIsMotionReduced } from '../hooks/useIsMotionReduced';
import { useIsWideLayout } from '../hooks/useIsWideLayout';
import { ProfileSetupScreen } from '../screens/auth/ProfileSetupScreen';
import { SignInCodeScreen } from '../screens/auth/SignInCodeScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { UpgradeSheetProvider } from '../screens/billing/UpgradeSheetProvider';
import { StartupScreen } from '../screens/startup/StartupScreen';
import { selectHasProfile, selectSessionStatus, selectUser } from '../store/session/sessionSlice';
import { renderScreenBoundary } from './renderScreenBoundary';
import { SideRail } from './SideRail';
import { STACK_ROUTES } from './stackRoutes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

const ROUTES_BY_STAGE = {
  signIn: [
    { name: 'Welcome', component: WelcomeScreen },
    { name: 'SignInCode', component: SignInCodeScreen },
  ],
  profile: [{ name: 'ProfileSetup', component: ProfileSetupScreen }],
  main: [{ name: 'Tabs', component: TabNavigator }, ...STACK_ROUTES],
};

function selectStage(state) {
  const status = selectSessionStatus(state);
  if (status === 'signedOut') return 'signIn';
  if (status !== 'signedIn' || !selectUser(state)) return 'startup';
  return selectHasProfile(state) ? 'main' : 'profile';
}

function MainLayout({ state, navigation, children }) {
  const isWideLayout = useIsWideLayout();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.layout, { paddingHorizontal: Math.max(insets.left, insets.right) }]}>
      {isWideLayout && <SideRail state={state} navigation={navigation} />}
      <View role="main" style={styles.content}>
        <UpgradeSheetProvider>{children}</UpgradeSheetProvider>
      </View>
    </View>
  );
}

const renderMainLayout = (props) => <MainLayout {...props} />;

export function RootNavigator() {
  const stage = useSelector(selectStage);
  const isMotionReduced = useIsMotionReduced();
  if (stage === 'startup') return <StartupScreen />;

  return (
    <Stack.Navigator
      layout={stage === 'main' ? renderMainLayout : undefined}
      screenLayout={renderScreenBoundary}
      screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
    >
      {ROUTES_BY_STAGE[stage].map(({ name, component, options }) => (
        <Stack.Screen key={name} name={name} component={component} options={options} />
      ))}
    </Stack.Navigator>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, flexDirection: 'row' },
  content: { flex: 1 },
});
