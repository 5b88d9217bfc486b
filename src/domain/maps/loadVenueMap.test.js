import { readFileSync } from 'node:fs';

import { loadVenueMap } from './loadVenueMap.js';

const VENUE = { city: 'Lisbon', lat: 38.7686, lng: -9.094 };
const worldOutline = JSON.parse(readFileSync('assets/maps/world.mapdata', 'utf8'));
const generatedMap = { layers: { majorRoads: 'M0 0l9 9' } };
const includedMap = { layers: { majorRoads: 'M0 0l5 5' } };

function loadMapFrom(mapsByName, event = VENUE) {
  return loadVenueMap(
    { loadMap: async (name) => ({ world: worldOutline, ...mapsByName })[name] ?? null },
    event,
  );
}

test("the operator's street map takes precedence over the included one", async () => {
  const map = await loadMapFrom({
    'generated/n387686_w90940': generatedMap,
    'included/n387686_w90940': includedMap,
  });
  expect(map).toBe(generatedMap);
});

test('a venue without tiles gets countries and no streets', async () => {
  const { layers } = await loadMapFrom({});
  expect(layers).toEqual({ countries: expect.stringMatching(/^M/), graticule: expect.any(String) });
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
