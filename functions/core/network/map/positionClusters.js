export const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

const FIRST_ANGLE = -Math.PI / 2;
const BIN_COUNT = 128;
const BIN_ANGLE = (2 * Math.PI) / BIN_COUNT;

/** Indexes of the angular bins that a circle covers, seen from the origin. */
function listCoveredBins(angle, distance, radius) {
  const halfAngle = Math.asin(radius / distance);
  const bins = [];
  const lastBin = Math.floor((angle + halfAngle) / BIN_ANGLE);
  for (let bin = Math.floor((angle - halfAngle) / BIN_ANGLE); bin <= lastBin; bin += 1) {
    bins.push((bin + BIN_COUNT) % BIN_COUNT);
  }
  return bins;
}

/** Moves a circle outward along its ray until it is clear of each of `obstacles` in turn. */
function skipObstacles(angle, startDistance, radius, obstacles) {
  const directionX = Math.cos(angle);
  const directionY = Math.sin(angle);
  let distance = startDistance;
  for (const obstacle of obstacles) {
    const offset = obstacle.y * directionX - obstacle.x * directionY;
    const squaredHalfChord = (obstacle.radius + radius) ** 2 - offset ** 2;
    if (squaredHalfChord <= 0) continue;
    const projection = obstacle.x * directionX + obstacle.y * directionY;
    const halfChord = Math.sqrt(squaredHalfChord);
    if (distance > projection - halfChord) distance = Math.max(distance, projection + halfChord);
  }
  return distance;
}

/**
 * Gives each circle a fixed direction by its index, and the smallest distance from the origin at
 * which it overlaps no earlier circle. A circle therefore never moves an earlier one.
 *
 * @returns {{ x: number, y: number }[]}
 */
export function positionClusters(radii, innerRadius) {
  const circlesByBin = Array.from({ length: BIN_COUNT }, () => []);

  return radii.map((radius, index) => {
    const angle = FIRST_ANGLE + index * GOLDEN_ANGLE;
    let distance = innerRadius + radius;
    let previousDistance;
    do {
      previousDistance = distance;
      for (const bin of listCoveredBins(angle, distance, radius)) {
        distance = skipObstacles(angle, distance, radius, circlesByBin[bin]);
      }
    } while (distance > previousDistance);

    const circle = { x: distance * Math.cos(angle), y: distance * Math.sin(angle), radius };
    listCoveredBins(angle, distance, radius).forEach((bin) => circlesByBin[bin].push(circle));
    return circle;
  });
}
