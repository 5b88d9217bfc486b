import { Path2D, createCanvas } from '@napi-rs/canvas';
import { geoOrthographic, geoPath } from 'd3-geo';
import fc from 'fast-check';
import { feature } from 'topojson-client';
import landTopology from 'world-atlas/land-110m.json';

import { createRoute } from './lines.js';
import { findMarkerAt } from './markers.js';
import { PATH_SCALE } from './projection.js';
import { createSceneBuilder } from './scene.js';
import { dragView, getDiscRadius, getFittedView, getInitialView, zoomView } from './view.js';

const SIZE = 300;
const essen = { id: 'essen', city: 'Essen', lat: 51.43, lng: 6.99, peopleCount: 24 };
const dortmund = { id: 'dortmund', city: 'Dortmund', lat: 51.5, lng: 7.45, peopleCount: 3 };
const berlin = { id: 'berlin', city: 'Berlin', lat: 52.5, lng: 13.27, peopleCount: 5 };
const auckland = { id: 'auckland', city: 'Auckland', lat: -36.85, lng: 174.76, peopleCount: 1 };
const ESSEN_VIEW = { lng: essen.lng, lat: essen.lat, zoom: 1 };

const listLabels = (scene) => scene.markers.map((marker) => marker.cluster.label);

function rasterizePath(path, scale) {
  const context = createCanvas(SIZE, SIZE).getContext('2d');
  context.setTransform(scale, 0, 0, scale, SIZE / 2, SIZE / 2);
  context.fill(new Path2D(path), 'evenodd');
  return new Uint32Array(context.getImageData(0, 0, SIZE, SIZE).data.buffer);
}

test('land agrees with the orthographic projection of d3-geo from every direction', () => {
  const land = feature(landTopology, landTopology.objects.land);
  const buildScene = createSceneBuilder([], SIZE);
  const assertAgreement = (lng, lat, isMoving) => {
    const projection = geoOrthographic()
      .rotate([-lng, -lat])
      .scale(getDiscRadius(SIZE))
      .translate([0, 0]);
    const expected = rasterizePath(geoPath(projection)(land), 1);
    const actual = rasterizePath(
      buildScene({ lng, lat, zoom: 1 }, { isMoving }).landPath,
      1 / PATH_SCALE,
    );
    const mismatchCount = actual.filter(
      (pixel, index) => pixel >>> 31 !== expected[index] >>> 31,
    ).length;
    expect(mismatchCount / actual.length).toBeLessThan(0.015);
  };
  fc.assert(
    fc.property(
      fc.integer({ min: -180, max: 180 }),
      fc.integer({ min: -75, max: 75 }),
      fc.boolean(),
      assertAgreement,
    ),
    // The examples put the hidden pole inside Asia, Africa and South America.
    {
      seed: 5,
      numRuns: 80,
      examples: [
        [-90, -45, true],
        [-160, -10, false],
        [120, 10, true],
      ],
    },
  );
});

test('an event on the far side has no marker', () => {
  expect(listLabels(createSceneBuilder([essen, auckland], SIZE)(ESSEN_VIEW))).toEqual(['Essen']);
});

test('overlapping events share a marker that sums their people', () => {
  const { markers } = createSceneBuilder([dortmund, essen], SIZE)(ESSEN_VIEW);
  expect(markers).toMatchObject([{ cluster: { label: 'Essen +1', peopleCount: 27 } }]);
});

test('a focused event names its cluster', () => {
  const buildScene = createSceneBuilder([dortmund, essen], SIZE, { focusedEvent: dortmund });
  expect(listLabels(buildScene(ESSEN_VIEW))).toEqual(['Dortmund +1']);
});

test('zooming in separates a cluster', () => {
  const buildScene = createSceneBuilder([essen, berlin], SIZE);
  expect(listLabels(buildScene(ESSEN_VIEW))).toEqual(['Essen +1']);
  expect(listLabels(buildScene(zoomView(ESSEN_VIEW, 4)))).toEqual(['Essen', 'Berlin']);
});

test('a marker has a touch target of at least 44 points', () => {
  const { markers } = createSceneBuilder([essen], SIZE)(ESSEN_VIEW);
  expect(findMarkerAt(markers, { x: 22, y: 0 })).toBe(markers[0]);
  expect(findMarkerAt(markers, { x: 40, y: 0 })).toBeUndefined();
});

test('the point at the centre follows a drag', () => {
  const [marker] = createSceneBuilder(
    [{ ...essen, lat: 0, lng: 0 }],
    SIZE,
  )(dragView({ lng: 0, lat: 0, zoom: 1 }, { x: 10, y: -6 }, SIZE)).markers;
  expect([Math.round(marker.x), Math.round(marker.y)]).toEqual([10, -6]);
});

test('the fitted view separates the cities of one country', () => {
  const events = [essen, berlin];
  const scene = createSceneBuilder(events, SIZE)(getFittedView(events));
  expect(listLabels(scene)).toEqual(['Essen', 'Berlin']);
});

test.each([
  ['one city', [essen]],
  ['two continents', [essen, auckland]],
])('the fitted view of %s shows the whole globe', (_, events) => {
  expect(getFittedView(events).zoom).toBe(1);
});

test('a return trip is drawn as one leg', () => {
  expect(createRoute([essen, berlin, essen])).toHaveLength(1);
});

test('a marker and its text follow the text scale', () => {
  const scene = createSceneBuilder([essen], SIZE, { textScale: 2 })(ESSEN_VIEW);
  expect(scene).toMatchObject({ fontSize: 22, markers: [{ cluster: { radius: 20 } }] });
});

test('the initial view faces the largest group of events', () => {
  expect(getInitialView([auckland, essen, berlin]).lng).toBeCloseTo(10, 0);
});
