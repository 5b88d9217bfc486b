import { isAwaitingFollowUp } from '@metwell/core/network/computeInsights';
import { getElapsedDays } from '@metwell/core/network/getElapsedDays';

const RECENT_DAYS = 30;

function wasMetRecently({ id, metAt }, { interactionsByContact, currentTime }) {
  const meetings = (interactionsByContact[id] ?? []).filter(({ kind }) => kind === 'meeting');
  const times = [metAt, ...meetings.map(({ at }) => at)];
  return times.some((time) => time && getElapsedDays(time, currentTime) <= RECENT_DAYS);
}

const PREDICATES = {
  recent: wasMetRecently,
  quiet: (contact) => contact.isQuiet,
  company: (contact, { filters }) => contact.companyKey === filters.company.key,
  priority: (contact) => contact.priority,
  notFollowedUp: isAwaitingFollowUp,
  notInCrm: (contact, { exportedContactIds }) => !exportedContactIds.has(contact.id),
};

export function hasActiveFilter(filters) {
  return Object.values(filters).some(Boolean);
}

/**
 * Returns the contacts of a `buildNetwork` result that pass every filter. Each of `context.filters`
 * is a boolean, except `company`, which is `{ key, name }` or null.
 */
export function filterContacts(network, context) {
  const predicates = Object.keys(PREDICATES)
    .filter((name) => context.filters[name])
    .map((name) => PREDICATES[name]);
  return network.filter((contact) => predicates.every((predicate) => predicate(contact, context)));
}
