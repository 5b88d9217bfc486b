import compact from 'lodash/compact.js';

import { formatCity } from '../../regions/formatRegion.js';
import { summarizeGlobe, translateCities } from '../globeEvents.js';
import { GLOBE_STRINGS } from './globeStrings.js';

function listStatistics(events, language) {
  const strings = GLOBE_STRINGS[language];
  const pluralRules = new Intl.PluralRules(language);
  const describeCount = (count, forms) => ({
    value: count.toLocaleString(language),
    label: forms[pluralRules.select(count)] ?? forms.other,
  });
  const { eventCount, countryCount, peopleCount } = summarizeGlobe(events);
  return compact([
    describeCount(eventCount, strings.events),
    describeCount(countryCount, strings.countries),
    peopleCount > 0 && describeCount(peopleCount, strings.people),
  ]);
}

/**
 * Adds the text that every format shows: a title, statistics, and each event's dates and location.
 * @param {{ language: string, formatDates: (event: object) => string }} options
 */
export function describeGlobe({ ownerName, period, events }, { language, formatDates }) {
  const strings = GLOBE_STRINGS[language];
  return {
    language,
    strings,
    ownerName,
    title: strings.titles[period],
    statistics: listStatistics(events, language),
    events: translateCities(events, language).map((event) => ({
      ...event,
      dates: formatDates(event),
      location: formatCity(event, language),
      status: event.isAttended ? '' : strings.planned,
    })),
  };
}
