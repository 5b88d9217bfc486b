import { CommunityMembersScreen } from './CommunityMembersScreen';
import { CommunityReportsScreen } from './CommunityReportsScreen';
import { CommunityScreen } from './CommunityScreen';
import { CreateCommunityScreen } from './CreateCommunityScreen';
import { CreatePostScreen } from './CreatePostScreen';

export const communitiesRoutes = [
  { name: 'Community', component: CommunityScreen, path: 'communities/:communityId' },
  {
    name: 'CommunityMembers',
    component: CommunityMembersScreen,
    path: 'communities/:communityId/members',
  },
  {
    name: 'CommunityReports',
    component: CommunityReportsScreen,
    path: 'communities/:communityId/reports',
  },
  {
    name: 'CreateCommunityPost',
    component: CreatePostScreen,
    path: 'communities/:communityId/new-post',
  },
  { name: 'CreateCommunity', component: CreateCommunityScreen, path: 'new-community' },
];
