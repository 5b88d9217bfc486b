import { FieldValue } from 'firebase-admin/firestore';

import { getMemberProfile } from '../members/memberProfiles.js';
import { consumeRateLimit } from '../rateLimits.js';
import { ServiceError } from '../ServiceError.js';
import { assertMember, assertModerator, getCommunityReferences } from './communityDocuments.js';

const POST_LIMIT = { name: 'createCommunityPost', maxCount: 60, windowSeconds: 3_600 };
const REPORT_LIMIT = { name: 'reportCommunityPost', maxCount: 60, windowSeconds: 3_600 };

/** Runs `update(transaction, references, postSnapshot)` in a transaction. */
function runPostTransaction(dependencies, { communityId, postId }, update) {
  const references = getCommunityReferences(dependencies, communityId);
  return dependencies.firestore.runTransaction(async (transaction) => {
    await update(transaction, references, await transaction.get(references.posts.doc(postId)));
  });
}

/** The client chooses `postId`, so a retry creates no second post. */
export async function createPost(dependencies, user, input) {
  await consumeRateLimit(dependencies, POST_LIMIT, user.id);

  await runPostTransaction(dependencies, input, async (transaction, references, post) => {
    await assertMember(transaction, references, user.id);
    if (post.exists) return;
    transaction.set(post.ref, {
      authorId: user.id,
      author: getMemberProfile(user),
      text: input.text,
      createdAt: dependencies.getCurrentTime().toISOString(),
      removed: false,
    });
  });
}

export function deleteOwnPost(dependencies, user, input) {
  return runPostTransaction(dependencies, input, (transaction, references, post) => {
    if (!post.exists) return;
    if (post.get('authorId') !== user.id) {
      throw new ServiceError('permission-denied', 'authorRequired', 'The caller is not authorId');
    }
    transaction.delete(post.ref);
    transaction.delete(references.abuseReports.doc(post.id));
  });
}

/** Erases the text, with the copy in its report, and leaves a marker in the feed. */
export function removePost(dependencies, user, input) {
  return runPostTransaction(dependencies, input, async (transaction, references, post) => {
    await assertModerator(transaction, references, user.id);
    if (post.exists) transaction.update(post.ref, { text: '', removed: true });
    transaction.delete(references.abuseReports.doc(post.id));
  });
}

/** All reports of a post share one document, which has the post's id. */
export async function reportPost(dependencies, user, input) {
  await consumeRateLimit(dependencies, REPORT_LIMIT, user.id);

  await runPostTransaction(dependencies, input, async (transaction, references, post) => {
    await assertMember(transaction, references, user.id);
    if (!post.exists || post.get('removed')) {
      throw new ServiceError('not-found', 'postNotFound', 'No visible post has this postId');
    }
    const report = {
      post: post.data(),
      reporterIds: FieldValue.arrayUnion(user.id),
      reasons: FieldValue.arrayUnion(input.reason),
      reportedAt: dependencies.getCurrentTime().toISOString(),
    };
    transaction.set(references.abuseReports.doc(post.id), report, { merge: true });
  });
}

export function dismissReport(dependencies, user, input) {
  return runPostTransaction(dependencies, input, async (transaction, references, post) => {
    await assertModerator(transaction, references, user.id);
    transaction.delete(references.abuseReports.doc(post.id));
  });
}

/** Returns the snapshots of a user's posts in all communities. */
export async function findAuthoredPosts({ firestore }, userId) {
  return (await firestore.collectionGroup('posts').where('authorId', '==', userId).get()).docs;
}
