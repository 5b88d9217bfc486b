import { parseArgs } from 'node:util';

import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { getEventCollection, saveEvents } from '../functions/src/services/events/catalogue.js';
import { planImport } from './events/planImport.mjs';
import { readEventFiles } from './events/readEventFiles.mjs';

const USAGE = 'Usage: npm run events:import -- <file or directory> [--project <id>] [--dry-run]';
const REJECTED_ROWS_EXIT_CODE = 2;

async function importEvents({ positionals, values }) {
  if (positionals.length !== 1) throw new Error(USAGE);
  if (!values.project) throw new Error(`Pass --project or set GCLOUD_PROJECT.\n${USAGE}`);
  const { events, rejections, onlineOnlyCount } = await readEventFiles(positionals[0]);
  for (const { source, error } of rejections) console.error(`Rejected ${source}: ${error}`);

  const firestore = getFirestore(initializeApp({ projectId: values.project }));
  const { docs } = await getEventCollection(firestore).get();
  const storedEvents = docs.map((snapshot) => ({ ...snapshot.data(), id: snapshot.id }));
  const { created, updated, unchanged, duplicateCount } = planImport(events, storedEvents);
  if (values['dry-run']) console.log('Dry run: nothing is written.');
  else await saveEvents(firestore, [...created, ...updated]);

  console.log(
    `${created.length} created, ${updated.length} updated, ${unchanged.length} unchanged, ` +
      `${duplicateCount} duplicate, ${onlineOnlyCount} online only, ${rejections.length} rejected`,
  );
  if (rejections.length > 0) process.exitCode = REJECTED_ROWS_EXIT_CODE;
}

try {
  const options = {
    project: { type: 'string', default: process.env.GCLOUD_PROJECT ?? '' },
    'dry-run': { type: 'boolean', default: false },
  };
  await importEvents(parseArgs({ options, allowPositionals: true }));
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
