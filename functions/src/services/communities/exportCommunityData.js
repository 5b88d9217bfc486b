import {
  findModerationEntries,
  getCommunityReferences,
  getMembershipsReference,
} from './communityDocuments.js';
import { findAuthoredPosts } from './posts.js';

async function readMembership(dependencies, userId, communityId) {
  const references = getCommunityReferences(dependencies, communityId);
  const [community, member] = await dependencies.firestore.getAll(
    references.community,
    references.members.doc(userId),
  );
  return {
    communityId,
    name: community.get('name'),
    joinedAt: member.get('joinedAt'),
    isModerator: community.get('moderatorId') === userId,
  };
}

function getCommunityId(snapshot) {
  return snapshot.ref.parent.parent.id;
}

/** Returns a user's `{ memberships, posts, bans, reportedPosts }` as JSON values. */
export async function exportCommunityData(dependencies, userId) {
  const snapshot = await getMembershipsReference(dependencies, userId).get();
  const communityIds = snapshot.get('communityIds') ?? [];
  const posts = await findAuthoredPosts(dependencies, userId);
  const { bans, reports } = await findModerationEntries(dependencies, userId);
  return {
    memberships: await Promise.all(
      communityIds.map((id) => readMembership(dependencies, userId, id)),
    ),
    posts: posts.map((post) => ({ communityId: getCommunityId(post), ...post.data() })),
    bans: bans.map((ban) => ({ communityId: getCommunityId(ban), bannedAt: ban.get('bannedAt') })),
    reportedPosts: reports.map((report) => ({
      communityId: getCommunityId(report),
      postId: report.id,
    })),
  };
}
