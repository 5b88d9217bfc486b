import { useMemo } from 'react';

import { useFormatters } from '../../../hooks/useFormatters';

/** `contacts` by name, in the locale's order. */
export function useSortedContacts(contacts) {
  const { compareText } = useFormatters();
  return useMemo(
    () => [...contacts].sort((first, second) => compareText(first.fullName, second.fullName)),
    [compareText, contacts],
  );
}
