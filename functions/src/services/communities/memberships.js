import { getTierLimits } from '@metwell/core/tiers';
import { FieldValue } from 'firebase-admin/firestore';

import { getMemberProfile } from '../members/memberProfiles.js';
import { consumeRateLimit } from '../rateLimits.js';
import { ServiceError } from '../ServiceError.js';
import {
  assertModerator,
  getCommunityReferences,
  getMembershipsReference,
  readCommunity,
} from './communityDocuments.js';

const CREATION_LIMIT = { name: 'createCommunity', maxCount: 20, windowSeconds: 86_400 };
const JOIN_LIMIT = { name: 'joinCommunity', maxCount: 200, windowSeconds: 3_600 };
export const BAN_LIMIT = { name: 'banCommunityMember', maxCount: 1_000, windowSeconds: 86_400 };

/** Performs its transaction's last read, so the caller writes after it. */
async function addMember(dependencies, transaction, references, user) {
  const currentTime = dependencies.getCurrentTime();
  const membershipsReference = getMembershipsReference(dependencies, user.id);
  const communityIds = (await transaction.get(membershipsReference)).get('communityIds') ?? [];
  const limit = getTierLimits(user, currentTime).communityCount;
  if (communityIds.length >= limit) {
    const message = `The tier allows ${limit} communities`;
    throw new ServiceError('resource-exhausted', 'communityLimitReached', message, { limit });
  }

  transaction.set(membershipsReference, {
    userId: user.id,
    communityIds: [...communityIds, references.community.id],
  });
  transaction.set(references.members.doc(user.id), {
    userId: user.id,
    ...getMemberProfile(user),
    joinedAt: currentTime.toISOString(),
  });
}

/** The community's document is deleted with its last member. */
async function deleteMember(dependencies, transaction, references, userId) {
  const member = await transaction.get(references.members.doc(userId));
  if (!member.exists) return;
  const { moderatorId, memberCount } = await readCommunity(transaction, references);
  const earliestMembers = await transaction.get(references.members.orderBy('joinedAt').limit(2));
  const successor = earliestMembers.docs.find(({ id }) => id !== userId);

  transaction.delete(member.ref);
  transaction.update(getMembershipsReference(dependencies, userId), {
    communityIds: FieldValue.arrayRemove(references.community.id),
  });
  if (!successor) {
    transaction.delete(references.community);
    return;
  }
  transaction.update(references.community, {
    memberCount: memberCount - 1,
    moderatorId: moderatorId === userId ? successor.id : moderatorId,
  });
}

/** The client chooses `communityId`, so a retry creates no second community. */
export async function createCommunity(dependencies, user, { communityId, ...fields }) {
  await consumeRateLimit(dependencies, CREATION_LIMIT, user.id);
  const references = getCommunityReferences(dependencies, communityId);

  await dependencies.firestore.runTransaction(async (transaction) => {
    const existing = await transaction.get(references.community);
    if (existing.get('moderatorId') === user.id) return;
    if (existing.exists)
      throw new ServiceError('already-exists', 'invalidInput', 'communityId is in use');

    await addMember(dependencies, transaction, references, user);
    transaction.set(references.community, {
      ...fields,
      moderatorId: user.id,
      memberCount: 1,
      createdAt: dependencies.getCurrentTime().toISOString(),
    });
  });
}

export async function joinCommunity(dependencies, user, { communityId }) {
  await consumeRateLimit(dependencies, JOIN_LIMIT, user.id);
  const references = getCommunityReferences(dependencies, communityId);

  await dependencies.firestore.runTransaction(async (transaction) => {
    const { memberCount } = await readCommunity(transaction, references);
    const [member, ban] = await transaction.getAll(
      references.members.doc(user.id),
      references.bannedMembers.doc(user.id),
    );
    if (member.exists) return;
    if (ban.exists) {
      throw new ServiceError('permission-denied', 'removedFromCommunity', 'The caller is banned');
    }
    await addMember(dependencies, transaction, references, user);
    transaction.update(references.community, { memberCount: memberCount + 1 });
  });
}

/** A leaving moderator is succeeded by the member with the earliest `joinedAt`. */
export async function leaveCommunity(dependencies, user, { communityId }) {
  const references = getCommunityReferences(dependencies, communityId);
  await dependencies.firestore.runTransaction((transaction) =>
    deleteMember(dependencies, transaction, references, user.id),
  );
  // Read again, so that a retry finishes an interrupted deletion.
  if ((await references.community.get()).exists) return;
  await dependencies.firestore.recursiveDelete(references.community);
}

/** Also bans an author who left before the moderator saw their post. */
export async function banMember(dependencies, user, { communityId, userId }) {
  if (userId === user.id) {
    throw new ServiceError('invalid-argument', 'invalidInput', 'userId must not be the caller');
  }
  await consumeRateLimit(dependencies, BAN_LIMIT, user.id);
  const references = getCommunityReferences(dependencies, communityId);

  await dependencies.firestore.runTransaction(async (transaction) => {
    await assertModerator(transaction, references, user.id);
    await deleteMember(dependencies, transaction, references, userId);
    const bannedAt = dependencies.getCurrentTime().toISOString();
    transaction.set(references.bannedMembers.doc(userId), { userId, bannedAt });
  });
}
