import countBy from 'lodash/countBy';
import orderBy from 'lodash/orderBy';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectEventsById } from '../../store/events/eventCache';
import { selectInsights } from '../../store/network/networkSelectors';
import { selectGroups } from '../../store/recordSelectors';
import { useNetworkSelector } from '../network/useNetworkSelector';

/** Select options, each with its `scope`: all contacts, then the events and groups that have any. */
export function useScopeOptions() {
  const { t } = useTranslation('reports');
  const { total, byEvent } = useNetworkSelector(selectInsights);
  const eventsById = useSelector(selectEventsById);
  const groups = useSelector(selectGroups);

  return useMemo(() => {
    const createOption = (scope, label, icon, count) => ({
      value: Object.values(scope).join(':'),
      description: t('network:contactCount', { count }),
      scope,
      label,
      icon,
    });
    const events = byEvent
      .map(({ key, count }) => ({ ...eventsById[key], count }))
      .filter(({ id }) => id);
    const countsByGroupId = countBy(total.contacts, 'groupId');
    return [
      createOption({ kind: 'all' }, t('scope.all'), 'account-multiple-outline', total.count),
      ...orderBy(events, (event) => event.startDate || event.createdAt, 'desc').map(
        ({ id, name, count }) =>
          createOption({ kind: 'event', id }, name, 'calendar-outline', count),
      ),
      ...groups
        .filter(({ id }) => countsByGroupId[id])
        .map(({ id, name, icon }) =>
          createOption({ kind: 'group', id }, name, icon, countsByGroupId[id]),
        ),
    ];
  }, [byEvent, eventsById, groups, t, total]);
}
