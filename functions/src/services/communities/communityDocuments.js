import { ServiceError } from '../ServiceError.js';

/** Returns the references of a community and of its subcollections. */
export function getCommunityReferences({ firestore }, communityId) {
  const community = firestore.collection('communities').doc(communityId);
  return {
    community,
    members: community.collection('members'),
    posts: community.collection('posts'),
    abuseReports: community.collection('abuseReports'),
    bannedMembers: community.collection('bannedMembers'),
  };
}

/** One document lists a user's communities, so concurrent joins contend for it. */
export function getMembershipsReference({ firestore }, userId) {
  return firestore.collection('communityMemberships').doc(userId);
}

export async function readCommunity(transaction, references) {
  const snapshot = await transaction.get(references.community);
  if (!snapshot.exists) {
    throw new ServiceError('not-found', 'communityNotFound', 'No community has this communityId');
  }
  return snapshot.data();
}

export async function assertMember(transaction, references, userId) {
  if (!(await transaction.get(references.members.doc(userId))).exists) {
    throw new ServiceError('permission-denied', 'membershipRequired', 'The caller is not a member');
  }
}

export async function assertModerator(transaction, references, userId) {
  if ((await readCommunity(transaction, references)).moderatorId !== userId) {
    throw new ServiceError(
      'permission-denied',
      'moderatorRequired',
      'The caller is not moderatorId',
    );
  }
}

/** Returns the snapshots of a user's `bans` and of the `reports` that they filed, in all communities. */
export async function findModerationEntries({ firestore }, userId) {
  const [bans, reports] = await Promise.all([
    firestore.collectionGroup('bannedMembers').where('userId', '==', userId).get(),
    firestore.collectionGroup('abuseReports').where('reporterIds', 'array-contains', userId).get(),
  ]);
  return { bans: bans.docs, reports: reports.docs };
}
