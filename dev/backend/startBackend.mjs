import { readFileSync } from 'node:fs';

import getPort from 'get-port';

import { startFakeServices } from '../services/startFakeServices.js';
import { checkPrerequisites } from './checkPrerequisites.mjs';
import { startEmulators } from './startEmulators.mjs';

const LOOPBACK = '127.0.0.1';

export const DEFAULTS = JSON.parse(readFileSync(new URL('defaults.json', import.meta.url)));

async function findFreePorts() {
  const ports = {};
  for (const name of Object.keys(DEFAULTS.ports)) ports[name] = await getPort();
  return ports;
}

/**
 * Starts the fake services and the Auth, Firestore and Functions emulators, and points this
 * process and its children at them through environment variables.
 * @param {object} [options]
 * @param {string} [options.lanAddress] Also serve other devices, which reach us at this address.
 * @param {object} [options.ports] Fixed ports. The default is free ones, so that runs can overlap.
 * @param {string} [options.dataDirectory] Where the emulators keep their data between runs.
 * @param {object} [options.fixedTimes] ISO times by function name, for those functions' clocks.
 */
export async function startBackend({
  lanAddress,
  ports,
  dataDirectory,
  fixedTimes = {},
  onMail,
  onLine,
} = {}) {
  checkPrerequisites();
  const { projectId } = DEFAULTS;
  const host = lanAddress ?? LOOPBACK;
  const listenHost = lanAddress ? '0.0.0.0' : LOOPBACK;
  const address = { projectId, host, ports: ports ?? (await findFreePorts()) };
  const servicesUrl = `http://${host}:${address.ports.services}`;
  const siteUrl = `http://${host}:${address.ports.functions}/${projectId}/us-central1/site`;

  const services = await startFakeServices({ listenHost, servicesUrl, siteUrl, onMail });
  const env = {
    METWELL_CONFIG: JSON.stringify(services.config),
    METWELL_FIXED_TIMES: JSON.stringify(fixedTimes),
    METADATA_SERVER_DETECTION: 'none',
  };
  const emulators = await startEmulators({ ...address, listenHost, dataDirectory, env, onLine });

  Object.assign(process.env, env, {
    METWELL_BACKEND: JSON.stringify(address),
    GCLOUD_PROJECT: projectId,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${address.ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${address.ports.firestore}`,
  });
  return {
    address,
    servicesUrl,
    exited: emulators.exited,
    async stop() {
      await emulators.stop();
      services.stop();
    },
  };
}
