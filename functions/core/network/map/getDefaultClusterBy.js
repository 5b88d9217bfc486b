/** Sectors, unless they would form a single cluster, as the contacts of one event often do. */
export function getDefaultClusterBy(network) {
  const sectors = new Set(network.map(({ sector }) => sector).filter(Boolean));
  return sectors.size > 1 ? 'sector' : 'company';
}
