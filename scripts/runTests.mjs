/** `npm test -- [paths and Jest options]`: starts what the selected tests need, then runs Jest. */
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';

import { FIXED_TIMES } from '../tests/support/fixedTimes.js';

const jestPath = createRequire(import.meta.url).resolve('jest/bin/jest');
const jestArgs = process.argv.slice(2);

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(1));

const testList = execFileSync(process.execPath, [jestPath, '--listTests', ...jestArgs]);
const hasTestsIn = (directory) => testList.includes(resolve(directory));
const servers = [];

if (hasTestsIn('tests')) {
  // A short-lived emulator spends less CPU time without Java's optimising compiler.
  process.env.JAVA_TOOL_OPTIONS ??= '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC';
  const { startBackend } = await import('../dev/backend/startBackend.mjs');
  const log = createWriteStream(process.env.METWELL_EMULATOR_LOG ?? 'emulators-debug.log');
  servers.push(
    await startBackend({ fixedTimes: FIXED_TIMES, onLine: (line) => log.write(`${line}\n`) }),
  );
}
if (hasTestsIn('tests/browser')) {
  const { startWebApp } = await import('../dev/backend/startWebApp.mjs');
  servers.push(await startWebApp());
}

const jest = spawn(process.execPath, [jestPath, ...jestArgs], { stdio: 'inherit' });
process.on('exit', () => jest.kill());
const [exitCode] = await once(jest, 'exit');
await Promise.all(servers.map((server) => server.stop()));
process.exit(exitCode ?? 1);
