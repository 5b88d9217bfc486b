import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import path from 'node:path';

import { Path2D } from '@napi-rs/canvas';

import { buildStreetMap } from './buildStreetMap.mjs';
import { LINE_TYPE, classifyFeature } from './classifyFeature.mjs';
import { openTileSource } from './openTileSource.mjs';

const TILE_DIRECTORY = 'node_modules/@mapbox/mvt-fixtures/real-world/sanfrancisco';
const GZIP_DIRECTORY = 'node_modules/@mapbox/mvt-fixtures/real-world/compressed';
const GZIP_VENUE = { lat: -29.114, lng: 26.213 };
const HAIGHT_AND_ASHBURY = { lat: 37.77, lng: -122.4469 };

const buildFrom = async (source, venue = HAIGHT_AND_ASHBURY) =>
  buildStreetMap(venue, await openTileSource(source));

test('a street through the venue is labelled on a line through the origin', async () => {
  const { labels } = await buildFrom(TILE_DIRECTORY);
  const { x, y, angle } = labels.find((label) => label.text === 'Haight St');
  const radians = (angle * Math.PI) / 180;
  expect(Math.abs(y * Math.cos(radians) - x * Math.sin(radians))).toBeLessThan(20);
});

test('buildings and roads are clipped to the radius', async () => {
  const { layers, radius } = await buildFrom(TILE_DIRECTORY);
  expect(new Path2D(layers.buildings + layers.minorRoads).getBounds()).toEqual([
    -radius,
    -radius,
    radius,
    radius,
  ]);
});

test('a venue that the tiles cover only in part gets no map', async () => {
  expect(await buildFrom(TILE_DIRECTORY, { lat: 37.77, lng: -122.434 })).toBeNull();
});

test('gzip tiles from a URL template give the same map as the directory', async () => {
  const server = createServer(async (request, response) => {
    const [, , x, y] = request.url.split('/');
    const bytes = await readFile(path.join(GZIP_DIRECTORY, `14-${x}-${y}.mvt.gz`));
    response.end(bytes);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  try {
    const streetMap = await buildFrom(
      `http://127.0.0.1:${server.address().port}/{z}/{x}/{y}`,
      GZIP_VENUE,
    );
    expect(streetMap.layers).toEqual((await buildFrom(GZIP_DIRECTORY, GZIP_VENUE)).layers);
  } finally {
    server.close();
  }
});

test('a URL template without placeholders is refused', async () => {
  await expect(openTileSource('https://tiles.invalid/tile.pbf')).rejects.toThrow(
    '{z}, {x} and {y}',
  );
});

test.each([
  ['transportation', { class: 'primary' }, 'majorRoads'],
  ['roads', { kind: 'minor_road' }, 'minorRoads'],
  ['transportation', { class: 'primary', brunnel: 'tunnel' }, undefined],
  ['roads', { kind: 'rail', is_tunnel: true }, undefined],
])('a line of %s with %j is drawn as %s', (sourceLayer, properties, expected) => {
  expect(classifyFeature(sourceLayer, { type: LINE_TYPE, properties })).toBe(expected);
});
