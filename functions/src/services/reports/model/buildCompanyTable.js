import compact from 'lodash/compact.js';
import maxBy from 'lodash/maxBy.js';

const MAX_COMPANIES = 6;

export function buildCompanyTable({ insights, formatter }) {
  const { t, formatNumber, formatPercent, getSectorName } = formatter;
  return {
    id: 'companies',
    title: t('topCompanies'),
    columns: [
      { label: t('labels.company'), widthFraction: 0.34 },
      { label: t('labels.keyContact'), widthFraction: 0.33 },
      { label: t('labels.contacts'), widthFraction: 0.15 },
      { label: t('labels.followedUp'), widthFraction: 0.18 },
    ],
    rows: insights.byCompany.slice(0, MAX_COMPANIES).map(({ contacts, count, followUpRate }) => {
      const keyContact = maxBy(contacts, 'strength');
      const cells = [
        [contacts[0].company, getSectorName(keyContact.sector)],
        [keyContact.fullName, keyContact.title],
        [formatNumber(count)],
        [followUpRate === null ? '–' : formatPercent(followUpRate)],
      ];
      return { cells: cells.map(compact), remark: '' };
    }),
  };
}
