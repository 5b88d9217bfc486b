import { MessageRequestsScreen } from './chats/MessageRequestsScreen';
import { ConversationScreen } from './conversation/ConversationScreen';
import { MessageGlobeScreen } from './conversation/MessageGlobeScreen';
import { PeopleYouKnowScreen } from './people/PeopleYouKnowScreen';
import { BlockedMembersScreen } from './security/BlockedMembersScreen';
import { DevicesScreen } from './security/DevicesScreen';
import { FingerprintScreen } from './security/FingerprintScreen';
import { NewUpdateScreen } from './updates/NewUpdateScreen';

export const messagesRoutes = [
  { name: 'Conversation', component: ConversationScreen, path: 'chats/:userId' },
  { name: 'Fingerprint', component: FingerprintScreen, path: 'chats/:userId/security-code' },
  {
    name: 'MessageGlobe',
    component: MessageGlobeScreen,
    options: { fullScreenGestureEnabled: false },
  },
  { name: 'MessageRequests', component: MessageRequestsScreen, path: 'messages/requests' },
  { name: 'PeopleYouKnow', component: PeopleYouKnowScreen, path: 'people-you-know' },
  { name: 'NewUpdate', component: NewUpdateScreen, path: 'updates/new' },
  { name: 'Devices', component: DevicesScreen, path: 'devices' },
  { name: 'BlockedMembers', component: BlockedMembersScreen, path: 'blocked' },
];
