import { formatRegion } from '@metwell/core/regions/formatRegion';
import { getNameKeys } from '@metwell/core/regions/regionIndex';
import { suggestRegions } from '@metwell/core/regions/suggestRegions';
import { useEffect } from 'react';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { createTimeSlicer } from '../../domain/scheduling/createTimeSlicer';
import { mapInSlices } from '../../domain/scheduling/mapInSlices';
import { useFormatters } from '../../hooks/useFormatters';

const SUGGESTION_COUNT = 4;
const ICONS = {
  continent: 'earth',
  area: 'earth',
  country: 'flag-outline',
  city: 'city-variant-outline',
};

/** Lists the matches of `text` in `listRegions()`. `onSelect` receives the region and its name. */
export function RegionSuggestions({ text, listRegions, onSelect, style }) {
  const { locale } = useFormatters();

  // Fills the cache of `getNameKeys`, which would otherwise block the first keystroke.
  useEffect(() => {
    mapInSlices(listRegions(), getNameKeys, createTimeSlicer());
  }, [listRegions]);

  const regions = text
    ? suggestRegions(listRegions(), text, { locale, limit: SUGGESTION_COUNT })
    : [];
  if (regions.length === 0) return null;

  return (
    <Card variant="list" style={style}>
      {regions.map((region) => {
        const name = formatRegion(region, locale);
        return (
          <ListRow
            key={`${region.kind}:${name}`}
            icon={ICONS[region.kind]}
            title={name}
            trailing={null}
            onPress={() => onSelect(region, name)}
          />
        );
      })}
    </Card>
  );
}
