/**
 * Revocable public links. A link is `{ id, userId, kind, token, revoked, expiresAt, createdAt }`
 * plus the settings of its kind; `expiresAt` is an ISO string, or null for no expiry.
 */
import { randomBytes } from 'node:crypto';

import orderBy from 'lodash/orderBy.js';

import { ServiceError } from '../ServiceError.js';

const MAX_ACTIVE_LINKS = 50;

const TOKEN_BYTES = 16;
const TOKEN_PATTERN = /^[\w-]{22}$/;
const DAY_MS = 24 * 60 * 60 * 1000;

const getLinkCollection = ({ firestore }) => firestore.collection('shareLinks');

function toLink(id, { expiresAt, ...fields }) {
  return { ...fields, id, expiresAt: expiresAt?.toDate().toISOString() ?? null };
}

function toActiveLinks({ getCurrentTime }, snapshots) {
  const currentTime = getCurrentTime().toISOString();
  return snapshots
    .map((snapshot) => toLink(snapshot.id, snapshot.data()))
    .filter((link) => !link.revoked && (link.expiresAt === null || link.expiresAt > currentTime));
}

function getExpiryTime({ getCurrentTime }, expiryDays) {
  return expiryDays === null ? null : new Date(getCurrentTime().getTime() + expiryDays * DAY_MS);
}

function queryUserLinks(dependencies, { userId, kind }) {
  return getLinkCollection(dependencies)
    .where('userId', '==', userId)
    .where('kind', '==', kind)
    .where('revoked', '==', false);
}

/** Runs `update(activeLinks, addLink)` in a transaction and returns its result. */
function runLinkTransaction(dependencies, { userId, kind, expiryDays = null, settings }, update) {
  return dependencies.firestore.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(queryUserLinks(dependencies, { userId, kind }));

    return update(toActiveLinks(dependencies, docs), () => {
      const reference = getLinkCollection(dependencies).doc();
      const expiresAt = getExpiryTime(dependencies, expiryDays);
      const token = randomBytes(TOKEN_BYTES).toString('base64url');
      const createdAt = dependencies.getCurrentTime().toISOString();
      const fields = { ...settings, userId, kind, token, revoked: false, createdAt };
      transaction.create(reference, { ...fields, expiresAt });
      return { ...fields, id: reference.id, expiresAt: expiresAt?.toISOString() ?? null };
    });
  });
}

/** @param {{ userId: string, kind: string, expiryDays?: number | null, settings?: object }} options */
export function createShareLink(dependencies, options) {
  return runLinkTransaction(dependencies, options, (activeLinks, addLink) => {
    if (activeLinks.length >= MAX_ACTIVE_LINKS) {
      const message = `A user can have ${MAX_ACTIVE_LINKS} active links of one kind`;
      throw new ServiceError('resource-exhausted', 'tooManyLinks', message);
    }
    return addLink();
  });
}

/** Returns the user's active link of `options.kind`, and creates one only if there is none. */
export function getOrCreateShareLink(dependencies, options) {
  return runLinkTransaction(dependencies, options, ([link], addLink) => link ?? addLink());
}

/** Returns null if `token` is malformed, unknown, revoked, expired or of another kind. */
export async function findActiveShareLink(dependencies, { token, kind }) {
  if (!TOKEN_PATTERN.test(token)) return null;
  const { docs } = await getLinkCollection(dependencies).where('token', '==', token).limit(1).get();
  return toActiveLinks(dependencies, docs).find((link) => link.kind === kind) ?? null;
}

/** The user's active links of one kind, newest first. */
export async function listActiveShareLinks(dependencies, { userId, kind }) {
  const { docs } = await queryUserLinks(dependencies, { userId, kind }).get();
  return orderBy(toActiveLinks(dependencies, docs), 'createdAt', 'desc');
}

async function readOwnLink(dependencies, { userId, linkId }) {
  const snapshot = await getLinkCollection(dependencies).doc(linkId).get();
  if (snapshot.get('userId') !== userId) {
    throw new ServiceError('not-found', 'linkNotFound', `The caller has no link ${linkId}`);
  }
  return snapshot;
}

export async function revokeShareLink(dependencies, { userId, linkId }) {
  const snapshot = await readOwnLink(dependencies, { userId, linkId });
  // The TTL policy on expiresAt then deletes the document.
  await snapshot.ref.update({ revoked: true, expiresAt: dependencies.getCurrentTime() });
}

/** Makes an active link expire `expiryDays` from now, or never if that is null. */
export async function updateShareLinkExpiry(dependencies, { userId, linkId, expiryDays }) {
  const snapshot = await readOwnLink(dependencies, { userId, linkId });
  if (toActiveLinks(dependencies, [snapshot]).length === 0) {
    throw new ServiceError('not-found', 'linkNotFound', `Link ${linkId} is revoked or expired`);
  }
  await snapshot.ref.update({ expiresAt: getExpiryTime(dependencies, expiryDays) });
}
