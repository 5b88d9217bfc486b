import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import getPort from 'get-port';

import { startProcess } from './startProcess.mjs';

const LOOPBACK = '127.0.0.1';

async function createFirebaseConfig({ listenHost, ports }) {
  return {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'dev/functions' },
    emulators: {
      auth: { host: listenHost, port: ports.auth },
      firestore: { host: listenHost, port: ports.firestore, websocketPort: await getPort() },
      functions: { host: listenHost, port: ports.functions },
      eventarc: { host: LOOPBACK, port: await getPort() },
      hub: { host: LOOPBACK, port: await getPort() },
      logging: { host: LOOPBACK, port: await getPort() },
      tasks: { host: LOOPBACK, port: await getPort() },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
}

function getPersistenceArgs(dataDirectory) {
  if (!dataDirectory) return [];
  const importArgs = existsSync(dataDirectory) ? ['--import', dataDirectory] : [];
  return [...importArgs, '--export-on-exit', dataDirectory];
}

/**
 * By default the emulator starts a process for each function and each concurrent call, which takes
 * gigabytes. Its inspect mode runs them all in one, a call at a time. That mode opens a debugger
 * port, so it is used only on loopback.
 */
async function getSingleProcessArgs(listenHost) {
  return listenHost === LOOPBACK ? ['--inspect-functions', await getPort()] : [];
}

export async function startEmulators({ projectId, listenHost, ports, dataDirectory, env, onLine }) {
  // The CLI accepts only paths below its configuration file, so the file goes in the root.
  const configPath = `.firebase-${process.pid}.json`;
  writeFileSync(configPath, JSON.stringify(await createFirebaseConfig({ listenHost, ports })));
  // The CLI keeps one locator file per project in the temporary directory; parallel runs need their own.
  const temporaryDirectory = mkdtempSync(join(tmpdir(), 'metwell-'));
  process.on('exit', () => {
    rmSync(configPath, { force: true });
    rmSync(temporaryDirectory, { recursive: true, force: true });
  });

  const args = [
    'emulators:start',
    '--only=auth,firestore,functions',
    `--project=${projectId}`,
    `--config=${configPath}`,
    ...getPersistenceArgs(dataDirectory),
    ...(await getSingleProcessArgs(listenHost)),
  ];
  return startProcess('firebase', args, {
    env: { ...env, TMPDIR: temporaryDirectory, FUNCTIONS_DISCOVERY_TIMEOUT: '120' },
    readyPattern: /All emulators ready/,
    failurePattern: /Failed to load function definition/,
    onLine,
  });
}
