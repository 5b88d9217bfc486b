import { documentIdSchema } from '@metwell/core/fieldSchemas';
import { z } from 'zod';

import {
  getOrCreateCardUrl,
  readSharedCard,
  replaceCardUrl,
} from '../../services/card/cardLinks.js';
import { createApplePassUrl, createGooglePassUrl } from '../../services/card/walletPasses.js';
import { linkContactToMember } from '../../services/members/linkContactToMember.js';
import { consumeRateLimit } from '../../services/rateLimits.js';
import { defineCallable } from '../defineCallable.js';

const REPLACEMENT_LIMIT = { name: 'cardLinkReplacements', maxCount: 50, windowSeconds: 86_400 };
const PASS_URL_CREATORS = { apple: createApplePassUrl, google: createGooglePassUrl };

const tokenSchema = z.string().max(200);

export const getCardLink = defineCallable({
  handler: async (dependencies, { user }) => ({
    url: await getOrCreateCardUrl(dependencies, user.id),
  }),
});

export const replaceCardLink = defineCallable({
  async handler(dependencies, { user }) {
    await consumeRateLimit(dependencies, REPLACEMENT_LIMIT, user.id);
    return { url: await replaceCardUrl(dependencies, user.id) };
  },
});

export const createWalletPass = defineCallable({
  schema: z.object({ wallet: z.enum(Object.keys(PASS_URL_CREATORS)) }),
  handler: async (dependencies, { user, input }) => ({
    url: await PASS_URL_CREATORS[input.wallet](dependencies, user),
  }),
});

export const readMemberCard = defineCallable({
  schema: z.object({ token: tokenSchema }),
  async handler(dependencies, { input }) {
    const { card, ownerId } = await readSharedCard(dependencies, input.token);
    return { card, memberUserId: ownerId };
  },
});

/** Holding a member's active card token is what entitles the caller to the link. */
export const linkMemberCard = defineCallable({
  schema: z.object({ token: tokenSchema, contactId: documentIdSchema }),
  async handler(dependencies, { user, input: { token, contactId } }) {
    const { ownerId } = await readSharedCard(dependencies, token);
    await linkContactToMember(dependencies, { userId: user.id, contactId, memberUserId: ownerId });
  },
});
