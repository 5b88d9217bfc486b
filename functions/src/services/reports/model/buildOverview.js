import compact from 'lodash/compact.js';

const MAX_NAMED_COMPANIES = 3;

const countQuietContacts = (network) => network.filter(({ isQuiet }) => isQuiet).length;

/** The first group, if it has more contacts than the second. A tie has no leader to name. */
function getLeader([first, second]) {
  return second && first.count > second.count ? first : null;
}

export function buildSummary({ network, insights, scope, getName, formatter }) {
  const { t, formatList, formatPercent, getSectorName } = formatter;
  const { total, byCompany, bySector, byEvent } = insights;
  const [sector, event] = [bySector, byEvent].map(getLeader);
  const topCompanies = byCompany.filter(({ count }) => count === byCompany[0].count);
  const quietCount = countQuietContacts(network);

  const sentences = compact([
    t('summary.contacts', { count: total.count }),
    topCompanies.length <= MAX_NAMED_COMPANIES &&
      topCompanies.length < byCompany.length &&
      t('summary.companies', {
        count: byCompany.length,
        company: formatList(topCompanies.map(({ contacts }) => contacts[0].company)),
        number: topCompanies[0].count,
      }),
    sector &&
      t('summary.sector', {
        sector: getSectorName(sector.key),
        share: formatPercent(sector.count / total.count),
      }),
    event &&
      scope.kind !== 'event' &&
      t('summary.event', { event: getName('event', event.key), number: event.count }),
    total.followUpRate !== null &&
      t('summary.followUp', {
        rate: formatPercent(total.followUpRate),
        number: total.followedUpCount,
        total: total.expectedCount,
      }),
    quietCount > 0 && t('summary.quiet', { count: quietCount }),
  ]);
  return { title: t('summary.title'), sentences };
}

export function buildKeyFigures({ network, insights, formatter }) {
  const { t, formatNumber, formatPercent } = formatter;
  const { count, followUpRate } = insights.total;
  return [
    { label: t('labels.contacts'), value: formatNumber(count) },
    { label: t('labels.companies'), value: formatNumber(insights.byCompany.length) },
    {
      label: t('labels.followedUp'),
      value: followUpRate === null ? '–' : formatPercent(followUpRate),
    },
    { label: t('labels.quiet'), value: formatNumber(countQuietContacts(network)) },
  ];
}
