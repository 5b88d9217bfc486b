import { getCountryName } from '@metwell/core/countries';
import compact from 'lodash/compact';
import uniq from 'lodash/uniq';
import { useMemo } from 'react';

import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatters } from '../../hooks/useFormatters';

const joinNames = (names) => uniq(compact(names)).join(', ');

/** Formats an event's dates and location in the app's language. */
export function useEventText() {
  const { formatDate, locale } = useFormatters();
  const currentYear = String(useCurrentTime().getFullYear());

  return useMemo(() => {
    function formatDates(
      { startDate, endDate },
      { hasYear = !endDate.startsWith(currentYear) } = {},
    ) {
      const end = formatDate(endDate, hasYear ? 'date' : 'dayMonth');
      return startDate === endDate ? end : `${formatDate(startDate, 'dayMonth')} – ${end}`;
    }
    const formatCity = ({ city, country }) => joinNames([city, getCountryName(country, locale)]);

    return {
      formatDates,
      formatCity,
      formatVenue: ({ venueName, city }) => joinNames([venueName, city]),
      formatSummary: (event) => compact([formatDates(event), formatCity(event)]).join(' · '),
    };
  }, [currentYear, formatDate, locale]);
}
