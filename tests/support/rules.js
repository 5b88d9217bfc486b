import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

import { connectBackend } from './backend.js';

export const AUTH_TIME = 1_000;

/** Loads firestore.rules into an empty project for the calling test file. `backend` bypasses the rules. */
export function setUpRulesProject() {
  const projectId = `demo-${randomUUID().slice(0, 8)}`;
  let environment;

  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId,
      firestore: { rules: readFileSync('firestore.rules', 'utf8') },
    });
  });
  afterAll(() => environment.cleanup());

  return {
    backend: connectBackend({ projectId }),
    /** A client's Firestore, signed in as `user`, or signed out without one. */
    connectAs: (user) =>
      (user
        ? environment.authenticatedContext(user.id, { auth_time: AUTH_TIME })
        : environment.unauthenticatedContext()
      ).firestore(),
  };
}
