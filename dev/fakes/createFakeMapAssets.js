/** Serves the entries of `mapsByName`, which starts with an empty world outline only. */
export function createFakeMapAssets() {
  const mapsByName = new Map([['world', []]]);
  return {
    mapsByName,
    loadMap: async (name) => mapsByName.get(name) ?? null,
  };
}
