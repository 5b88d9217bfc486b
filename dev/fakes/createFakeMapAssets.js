/** Serves the entries of `mapsByName`, which starts with an empty world map only. */
export function createFakeMapAssets() {
  const mapsByName = new Map([['world', { shapes: [], countries: [] }]]);
  return {
    mapsByName,
    loadMap: async (name) => mapsByName.get(name) ?? null,
  };
}
