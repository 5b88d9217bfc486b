import { getCommunityReferences, getMembershipsReference } from './communityDocuments.js';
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

/** Returns a user's `{ memberships, posts }` as JSON values. */
export async function exportCommunityData(dependencies, userId) {
  const snapshot = await getMembershipsReference(dependencies, userId).get();
  const communityIds = snapshot.get('communityIds') ?? [];
  const posts = await findAuthoredPosts(dependencies, userId);
  return {
    memberships: await Promise.all(
      communityIds.map((id) => readMembership(dependencies, userId, id)),
    ),
    posts: posts.map((post) => ({ communityId: post.ref.parent.parent.id, ...post.data() })),
  };
}
