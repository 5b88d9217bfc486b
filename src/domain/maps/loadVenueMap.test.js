import { readFileSync } from 'node:fs';

import { Path2D, createCanvas } from '@napi-rs/canvas';

import { loadVenueMap } from './loadVenueMap.js';

const VENUE = { city: 'Lisbon', lat: 38.7686, lng: -9.094 };
const worldMap = JSON.parse(readFileSync('assets/maps/world.mapdata', 'utf8'));
const generatedMap = { layers: { majorRoads: 'M0 0l9 9' } };
const includedMap = { layers: { majorRoads: 'M0 0l5 5' } };

function loadMapFrom(mapsByName, event = VENUE, locale = 'en') {
  return loadVenueMap(
    { loadMap: async (name) => ({ world: worldMap, ...mapsByName })[name] ?? null },
    event,
    locale,
  );
}

test("the operator's street map takes precedence over the included one", async () => {
  const map = await loadMapFrom({
    'generated/n387686_w90940': generatedMap,
    'included/n387686_w90940': includedMap,
  });
  expect(map).toBe(generatedMap);
});

test('a venue without tiles gets land, towns and rivers, and no streets', async () => {
  const { layers } = await loadMapFrom({});
  expect(Object.keys(layers)).toEqual(expect.arrayContaining(['land0', 'smallTowns', 'rivers']));
  expect(layers).not.toHaveProperty('majorRoads');
});

test('a regional map of Chicago has Lake Michigan to the north-east', async () => {
  const { layers } = await loadMapFrom({}, { lat: 41.88, lng: -87.63 });
  const context = createCanvas(1, 1).getContext('2d');
  expect(context.isPointInPath(new Path2D(layers.water), 60, -120)).toBe(true);
});

test("a regional map names cities and countries in the user's language", async () => {
  const { labels } = await loadMapFrom({}, VENUE, 'it');
  expect(labels.map(({ text }) => text)).toEqual(expect.arrayContaining(['Siviglia', 'SPAGNA']));
});

test('a regional map of Lisbon has Madrid to the north-east', async () => {
  const { labels } = await loadMapFrom({});
  const madrid = labels.find((label) => label.text === 'Madrid');
  expect([Math.sign(madrid.x), Math.sign(madrid.y)]).toEqual([1, -1]);
});

test('an approximate position never gets a street map', async () => {
  const map = await loadMapFrom(
    { 'generated/n387686_w90940': generatedMap },
    { ...VENUE, isApproximate: true },
  );
  expect(map.isRegional).toBe(true);
});
