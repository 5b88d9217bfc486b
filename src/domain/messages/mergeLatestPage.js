/**
 * Merges the listener's latest page into a thread. Both are `{ messages, hasEarlier }`, newest
 * first. A page that does not overlap the thread replaces it, because messages may lie between.
 * An `isUnconfirmed` message is on the server, but the listener has not delivered it yet.
 */
export function mergeLatestPage(thread, page) {
  const pageIds = new Set(page.messages.map(({ id }) => id));
  const unconfirmed = thread.messages.filter(
    ({ id, isUnconfirmed }) => isUnconfirmed && !pageIds.has(id),
  );
  if (!page.hasEarlier) return { messages: [...unconfirmed, ...page.messages], hasEarlier: false };

  const confirmed = thread.messages.filter(({ isUnconfirmed }) => !isUnconfirmed);
  const overlapIndex = confirmed.findIndex(({ id }) => id === page.messages.at(-1).id);
  if (overlapIndex === -1) return page;
  return {
    messages: [...unconfirmed, ...page.messages, ...confirmed.slice(overlapIndex + 1)],
    hasEarlier: thread.hasEarlier,
  };
}
