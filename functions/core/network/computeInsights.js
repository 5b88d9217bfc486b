import orderBy from 'lodash/orderBy.js';
import range from 'lodash/range.js';

import { appendToList } from './appendToList.js';

const MONTH_COUNT = 12;

/** An imported contact is owed a follow-up only after a dated meeting at an event. */
export function isAwaitingFollowUp({ source, eventIds, metAt, isFollowedUp }) {
  return !isFollowedUp && (source !== 'import' || (eventIds.length > 0 && Boolean(metAt)));
}

function summarizeContacts(contacts) {
  const contactsWithoutFollowUp = contacts.filter(({ isFollowedUp }) => !isFollowedUp);
  const awaitingContacts = contactsWithoutFollowUp.filter(isAwaitingFollowUp);
  const followedUpCount = contacts.length - contactsWithoutFollowUp.length;
  const expectedCount = followedUpCount + awaitingContacts.length;
  return {
    contacts,
    awaitingContacts,
    count: contacts.length,
    expectedCount,
    followedUpCount,
    followUpRate: expectedCount === 0 ? null : followedUpCount / expectedCount,
  };
}

function groupByKeys(network, getKeys) {
  const contactsByKey = new Map();
  for (const contact of network) {
    for (const key of getKeys(contact)) {
      if (key) appendToList(contactsByKey, key, contact);
    }
  }
  return contactsByKey;
}

function rankGroups(network, getKeys) {
  const groups = Array.from(groupByKeys(network, getKeys), ([key, contacts]) => ({
    key,
    ...summarizeContacts(contacts),
  }));
  return orderBy(groups, ['count', 'key'], ['desc', 'asc']);
}

function getLocalMonthKey(time) {
  const date = new Date(time);
  return `${date.getFullYear()}-${String(date.getMonth() + 1).padStart(2, '0')}`;
}

function listMonthKeys(lastMonthKey) {
  const [year, month] = lastMonthKey.split('-').map(Number);
  return range(month - MONTH_COUNT, month).map((monthIndex) =>
    new Date(Date.UTC(year, monthIndex)).toISOString().slice(0, 7),
  );
}

/**
 * Counts a `buildNetwork` result. `total` and every group have the fields of
 * `summarizeContacts`; a group also has its `key`. A contact counts once for each
 * event where they were met. `byMonth` has the last twelve months, oldest first.
 *
 * @param {(time: string | Date) => string} [options.getMonthKey] YYYY-MM; local time by default
 */
export function computeInsights(network, { currentTime, getMonthKey = getLocalMonthKey }) {
  const contactsByMonth = groupByKeys(network, ({ metAt }) => [metAt && getMonthKey(metAt)]);
  return {
    total: summarizeContacts(network),
    byEvent: rankGroups(network, ({ eventIds }) => eventIds),
    bySector: rankGroups(network, ({ sector }) => [sector]),
    byMonth: listMonthKeys(getMonthKey(currentTime)).map((key) => ({
      key,
      ...summarizeContacts(contactsByMonth.get(key) ?? []),
    })),
  };
}

/** Groups like those of `computeInsights`, one per company. */
export function countByCompany(network) {
  return rankGroups(network, ({ companyKey }) => [companyKey]);
}
