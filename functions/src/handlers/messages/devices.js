import { documentIdSchema } from '@metwell/core/fieldSchemas';
import { z } from 'zod';

import { publishDevice, readActiveDevices, revokeDevice } from '../../services/messages/devices.js';
import { defineCallable } from '../defineCallable.js';

const BASE64_32_BYTES_PATTERN = /^[A-Za-z0-9+/]{43}=$/;

export const registerDevice = defineCallable({
  schema: z.object({
    publicKey: z.string().regex(BASE64_32_BYTES_PATTERN),
    platform: z.enum(['ios', 'android', 'web']),
    model: z.string().max(100),
  }),
  handler: (dependencies, { user, input, token }) =>
    publishDevice(dependencies, user.id, { ...input, authTime: token.auth_time }),
});

export const listDevices = defineCallable({
  handler: async (dependencies, { user }) => ({
    devices: await readActiveDevices(dependencies, user.id),
  }),
});

export const removeDevice = defineCallable({
  schema: z.object({ deviceId: documentIdSchema }),
  handler: (dependencies, { user, input }) => revokeDevice(dependencies, user.id, input.deviceId),
});
