import { truncateText } from './truncateText.js';

const MAX_BARS = 6;
/** At most three lines on the axis of an Office chart. */
const MAX_LABEL_LENGTH = 32;
const INTERACTION_RANGES = [
  [0, 1],
  [2, 3],
  [4, Infinity],
];

function listInteractionItems(network, { formatNumber }) {
  return INTERACTION_RANGES.map(([min, max]) => ({
    label: max === Infinity ? `${formatNumber(min)}+` : `${formatNumber(min)}–${formatNumber(max)}`,
    value: network.filter(
      ({ interactionCount }) => interactionCount >= min && interactionCount <= max,
    ).length,
  }));
}

const hasComparison = ({ items }) => items.filter(({ value }) => value > 0).length > 1;

/**
 * The charts that say something about this scope: a breakdown with a single bar is omitted.
 *
 * @returns {{ id: string, kind: 'column' | 'bar', title: string, isPercent: boolean,
 *   maxValue: number, items: { label: string, value: number, valueText: string }[] }[]}
 */
export function buildCharts({ network, insights, scope, getName, formatter }) {
  const { t, formatMonth, formatNumber, formatPercent, getSectorName } = formatter;
  const { total, byMonth, bySector } = insights;
  const byEvent = scope.kind === 'event' ? [] : insights.byEvent.slice(0, MAX_BARS);
  const getEventName = (eventId) => truncateText(getName('event', eventId), MAX_LABEL_LENGTH);
  const listItems = (groups, getLabel, field = 'count') =>
    groups.map((group) => ({ label: getLabel(group.key), value: group[field] }));

  function createChart(id, items, { kind = 'bar', isPercent = false } = {}) {
    const formatValue = isPercent ? formatPercent : formatNumber;
    return {
      id,
      kind,
      isPercent,
      title: t(`charts.${id}`),
      maxValue: Math.max(1, ...items.map(({ value }) => value)),
      items: items.map((item) => ({ ...item, valueText: formatValue(item.value) })),
    };
  }

  const breakdowns = [
    createChart('byMonth', listItems(byMonth, formatMonth), { kind: 'column' }),
    createChart('bySector', listItems(bySector.slice(0, MAX_BARS), getSectorName)),
    createChart('byEvent', listItems(byEvent, getEventName)),
  ];
  const ratedEvents = byEvent.filter(({ followUpRate }) => followUpRate !== null);
  const followUpChart =
    ratedEvents.length > 1
      ? createChart('followUpByEvent', listItems(ratedEvents, getEventName, 'followUpRate'), {
          isPercent: true,
        })
      : createChart('followUpStatus', [
          { label: t('labels.followedUp'), value: total.followedUpCount },
          {
            label: t('labels.awaitingFollowUp'),
            value: total.expectedCount - total.followedUpCount,
          },
        ]);

  return [
    ...breakdowns.filter(hasComparison),
    ...(total.expectedCount > 0 ? [followUpChart] : []),
    createChart('byInteractions', listInteractionItems(network, formatter)),
  ];
}
