import { formatCity, joinLocationNames } from '@metwell/core/regions/formatRegion';
import { getCityName } from '@metwell/core/regions/nameKeys';
import compact from 'lodash/compact';

import { formatDateRange } from '../../domain/events/formatDateRange';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatters } from '../../hooks/useFormatters';

/** Formats an event's dates and location in the app's language. */
export function useEventText() {
  const { formatDate, locale } = useFormatters();
  const currentYear = String(useCurrentTime().getFullYear());

  const formatDates = (event, { hasYear = !event.endDate.startsWith(currentYear) } = {}) =>
    formatDateRange(event, hasYear ? 'date' : 'dayMonth', formatDate);
  const formatCityName = ({ city, country }) => getCityName(city, country, locale);

  return {
    formatDates,
    formatCityName,
    formatCity: (event) => formatCity(event, locale),
    formatVenue: (event) => joinLocationNames([event.venueName, formatCityName(event)], locale),
    formatSummary: (event) => compact([formatDates(event), formatCity(event, locale)]).join(' · '),
  };
}
