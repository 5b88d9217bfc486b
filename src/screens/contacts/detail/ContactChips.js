import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Chip, ChipRow } from '../../../components/Chip';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { saveChanges } from '../../../store/sync/syncThunks';
import { updateRecord } from '../../../sync/changes';
import { SuggestedGroupChip } from '../../scan/SuggestedGroupChip';
import { ReminderChip } from '../reminders/ReminderChip';

/** Changes how a contact is filed, with one press each. */
export function ContactChips({ contact }) {
  const { t } = useTranslation('contacts');
  const dispatch = useDispatch();
  const saveValues = (values) => dispatch(saveChanges([updateRecord('contacts', contact, values)]));
  const priorityToggle = useAsyncAction(() => saveValues({ priority: !contact.priority }));

  return (
    <ChipRow>
      <Chip
        icon={contact.priority ? 'star' : 'star-outline'}
        label={t('fields.priority')}
        isSelected={contact.priority}
        onPress={priorityToggle.run}
      />
      <ReminderChip value={contact.remindAt} onChange={(remindAt) => saveValues({ remindAt })} />
      {!contact.groupId && <SuggestedGroupChip contact={contact} />}
    </ChipRow>
  );
}
