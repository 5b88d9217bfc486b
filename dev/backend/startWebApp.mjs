import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';

import getPort from 'get-port';

import { startProcess } from './startProcess.mjs';

export const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** The development entry needs no Expo account. */
export const EXPO_ENV = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
};

export function buildOcrAssets() {
  execFileSync(process.execPath, ['scripts/buildOcrAssets.mjs', 'dev/public/ocr']);
}

/**
 * Serves the desktop build of the development entry, for browser tests and screenshots, and sets
 * METWELL_WEB_URL. If that variable is already set, the server at that URL is used instead.
 */
export async function startWebApp() {
  if (process.env.METWELL_WEB_URL) return { stop() {} };

  buildOcrAssets();
  const port = await getPort();
  const args = [EXPO_CLI_PATH, 'start', 'dev', '--localhost', '--no-dev', '--port', port];
  const server = await startProcess(process.execPath, args, {
    env: { ...EXPO_ENV, CI: '1' },
    readyPattern: /Waiting on/,
  });
  const url = `http://localhost:${port}`;
  // Metro bundles on the first request; making it here keeps that time out of the tests.
  const html = await (await fetch(url)).text();
  await (await fetch(new URL(html.match(/<script src="([^"]+)"/)[1], url))).arrayBuffer();

  process.env.METWELL_WEB_URL = url;
  return server;
}
