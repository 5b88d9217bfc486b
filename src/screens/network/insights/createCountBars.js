/** Turns groups from `computeInsights` into bars that are scaled to the largest. */
export function createCountBars(groups, getLabel, formatNumber) {
  const maxCount = Math.max(1, ...groups.map(({ count }) => count));
  return groups.map(({ key, count, contacts }) => ({
    key,
    contacts,
    label: getLabel(key),
    valueText: formatNumber(count),
    fraction: count / maxCount,
  }));
}
