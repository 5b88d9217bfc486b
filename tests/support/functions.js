import { randomUUID } from 'node:crypto';

import { createFunctions } from '../../functions/src/createFunctions.js';
import { connectBackend } from './backend.js';

/**
 * Runs the functions in this process, against an empty project of their own in the emulators.
 * Firestore triggers do not fire there: call `functions.<name>.run(event)`.
 * `overrides` replace single dependencies, such as `getCurrentTime`.
 */
export function createTestServer(overrides) {
  const backend = connectBackend({ projectId: `demo-${randomUUID().slice(0, 8)}`, ...overrides });
  const functions = createFunctions(backend.dependencies);
  return {
    ...backend,
    functions,
    /** Calls a callable as `user`, or signed out when `user` is undefined. */
    callFunction(name, data, user, claims) {
      const authTime = Math.floor(backend.dependencies.getCurrentTime().getTime() / 1000);
      const auth = user && { uid: user.id, token: { auth_time: authTime, ...claims } };
      return functions[name].run({
        data,
        auth,
        rawRequest: {
          headers: {},
          ip: '127.0.0.1',
          rawBody: Buffer.from(JSON.stringify({ data })),
        },
      });
    },
  };
}

/** Matches the rejection of a callable that was refused for `reason`. */
export function matchRefusal(reason) {
  return expect.objectContaining({ details: expect.objectContaining({ reason }) });
}
