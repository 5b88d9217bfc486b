import { getVenueKey } from '@metwell/core/events/getVenueKey';

import { buildRegionalMap } from './buildRegionalMap.js';

/** The venue's street map if one is bundled, else the regional map. */
export async function loadVenueMap(mapAssets, event) {
  const venueKey = getVenueKey(event);
  const streetMap = event.isApproximate
    ? null
    : ((await mapAssets.loadMap(`generated/${venueKey}`)) ??
      (await mapAssets.loadMap(`included/${venueKey}`)));
  return streetMap ?? buildRegionalMap(event, await mapAssets.loadMap('world'));
}
