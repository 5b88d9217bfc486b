import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import catalogue from '../../data/events.json';
import { createTestServer } from '../support/functions.js';

const server = createTestServer();

async function importCatalogue(...flags) {
  const commandArguments = [
    'scripts/importEvents.mjs',
    'data/events.json',
    '--project',
    server.firestore.projectId,
    ...flags,
  ];
  const { stdout } = await promisify(execFile)(process.execPath, commandArguments, {
    env: process.env,
  });
  return stdout;
}

test('the import command creates the catalogue once', async () => {
  await importCatalogue('--dry-run');

  expect(await importCatalogue()).toContain(`${catalogue.length} created, 0 updated`);
  expect(await importCatalogue()).toContain(`0 created, 0 updated, ${catalogue.length} unchanged`);
});
