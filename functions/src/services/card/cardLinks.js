import { formatCardUrl } from '@metwell/core/card/cardUrls';
import { getPublishedCard } from '@metwell/core/card/publishedCard';

import { getSiteUrl } from '../config.js';
import { ServiceError } from '../ServiceError.js';
import {
  findActiveShareLink,
  getOrCreateShareLink,
  listActiveShareLinks,
  revokeShareLink,
} from '../shareLinks/shareLinks.js';
import { readUser } from '../users.js';

const KIND = 'card';

/** Returns the URL of the user's card, creating its link on first use. */
export async function getOrCreateCardUrl(dependencies, userId) {
  const { token } = await getOrCreateShareLink(dependencies, { userId, kind: KIND });
  return formatCardUrl(getSiteUrl(dependencies), token);
}

/** Revokes the user's card link and returns the URL of a new one. */
export async function replaceCardUrl(dependencies, userId) {
  for (const { id } of await listActiveShareLinks(dependencies, { userId, kind: KIND })) {
    await revokeShareLink(dependencies, { userId, linkId: id });
  }
  return getOrCreateCardUrl(dependencies, userId);
}

/** Returns `{ ownerId, card, token, url }`, or null if the link is revoked or unknown. */
export async function findSharedCard(dependencies, token) {
  const link = await findActiveShareLink(dependencies, { token, kind: KIND });
  const owner = link && (await readUser(dependencies, link.userId));
  if (!owner) return null;
  const url = formatCardUrl(getSiteUrl(dependencies), token);
  return { ownerId: owner.id, card: getPublishedCard(owner), token, url };
}

/** Like `findSharedCard`, but refuses with the reason `linkUnavailable`. */
export async function readSharedCard(dependencies, token) {
  const sharedCard = await findSharedCard(dependencies, token);
  if (!sharedCard) {
    throw new ServiceError('not-found', 'linkUnavailable', 'The card token is revoked or unknown');
  }
  return sharedCard;
}
