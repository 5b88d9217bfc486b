import { documentIdSchema } from '@metwell/core/fieldSchemas';
import { MAX_HASHES_PER_CALL } from '@metwell/core/members/limits';
import { updatePostSchema } from '@metwell/core/members/updatePostSchema';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { z } from 'zod';

import { applyUserChange } from '../../services/members/applyUserChange.js';
import { linkChangedContacts } from '../../services/members/linkChangedContacts.js';
import { matchIdentifierHashes } from '../../services/members/memberIdentifiers.js';
import {
  deletePost,
  publishAttendanceUpdate,
  publishPost,
  withdrawRoleUpdate,
} from '../../services/members/publishUpdates.js';
import { readUpdateFeed } from '../../services/members/readUpdateFeed.js';
import { defineCallable } from '../defineCallable.js';

const cursorSchema = z.object({
  createdAt: z.iso.datetime(),
  id: z.string().regex(/^[A-Za-z0-9][\w-]{0,399}$/),
});

export const linkContacts = defineCallable({
  handler: (dependencies, { user }) => linkChangedContacts(dependencies, user.id),
});

export const matchMembers = defineCallable({
  schema: z.object({ hashes: z.array(z.hash('sha256')).min(1).max(MAX_HASHES_PER_CALL) }),
  handler: async (dependencies, { user, input }) => ({
    matches: await matchIdentifierHashes(dependencies, user.id, input.hashes),
  }),
});

export const listMemberUpdates = defineCallable({
  schema: z.object({ cursor: cursorSchema.nullish() }),
  handler: (dependencies, { user, input }) => readUpdateFeed(dependencies, user, input.cursor),
});

export const createUpdatePost = defineCallable({
  schema: updatePostSchema.extend({ postId: documentIdSchema }),
  handler: (dependencies, { user, input }) => publishPost(dependencies, user.id, input),
});

export const deleteUpdatePost = defineCallable({
  schema: z.object({ postId: documentIdSchema }),
  handler: (dependencies, { user, input }) => deletePost(dependencies, user.id, input.postId),
});

export const deleteRoleUpdate = defineCallable({
  handler: (dependencies, { user }) => withdrawRoleUpdate(dependencies, user.id),
});

export function processUserChange(dependencies) {
  // A new member is linked to every held card, in one transaction per holder.
  const options = { document: 'users/{userId}', retry: true, timeoutSeconds: 540 };
  return onDocumentWritten(options, ({ params, data }) =>
    applyUserChange(dependencies, {
      userId: params.userId,
      before: data.before.data(),
      after: data.after.data(),
    }),
  );
}

export function processAttendanceChange(dependencies) {
  return onDocumentWritten(
    { document: 'users/{userId}/attendance/{eventId}', retry: true },
    ({ params }) => publishAttendanceUpdate(dependencies, params),
  );
}
