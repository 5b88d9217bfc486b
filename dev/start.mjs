/** `npm run dev [-- --lan]`: the emulators, the fake services and Metro. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { DEFAULTS, startBackend } from './backend/startBackend.mjs';
import { buildOcrAssets, EXPO_CLI_PATH, EXPO_ENV } from './backend/startWebApp.mjs';
import { DEMO_ACCOUNTS, seedDemoData } from './demo/seedDemoData.js';
import { createDevDependencies } from './functions/createDevDependencies.js';

const DATA_DIRECTORY = 'dev/.data';
const LOG_PATH = 'emulators-debug.log';
const METRO_PORT = 8081;

function findLanAddress() {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!lanInterface) throw new Error('--lan needs a network interface with an IPv4 address');
  return process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? lanInterface.address;
}

async function seedOnFirstStart() {
  const dependencies = createDevDependencies();
  const { empty } = await dependencies.firestore.collection('users').limit(1).get();
  if (empty) await seedDemoData(dependencies);
}

function printInstructions({ servicesUrl, lanAddress }) {
  const phoneHelp = lanAddress
    ? 'scan the code below (press s first for a development build). Anyone on this network can reach the emulators.'
    : 'press i for the iOS simulator; for Android or a real phone, run `npm run dev -- --lan`';
  console.log(`
Metwell is running. Ctrl-C stops it and keeps its data in ${DATA_DIRECTORY}.

  Desktop        http://localhost:${METRO_PORT}
  Phone          ${phoneHelp}
  Sign in as     ${DEMO_ACCOUNTS.paid.email} (paid), ${DEMO_ACCOUNTS.free.email} (free), or any new address
  Sign-in codes  appear here and at ${servicesUrl}/mail
  Fake CRMs      ${servicesUrl}/crm
  Fake stores    ${servicesUrl}/stores
  Function logs  ${LOG_PATH}
`);
}

function startMetro(lanAddress) {
  const args = ['start', 'dev', '--go', lanAddress ? '--lan' : '--localhost', '--port', METRO_PORT];
  const hostEnv = lanAddress && { REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress };
  return spawn(process.execPath, [EXPO_CLI_PATH, ...args], {
    stdio: 'inherit',
    env: { ...process.env, ...EXPO_ENV, ...hostEnv },
  });
}

async function runDevelopmentServers() {
  const { values } = parseArgs({ options: { lan: { type: 'boolean' } } });
  const lanAddress = values.lan ? findLanAddress() : undefined;
  const interrupted = new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, resolve);
  });
  const log = createWriteStream(LOG_PATH);

  console.log('Starting the emulators…');
  buildOcrAssets();
  const backend = await startBackend({
    lanAddress,
    ports: DEFAULTS.ports,
    dataDirectory: DATA_DIRECTORY,
    onMail: ({ recipients, subject }) => console.log(`Mail to ${recipients}: ${subject}`),
    onLine: (line) => log.write(`${line}\n`),
  });
  await seedOnFirstStart();
  printInstructions({ servicesUrl: backend.servicesUrl, lanAddress });

  const metro = startMetro(lanAddress);
  await Promise.race([interrupted, once(metro, 'exit'), backend.exited]);
  console.log('Saving the data and stopping…');
  metro.kill();
  await backend.stop();
}

try {
  await runDevelopmentServers();
  process.exit(0);
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
