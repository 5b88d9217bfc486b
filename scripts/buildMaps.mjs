import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { getVenueKey } from '@metwell/core/events/getVenueKey';
import uniqBy from 'lodash/uniqBy.js';

import { readEventFiles } from './events/readEventFiles.mjs';
import { buildStreetMap } from './maps/buildStreetMap.mjs';
import { openTileSource } from './maps/openTileSource.mjs';

const USAGE =
  'Usage: npm run maps:build -- <tile directory or URL template> [--events <path>] [--output <directory>]';

async function buildMaps({ positionals, values }) {
  if (positionals.length !== 1) throw new Error(USAGE);
  const tileSource = await openTileSource(positionals[0]);
  const { events } = await readEventFiles(values.events);
  const venues = uniqBy(
    events.filter((event) => !event.isApproximate),
    getVenueKey,
  );
  await mkdir(values.output, { recursive: true });

  let builtCount = 0;
  for (const venue of venues) {
    const streetMap = await buildStreetMap(venue, tileSource);
    if (streetMap) {
      await writeFile(
        path.join(values.output, `${getVenueKey(venue)}.mapdata`),
        JSON.stringify(streetMap),
      );
      builtCount += 1;
    } else {
      console.log(`No tiles for ${venue.venueName}, ${venue.city}`);
    }
  }
  console.log(`Built street maps for ${builtCount} of ${venues.length} venues in ${values.output}`);
}

try {
  const options = {
    events: { type: 'string', default: 'data/events.json' },
    output: { type: 'string', default: 'assets/maps/generated' },
  };
  await buildMaps(parseArgs({ options, allowPositionals: true }));
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
