import { draftInputSchema, outgoingMailSchema } from '@metwell/core/drafts/draftSchemas';

import { deliverFollowUp } from '../../services/followUps/deliverFollowUp.js';
import { consumeRateLimit } from '../../services/rateLimits.js';
import { getUserTimeZone } from '../../services/users.js';
import { defineCallable } from '../defineCallable.js';

const DRAFT_LIMIT = { name: 'draftFollowUp', maxCount: 600, windowSeconds: 3600 };

export const draftFollowUp = defineCallable({
  schema: draftInputSchema,
  async handler(dependencies, { user, input }) {
    await consumeRateLimit(dependencies, DRAFT_LIMIT, user.id);
    const { composeDraft } = await import('@metwell/core/drafts/composeDraft');
    return composeDraft({ ...input, timeZone: getUserTimeZone(user) });
  },
});

export const sendFollowUp = defineCallable({
  schema: outgoingMailSchema,
  handler: (dependencies, { user, input }) => deliverFollowUp(dependencies, user, input),
});
