import { SECTORS } from '../../sectors.js';
import { positionClusters } from './positionClusters.js';

function getRelativeCenters(radii) {
  const { centers, radius } = positionClusters(radii);
  return centers.map(({ x, y }) => [x / radius, y / radius].map((value) => value.toFixed(6)));
}

test('no center moves on a fitted map when circles grow, or are added for all sectors and none', () => {
  const allRadii = [...SECTORS, null].map((_, index) => 2 + (index % 7));
  expect(getRelativeCenters(allRadii).slice(0, 3)).toEqual(getRelativeCenters([2, 2, 2]));
});
