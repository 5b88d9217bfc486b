import { getMemberProfile } from '../members/memberProfiles.js';
import { getCommunityReferences, getMembershipsReference } from './communityDocuments.js';

/** Copies the profile of `user` to the member list of each of their communities. */
export function updateMemberProfiles(dependencies, user) {
  return dependencies.firestore.runTransaction(async (transaction) => {
    const memberships = await transaction.get(getMembershipsReference(dependencies, user.id));
    for (const communityId of memberships.get('communityIds') ?? []) {
      const { members } = getCommunityReferences(dependencies, communityId);
      transaction.update(members.doc(user.id), getMemberProfile(user));
    }
  });
}
