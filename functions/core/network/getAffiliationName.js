/** The display name of an event, group or company, or `''` when its record is not available. */
export function getAffiliationName({ kind, id }, { eventsById, groupsById }) {
  if (kind === 'company') return id;
  return (kind === 'event' ? eventsById : groupsById)[id]?.name ?? '';
}
