/** In display order. Scan opens above the tabs, so that the camera runs only while it is shown. */
export const TABS = [
  { name: 'Connect', labelKey: 'tabs.connect', icon: 'account-multiple' },
  { name: 'Events', labelKey: 'tabs.events', icon: 'calendar' },
  { name: 'Scan', labelKey: 'tabs.scan', icon: 'credit-card-scan-outline', isStackRoute: true },
  { name: 'Messages', labelKey: 'tabs.messages', icon: 'message-outline' },
  { name: 'Me', labelKey: 'tabs.me', icon: 'badge-account-horizontal' },
];

export function openTab(navigation, { name, isStackRoute }) {
  if (isStackRoute) navigation.navigate(name, undefined, { pop: true });
  else navigation.navigate('Tabs', { screen: name, merge: true }, { pop: true });
}
