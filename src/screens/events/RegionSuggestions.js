import { formatRegion } from '@metwell/core/regions/suggestRegions';
import { useDeferredValue, useMemo } from 'react';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useFormatters } from '../../hooks/useFormatters';

const SUGGESTION_COUNT = 4;
const ICONS = { continent: 'earth', country: 'flag-outline', city: 'city-variant-outline' };

/** Lists `suggest(text, options)`. `onSelect` receives the region and its displayed name. */
export function RegionSuggestions({ text, suggest, onSelect, style }) {
  const { locale } = useFormatters();
  const deferredText = useDeferredValue(text, '');
  const regions = useMemo(
    () => suggest(deferredText, { locale, limit: SUGGESTION_COUNT }),
    [deferredText, locale, suggest],
  );
  if (regions.length === 0) return null;

  return (
    <Card variant="list" style={style}>
      {regions.map((region) => {
        const name = formatRegion(region, locale);
        return (
          <ListRow
            key={name}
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
