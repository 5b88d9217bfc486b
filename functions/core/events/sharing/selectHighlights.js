import orderBy from 'lodash/orderBy.js';

/** The `count` events at which the most people were met, latest on a tie, in their original order. */
export function selectHighlights(events, count) {
  const ranked = orderBy(
    events,
    ['peopleCount', 'isAttended', 'startDate'],
    ['desc', 'desc', 'desc'],
  );
  const highlights = new Set(ranked.slice(0, count));
  return events.filter((event) => highlights.has(event));
}
