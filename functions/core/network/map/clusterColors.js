/** Each color has a contrast of at least 4.5 against its scheme's background. */
const CLUSTER_COLORS = {
  light: ['#C81E45', '#1B2B5B', '#0B7A66', '#9A6200', '#6B3FB5', '#1668B8', '#B5471B', '#5B7318'],
  dark: ['#FF8099', '#B4C2FF', '#5FD6BC', '#FFD37A', '#C9A8FF', '#7CC0FF', '#FFA580', '#BFDC72'],
};

export function getClusterColor(colorIndex, colorScheme = 'light') {
  const colors = CLUSTER_COLORS[colorScheme];
  // Indexes 8 apart are neighbors on the map, so each pass through the palette has another offset.
  const offset = 3 * Math.floor(colorIndex / colors.length);
  return colors[(colorIndex + offset) % colors.length];
}
