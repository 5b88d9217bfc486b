import { DRAFT_KINDS } from '@metwell/core/drafts/draftSchemas';

import { FollowUpEditorScreen, FollowUpsScreen } from './FollowUpEditorScreen';

export const followUpsRoutes = [
  { name: 'FollowUps', component: FollowUpsScreen, path: 'follow-ups' },
  {
    name: 'FollowUpEditor',
    component: FollowUpEditorScreen,
    path: `follow-ups/:contactId/:kind(${DRAFT_KINDS.join('|')})?/:otherContactId?`,
  },
];
