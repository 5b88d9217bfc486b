import { isSentFollowUp, listEventIds } from '@metwell/core/network/buildNetwork';
import { isAwaitingFollowUp } from '@metwell/core/network/computeInsights';
import { isQuietContact } from '@metwell/core/network/isQuietContact';
import { subDays } from 'date-fns/subDays';

import { getCompanyKey } from '../companies/getCompanyKey.js';

const RECENT_DAYS = 30;

/** Each takes the context of `filterContacts` and returns a predicate of a contact. */
const PREDICATE_CREATORS = {
  recent({ interactionsByContact, currentTime }) {
    const startTime = subDays(currentTime, RECENT_DAYS).toISOString();
    const isRecentMeeting = ({ kind, at }) => kind === 'meeting' && at >= startTime;
    return ({ id, metAt }) =>
      metAt >= startTime || interactionsByContact.get(id)?.some(isRecentMeeting);
  },
  quiet({ interactionsByContact, currentTime }) {
    return (contact) => {
      const interactionCount = interactionsByContact.get(contact.id)?.length ?? 0;
      return isQuietContact(contact, { interactionCount, currentTime });
    };
  },
  company({ filters }) {
    return ({ company }) => getCompanyKey(company) === filters.company.key;
  },
  priority() {
    return ({ priority }) => priority;
  },
  notFollowedUp({ interactionsByContact, followUpsByContact }) {
    return (contact) =>
      isAwaitingFollowUp({
        source: contact.source,
        metAt: contact.metAt,
        eventIds: listEventIds(contact, interactionsByContact.get(contact.id) ?? []),
        isFollowedUp: followUpsByContact.get(contact.id)?.some(isSentFollowUp),
      });
  },
  notInCrm({ exportedContactIds }) {
    return ({ id }) => !exportedContactIds.has(id);
  },
};

export function hasActiveFilter(filters) {
  return Object.values(filters).some(Boolean);
}

/**
 * Returns the contacts that pass every filter. Each of `context.filters` is a boolean, except
 * `company`, which is `{ key, name }` or null.
 */
export function filterContacts(contacts, context) {
  return Object.keys(PREDICATE_CREATORS)
    .filter((name) => context.filters[name])
    .reduce((matches, name) => matches.filter(PREDICATE_CREATORS[name](context)), contacts);
}
