import { useDispatch } from 'react-redux';

import { ChipRow } from '../../../components/Chip';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { saveChanges } from '../../../store/sync/syncThunks';
import { updateRecord } from '../../../sync/changes';
import { SuggestedGroupChip } from '../../scan/SuggestedGroupChip';
import { PriorityChip } from '../PriorityChip';
import { ReminderChip } from '../reminders/ReminderChip';

/** Changes how a contact is filed, with one press each. */
export function ContactChips({ contact }) {
  const dispatch = useDispatch();
  const saveValues = (values) => dispatch(saveChanges([updateRecord('contacts', contact, values)]));
  const priorityChange = useAsyncAction((priority) => saveValues({ priority }));

  return (
    <ChipRow>
      <PriorityChip value={contact.priority} onChange={priorityChange.run} />
      <ReminderChip value={contact.remindAt} onChange={(remindAt) => saveValues({ remindAt })} />
      {!contact.groupId && <SuggestedGroupChip contact={contact} />}
    </ChipRow>
  );
}
