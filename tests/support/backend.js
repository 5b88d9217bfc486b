/** Administrator access to the emulators that `npm test` started. */
import { randomUUID } from 'node:crypto';
import { Agent } from 'node:http';

import { initializeApp } from 'firebase-admin/app';

import { createAccount } from '../../dev/demo/createAccount.js';
import { seedRecords } from '../../dev/demo/seedRecords.js';
import { createDevDependencies } from '../../dev/functions/createDevDependencies.js';
import { readRecords } from '../../functions/src/services/records.js';

const { projectId: appProjectId, host, ports } = JSON.parse(process.env.METWELL_BACKEND);

export const SERVICES_URL = `http://${host}:${ports.services}`;
export const SITE_URL = JSON.parse(process.env.METWELL_CONFIG).site.url;

const DEFAULT_PROFILE = {
  name: 'Lena Fischer',
  title: 'Partnerships',
  company: 'Voltaro',
  sector: 'energy',
  region: 'DE',
};

export function createEmailAddress() {
  return `user-${randomUUID()}@members.example`;
}

/** The mail that the catcher received for `address`, newest first. */
export async function readMail(address) {
  const response = await fetch(`${SERVICES_URL}/mail/messages?to=${encodeURIComponent(address)}`);
  return response.json();
}

/**
 * Connects to a project in the emulators. The default is the one that the app and the Functions
 * emulator use, which all test files share. `overrides` replace single dependencies.
 */
export function connectBackend({ projectId = appProjectId, ...overrides } = {}) {
  // A busy test process can reuse a keep-alive socket that the emulator has closed meanwhile.
  const httpAgent = new Agent({ keepAlive: false });
  const app = initializeApp({ projectId, httpAgent }, randomUUID());
  const dependencies = { ...createDevDependencies({ app }), ...overrides };
  return {
    dependencies,
    firestore: dependencies.firestore,
    createUser: (fields) =>
      createAccount(dependencies, { email: createEmailAddress(), ...DEFAULT_PROFILE, ...fields }),
    readRecords: (user, collection) => readRecords(dependencies, user.id, collection),
    seedRecords: (user, recordsByCollection) =>
      seedRecords(dependencies, user, recordsByCollection),
  };
}
