import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { useFormatters } from '../../../hooks/useFormatters';
import { selectGroups } from '../../../store/recordSelectors';

export function useSortedGroups() {
  const groups = useSelector(selectGroups);
  const { compareText } = useFormatters();
  return useMemo(
    () => [...groups].sort((first, second) => compareText(first.name, second.name)),
    [compareText, groups],
  );
}
