import { getCountryName } from '@metwell/core/countries';
import compact from 'lodash/compact';
import uniq from 'lodash/uniq';
import { useMemo } from 'react';

import { formatDateRange } from '../../domain/events/formatDateRange';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatters } from '../../hooks/useFormatters';

const joinNames = (names) => uniq(compact(names)).join(', ');

/** Formats an event's dates and location in the app's language. */
export function useEventText() {
  const { formatDate, locale } = useFormatters();
  const currentYear = String(useCurrentTime().getFullYear());

  return useMemo(() => {
    const formatDates = (event, { hasYear = !event.endDate.startsWith(currentYear) } = {}) =>
      formatDateRange(event, hasYear ? 'date' : 'dayMonth', formatDate);
    const formatCity = ({ city, country }) => joinNames([city, getCountryName(country, locale)]);

    return {
      formatDates,
      formatCity,
      formatVenue: ({ venueName, city }) => joinNames([venueName, city]),
      formatSummary: (event) => compact([formatDates(event), formatCity(event)]).join(' · '),
    };
  }, [currentYear, formatDate, locale]);
}
