const RING_RADII = [0.36, 0.68, 1];
const SATELLITES = [
  { ring: 0, angle: 3.7, radius: 0.045, isAccent: true },
  { ring: 0, angle: 0.9, radius: 0.028 },
  { ring: 1, angle: 2.5, radius: 0.06 },
  { ring: 1, angle: 4.9, radius: 0.032 },
  { ring: 1, angle: 6.1, radius: 0.045, isAccent: true },
  { ring: 2, angle: 1.3, radius: 0.038, isAccent: true },
  { ring: 2, angle: 3.3, radius: 0.026 },
  { ring: 2, angle: 4.2, radius: 0.052 },
];

/** The circles of the orbit emblem on a cover, for the given center and outer radius. */
export function getCoverArtwork({ x, y, radius }) {
  const satellites = SATELLITES.map(({ ring, angle, ...satellite }) => ({
    x: x + radius * RING_RADII[ring] * Math.cos(angle),
    y: y + radius * RING_RADII[ring] * Math.sin(angle),
    radius: radius * satellite.radius,
    isAccent: satellite.isAccent,
  }));
  return {
    rings: RING_RADII.map((fraction) => ({ x, y, radius: radius * fraction })),
    dots: [{ x, y, radius: radius * 0.13, isAccent: true }, ...satellites],
  };
}
