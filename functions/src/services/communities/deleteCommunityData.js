import { FieldValue } from 'firebase-admin/firestore';

import { findModerationEntries, getMembershipsReference } from './communityDocuments.js';
import { leaveCommunity } from './memberships.js';
import { deleteOwnPost, findAuthoredPosts } from './posts.js';

async function deleteMemberships(dependencies, user) {
  const memberships = await getMembershipsReference(dependencies, user.id).get();
  for (const communityId of memberships.get('communityIds') ?? []) {
    await leaveCommunity(dependencies, user, { communityId });
  }
  await memberships.ref.delete();
}

async function deletePosts(dependencies, user) {
  for (const { id, ref } of await findAuthoredPosts(dependencies, user.id)) {
    await deleteOwnPost(dependencies, user, { communityId: ref.parent.parent.id, postId: id });
  }
}

async function deleteModerationEntries(dependencies, user) {
  const { bans, reports } = await findModerationEntries(dependencies, user.id);
  const withdrawReport = (report) =>
    report.get('reporterIds').length === 1
      ? report.ref.delete()
      : report.ref.update({ reporterIds: FieldValue.arrayRemove(user.id) });
  await Promise.all([...bans.map(({ ref }) => ref.delete()), ...reports.map(withdrawReport)]);
}

/** Removes every trace of a user from all communities. Idempotent. */
export async function deleteCommunityData(dependencies, userId) {
  const user = { id: userId };
  await deleteMemberships(dependencies, user);
  await deletePosts(dependencies, user);
  await deleteModerationEntries(dependencies, user);
}
