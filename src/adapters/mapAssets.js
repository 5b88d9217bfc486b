import { readAssetText } from './readAssetText';

// Metro bundles the files that exist at build time, so generated street maps are optional.
const assetContext = require.context('../../assets/maps', true, /\.mapdata$/);

export const mapAssets = {
  /** Resolves to the parsed content of `assets/maps/<name>.mapdata`, or null if it is not bundled. */
  async loadMap(name) {
    const assetPath = `./${name}.mapdata`;
    if (!assetContext.keys().includes(assetPath)) return null;
    return JSON.parse(await readAssetText(assetContext(assetPath)));
  },
};
