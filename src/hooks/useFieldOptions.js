/** Options for select fields, named and sorted in the app's language. */
import { COUNTRY_CODES, getCountryName } from '@metwell/core/countries';
import { LANGUAGE_NAMES } from '@metwell/core/languages';
import { SECTORS } from '@metwell/core/sectors';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from './useFormatters';

export const LANGUAGE_OPTIONS = Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({
  value,
  label,
}));

export function useSectorOptions() {
  const { t } = useTranslation();
  const { compareText } = useFormatters();
  return useMemo(() => {
    const createOption = (value) => ({ value, label: t(`sectors.${value}`) });
    const options = SECTORS.filter((sector) => sector !== 'other').map(createOption);
    return [
      ...options.sort((first, second) => compareText(first.label, second.label)),
      createOption('other'),
    ];
  }, [compareText, t]);
}

export function useCountryOptions() {
  const { compareText, locale } = useFormatters();
  return useMemo(() => {
    const options = COUNTRY_CODES.map((value) => ({ value, label: getCountryName(value, locale) }));
    return options.sort((first, second) => compareText(first.label, second.label));
  }, [compareText, locale]);
}
