import { compareByStrength } from './compareByStrength.js';
import { getQuietSuggestionId } from './suggestionIds.js';

/**
 * The quiet contacts of a `buildNetwork` result, strongest relationship first. A dismissal lasts
 * until the next interaction, so a contact who goes quiet again is listed again.
 */
export function findQuietContacts(network, { dismissedSuggestions = [] } = {}) {
  const dismissalTimes = new Map(
    dismissedSuggestions.map(({ id, dismissedAt }) => [id, dismissedAt]),
  );
  const isDismissed = ({ id, lastInteractionAt }) =>
    (dismissalTimes.get(getQuietSuggestionId(id)) ?? '') > lastInteractionAt;
  return network
    .filter((contact) => contact.isQuiet && !isDismissed(contact))
    .sort(compareByStrength);
}
