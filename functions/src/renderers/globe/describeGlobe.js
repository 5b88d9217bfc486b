import { getCountryName } from '@metwell/core/countries';
import { summarizeGlobe } from '@metwell/core/events/globeEvents';
import compact from 'lodash/compact.js';
import uniq from 'lodash/uniq.js';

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

/** Adds the text that every format shows: a title, statistics, and each event's dates and location. */
export function describeGlobe({ ownerName, period, events }, language) {
  const dateFormat = new Intl.DateTimeFormat(language, {
    timeZone: 'UTC',
    year: 'numeric',
    month: 'short',
    day: 'numeric',
  });
  const strings = GLOBE_STRINGS[language];
  return {
    language,
    strings,
    ownerName,
    title: strings.titles[period],
    statistics: listStatistics(events, language),
    events: events.map((event) => ({
      ...event,
      dates: dateFormat.formatRange(new Date(event.startDate), new Date(event.endDate)),
      location: uniq(compact([event.city, getCountryName(event.country, language)])).join(', '),
      status: event.isAttended ? '' : strings.planned,
    })),
  };
}
