import memoize from 'lodash/memoize';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Chip } from '../../../components/Chip';
import { OptionSheet } from '../../../components/OptionSheet';
import { selectCompanies } from '../../../store/contacts/listSelectors';
import { selectHasCrmLink } from '../../../store/crm/selectors';

function CompanySheet({ company, onSelect, onClose }) {
  const { t } = useTranslation('contacts');
  const companies = useSelector(selectCompanies);
  const options = useMemo(() => {
    const describeCount = memoize((count) => t('contactCount', { count }));
    return [
      { value: null, label: t('filters.anyCompany') },
      ...companies.map(({ key, name, count }) => ({
        value: key,
        label: name,
        description: describeCount(count),
      })),
    ];
  }, [companies, t]);

  return (
    <OptionSheet
      title={t('fields.company')}
      options={options}
      value={company?.key ?? null}
      onSelect={(value) => onSelect(companies.find(({ key }) => key === value) ?? null)}
      onClose={onClose}
    />
  );
}

function ToggleChip({ name, filters, onChange }) {
  const { t } = useTranslation('contacts');
  return (
    <Chip
      label={t(`filters.${name}`)}
      isSelected={Boolean(filters[name])}
      onPress={() => onChange({ ...filters, [name]: !filters[name] })}
    />
  );
}

/** The chips of a `ChipRow`. See `filterContacts` for the shape of `filters`. */
export function FilterChips({ filters, onChange }) {
  const { t } = useTranslation('contacts');
  const hasCrmLink = useSelector(selectHasCrmLink);
  const [isChoosingCompany, setIsChoosingCompany] = useState(false);

  const toggleProps = { filters, onChange };

  return (
    <>
      <ToggleChip name="recent" {...toggleProps} />
      <ToggleChip name="quiet" {...toggleProps} />
      <Chip
        label={filters.company?.name ?? t('fields.company')}
        isSelected={Boolean(filters.company)}
        hasMenu
        onPress={() => setIsChoosingCompany(true)}
      />
      <ToggleChip name="priority" {...toggleProps} />
      <ToggleChip name="notFollowedUp" {...toggleProps} />
      {(hasCrmLink || filters.notInCrm) && <ToggleChip name="notInCrm" {...toggleProps} />}
      {isChoosingCompany && (
        <CompanySheet
          company={filters.company}
          onSelect={(company) => onChange({ ...filters, company })}
          onClose={() => setIsChoosingCompany(false)}
        />
      )}
    </>
  );
}
