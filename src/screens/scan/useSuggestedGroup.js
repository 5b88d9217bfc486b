import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ROLE_GROUPS } from '../../domain/groups/roleGroups';
import { suggestGroup } from '../../domain/groups/suggestGroup';
import { selectContacts, selectRecordsById } from '../../store/recordSelectors';

/** A group record. One that is suggested by role does not exist until the user first accepts it. */
export function useSuggestedGroup({ title, company }) {
  const { t } = useTranslation('scan');
  const contacts = useSelector(selectContacts);
  const groupsById = useSelector((state) => selectRecordsById(state, 'groups'));

  return useMemo(() => {
    const { groupId, roleGroupKey } = suggestGroup({ title, company }, { contacts, groupsById });
    if (groupId) return groupsById[groupId];
    const roleGroup = { ...ROLE_GROUPS[roleGroupKey], name: t(`roleGroups.${roleGroupKey}`) };
    return (
      Object.values(groupsById).find(
        ({ id, name }) => id === roleGroup.id || name === roleGroup.name,
      ) ?? roleGroup
    );
  }, [company, contacts, groupsById, t, title]);
}
