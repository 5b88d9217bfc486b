import mapValues from 'lodash/mapValues.js';

import {
  createCommunity,
  joinCommunity,
} from '../../functions/src/services/communities/memberships.js';
import { createPost, reportPost } from '../../functions/src/services/communities/posts.js';
import { DEMO_COMMUNITIES, DEMO_MEMBERS } from './demoCommunities.js';

const HOUR_MS = 60 * 60 * 1000;

async function seedCommunity(dependencies, users, { members, posts, ...community }) {
  const { communityId } = community;
  const [moderator, ...otherMembers] = members.map((key) => users[key]);
  await createCommunity(dependencies, moderator, community);
  for (const member of otherMembers) await joinCommunity(dependencies, member, { communityId });

  for (const [author, hoursAgo, text, reporter] of posts) {
    const postTime = new Date(dependencies.getCurrentTime() - hoursAgo * HOUR_MS);
    const post = { communityId, postId: `post-${hoursAgo}` };
    await createPost({ ...dependencies, getCurrentTime: () => postTime }, users[author], {
      ...post,
      text,
    });
    if (reporter) await reportPost(dependencies, users[reporter], { ...post, reason: 'spam' });
  }
}

export async function seedDemoCommunities(dependencies, demoUsers) {
  const members = mapValues(DEMO_MEMBERS, (member, key) => ({
    ...member,
    id: `demo-${key}`,
    tier: 'syndicate',
  }));
  for (const community of DEMO_COMMUNITIES) {
    await seedCommunity(dependencies, { ...members, ...demoUsers }, community);
  }
}
