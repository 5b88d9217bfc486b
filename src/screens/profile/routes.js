import { ChangeEmailScreen } from '../settings/ChangeEmailScreen';
import { DeleteAccountScreen } from '../settings/DeleteAccountScreen';
import { LicensesScreen } from '../settings/LicensesScreen';
import { PrivacyScreen } from '../settings/PrivacyScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import { CardEditorScreen } from './CardEditorScreen';
import { CardSharingScreen } from './CardSharingScreen';
import { MemberCardScreen } from './MemberCardScreen';
import { ReceivedCardsScreen } from './ReceivedCardsScreen';

export const profileRoutes = [
  { name: 'CardEditor', component: CardEditorScreen, path: 'me/edit' },
  { name: 'CardSharing', component: CardSharingScreen, path: 'me/page' },
  { name: 'ReceivedCards', component: ReceivedCardsScreen, path: 'me/received' },
  { name: 'MemberCard', component: MemberCardScreen, path: 'c/:token' },
  { name: 'Settings', component: SettingsScreen, path: 'settings' },
  { name: 'ChangeEmail', component: ChangeEmailScreen, path: 'settings/email' },
  { name: 'Privacy', component: PrivacyScreen, path: 'settings/privacy' },
  { name: 'Licenses', component: LicensesScreen, path: 'settings/licenses' },
  { name: 'DeleteAccount', component: DeleteAccountScreen, path: 'settings/delete' },
];
