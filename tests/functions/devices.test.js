import { randomBytes } from 'node:crypto';

import { getDeviceId } from '@metwell/core/messages/identifiers';

import { MAX_ACTIVE_DEVICES } from '../../functions/src/services/messages/devices.js';
import { createTestServer, matchRefusal } from '../support/functions.js';

let currentTime = new Date('2027-02-16T09:00:00Z');
let user;
const server = createTestServer({ getCurrentTime: () => currentTime });

beforeEach(async () => {
  user = await server.createUser();
});

/** Signs in on a new device one minute later, and registers its key. */
async function signInOnNewDevice(owner = user) {
  currentTime = new Date(currentTime.getTime() + 60_000);
  const claims = { auth_time: currentTime.getTime() / 1000 };
  const publicKey = randomBytes(32).toString('base64');
  const callFunction = (name, data) => server.callFunction(name, data, owner, claims);
  const registerKey = () =>
    callFunction('registerDevice', { publicKey, platform: 'ios', model: 'iPhone' });
  await registerKey();
  return { id: getDeviceId(publicKey), publicKey, callFunction, registerKey };
}

async function listDeviceIds(device) {
  const { devices } = await device.callFunction('listDevices');
  return devices.map(({ id }) => id);
}

test('the public document of a device holds its key and no session details', async () => {
  const phone = await signInOnNewDevice();

  const stored = await server.firestore.doc(`profiles/${user.id}/devices/${phone.id}`).get();
  expect(stored.data()).toEqual({
    publicKey: phone.publicKey,
    createdAt: currentTime.toISOString(),
    removedAt: null,
  });
});

test('registering a key twice lists one device', async () => {
  const phone = await signInOnNewDevice();

  await phone.registerKey();

  expect(await listDeviceIds(phone)).toEqual([phone.id]);
});

test('a malformed public key is refused', async () => {
  const input = { publicKey: 'abc', platform: 'ios', model: '' };

  await expect(server.callFunction('registerDevice', input, user)).rejects.toEqual(
    matchRefusal('invalidInput'),
  );
});

test('removing a device ends its session and no other', async () => {
  const phone = await signInOnNewDevice();
  const tablet = await signInOnNewDevice();
  const laptop = await signInOnNewDevice();

  await phone.callFunction('removeDevice', { deviceId: tablet.id });

  await expect(listDeviceIds(tablet)).rejects.toEqual(matchRefusal('sessionExpired'));
  expect(await listDeviceIds(laptop)).toEqual([laptop.id, phone.id]);
});

test('a removed key is not reactivated by a new session', async () => {
  const phone = await signInOnNewDevice();
  const tablet = await signInOnNewDevice();
  await phone.callFunction('removeDevice', { deviceId: tablet.id });

  const input = { publicKey: tablet.publicKey, platform: 'ios', model: 'iPad' };
  const result = await phone.callFunction('registerDevice', input);

  expect(result).toEqual({ isRemoved: true });
  expect(await listDeviceIds(phone)).toEqual([phone.id]);
});

test("a member cannot remove another member's device", async () => {
  const phone = await signInOnNewDevice();
  const otherPhone = await signInOnNewDevice(await server.createUser());

  await otherPhone.callFunction('removeDevice', { deviceId: phone.id });

  expect(await listDeviceIds(phone)).toEqual([phone.id]);
});

test('past the device limit the least recently seen key is deactivated', async () => {
  const oldest = await signInOnNewDevice();
  for (let count = 0; count < MAX_ACTIVE_DEVICES; count += 1) await signInOnNewDevice();

  const deviceIds = await listDeviceIds(oldest);

  expect(deviceIds).toHaveLength(MAX_ACTIVE_DEVICES);
  expect(deviceIds).not.toContain(oldest.id);
});
