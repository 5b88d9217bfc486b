import { getVenueKey } from '@metwell/core/events/getVenueKey';

import { buildRegionalMap } from './buildRegionalMap.js';

/** The venue's street map if one is bundled, else the regional map, labelled in `locale`. */
export async function loadVenueMap(mapAssets, event, locale) {
  const venueKey = getVenueKey(event);
  const streetMap = event.isApproximate
    ? null
    : ((await mapAssets.loadMap(`generated/${venueKey}`)) ??
      (await mapAssets.loadMap(`included/${venueKey}`)));
  return streetMap ?? buildRegionalMap(await mapAssets.loadMap('world'), event, locale);
}
