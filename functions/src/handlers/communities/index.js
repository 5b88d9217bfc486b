import {
  communitySchema,
  POST_REPORT_REASONS,
  postSchema,
} from '@metwell/core/communities/communitySchemas';
import { documentIdSchema } from '@metwell/core/fieldSchemas';
import { z } from 'zod';

import * as memberships from '../../services/communities/memberships.js';
import * as posts from '../../services/communities/posts.js';
import { defineCallable } from '../defineCallable.js';

const postIdField = { postId: documentIdSchema };

function defineCommunityCallable(service, fields) {
  return defineCallable({
    schema: z.object({ communityId: documentIdSchema, ...fields }),
    handler: (dependencies, { user, input }) => service(dependencies, user, input),
  });
}

export const createCommunity = defineCommunityCallable(
  memberships.createCommunity,
  communitySchema.shape,
);
export const joinCommunity = defineCommunityCallable(memberships.joinCommunity);
export const leaveCommunity = defineCommunityCallable(memberships.leaveCommunity);
export const banCommunityMember = defineCommunityCallable(memberships.banMember, {
  userId: documentIdSchema,
});

export const createCommunityPost = defineCommunityCallable(posts.createPost, {
  ...postIdField,
  ...postSchema.shape,
});
export const deleteCommunityPost = defineCommunityCallable(posts.deleteOwnPost, postIdField);
export const removeCommunityPost = defineCommunityCallable(posts.removePost, postIdField);
export const reportCommunityPost = defineCommunityCallable(posts.reportPost, {
  ...postIdField,
  reason: z.enum(POST_REPORT_REASONS),
});
export const dismissCommunityReport = defineCommunityCallable(posts.dismissReport, postIdField);
