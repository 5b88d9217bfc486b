/**
 * `profiles/{uid}/devices` holds public keys, which members read. A removed key stays there,
 * because it authenticates earlier messages. `users/{uid}/deviceSessions` holds the private
 * details of the active devices.
 */
import { getDeviceId } from '@metwell/core/messages/identifiers';
import { FieldValue } from 'firebase-admin/firestore';

import { queryDocuments } from '../documents.js';
import { consumeRateLimit } from '../rateLimits.js';
import { getRecordCollection } from '../records.js';
import { getUserReference } from '../users.js';

export const MAX_ACTIVE_DEVICES = 10;

const REGISTRATION_LIMIT = { name: 'deviceRegistrations', maxCount: 30, windowSeconds: 86_400 };

export function getDeviceCollection({ firestore }, userId) {
  return firestore.collection('profiles').doc(userId).collection('devices');
}

function getSessionCollection(dependencies, userId) {
  return getRecordCollection(dependencies, userId, 'deviceSessions');
}

function deactivateDevice(dependencies, transaction, userId, deviceId) {
  transaction.update(getDeviceCollection(dependencies, userId).doc(deviceId), {
    removedAt: dependencies.getCurrentTime().toISOString(),
  });
  transaction.delete(getSessionCollection(dependencies, userId).doc(deviceId));
}

/**
 * Publishes a key and binds it to the session that signed in at `authTime`. Past
 * MAX_ACTIVE_DEVICES, the least recently seen key is deactivated. A removed key is never
 * reactivated: `isRemoved` tells the device to generate a new one.
 */
export async function publishDevice(dependencies, userId, { publicKey, ...session }) {
  const deviceId = getDeviceId(publicKey);
  const deviceReference = getDeviceCollection(dependencies, userId).doc(deviceId);
  const sessions = getSessionCollection(dependencies, userId);
  const currentTime = dependencies.getCurrentTime().toISOString();
  if (!(await deviceReference.get()).exists) {
    await consumeRateLimit(dependencies, REGISTRATION_LIMIT, userId);
  }

  return dependencies.firestore.runTransaction(async (transaction) => {
    const device = (await transaction.get(deviceReference)).data();
    if (device?.removedAt) return { isRemoved: true };
    if (!device) {
      const { docs } = await transaction.get(sessions.orderBy('lastSeenAt', 'desc'));
      for (const { id } of docs.slice(MAX_ACTIVE_DEVICES - 1)) {
        deactivateDevice(dependencies, transaction, userId, id);
      }
      transaction.set(deviceReference, { publicKey, createdAt: currentTime, removedAt: null });
    }
    transaction.set(sessions.doc(deviceId), { ...session, lastSeenAt: currentTime });
    return { isRemoved: false };
  });
}

export async function isActiveDevice(dependencies, userId, deviceId) {
  return (await getSessionCollection(dependencies, userId).doc(deviceId).get()).exists;
}

/** @returns {Promise<{ id, platform, model, lastSeenAt }[]>} most recently seen first. */
export function readActiveDevices(dependencies, userId) {
  return queryDocuments(
    getSessionCollection(dependencies, userId)
      .orderBy('lastSeenAt', 'desc')
      .select('platform', 'model', 'lastSeenAt'),
  );
}

/** Deactivates a device's key and ends its session. Other sessions continue. Idempotent. */
export function revokeDevice(dependencies, userId, deviceId) {
  return dependencies.firestore.runTransaction(async (transaction) => {
    const session = await transaction.get(getSessionCollection(dependencies, userId).doc(deviceId));
    if (!session.exists) return;
    deactivateDevice(dependencies, transaction, userId, deviceId);
    transaction.update(getUserReference(dependencies, userId), {
      revokedAuthTimes: FieldValue.arrayUnion(session.get('authTime')),
    });
  });
}
