/** Ids of `dismissedSuggestions` records. They are deterministic, so all devices agree on them. */

export const getQuietSuggestionId = (contactId) => `quiet_${contactId}`;

export const getBridgeSuggestionId = (contactId) => `bridge_${contactId}`;

export function getIntroductionSuggestionId(contactId, otherContactId) {
  return `introduction_${[contactId, otherContactId].sort().join('_')}`;
}
