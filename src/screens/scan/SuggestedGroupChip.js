import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Chip } from '../../components/Chip';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { saveChanges } from '../../store/sync/syncThunks';
import { createRecord, updateRecord } from '../../sync/changes';
import { useSuggestedGroup } from './useSuggestedGroup';

/** For a saved contact without a group: one press puts it in the suggested one. */
export function SuggestedGroupChip({ contact }) {
  const { t } = useTranslation('scan');
  const dispatch = useDispatch();
  const group = useSuggestedGroup(contact);
  const acceptance = useAsyncAction(() =>
    dispatch(
      saveChanges([
        createRecord('groups', group),
        updateRecord('contacts', contact, { groupId: group.id }),
      ]),
    ),
  );
  return (
    <Chip icon="creation" label={t('addToGroup', { name: group.name })} onPress={acceptance.run} />
  );
}
