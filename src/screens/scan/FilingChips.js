import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { Chip, ChipRow } from '../../components/Chip';
import { selectRecord } from '../../store/recordSelectors';
import { GroupPickerSheet } from '../contacts/groups/GroupPickerSheet';
import { PriorityChip } from '../contacts/PriorityChip';
import { ReminderChip } from '../contacts/reminders/ReminderChip';
import { EventChip } from './EventChip';
import { useSuggestedGroup } from './useSuggestedGroup';

/** The first press accepts the suggested group, and later ones choose another. */
function GroupChip({ control }) {
  const { t } = useTranslation('scan');
  const store = useStore();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { value: group, onChange } = useController({ control, name: 'group' }).field;
  const [title, company] = useWatch({ control, name: ['title', 'company'] });
  const suggestedGroup = useSuggestedGroup({ title, company });

  function handleSelect(groupId) {
    onChange(selectRecord(store.getState(), 'groups', groupId) ?? null);
  }

  if (!group) {
    return (
      <Chip
        icon="creation"
        label={suggestedGroup.name}
        aria-label={t('addToGroup', { name: suggestedGroup.name })}
        onPress={() => onChange(suggestedGroup)}
      />
    );
  }
  return (
    <>
      <Chip
        hasMenu
        isSelected
        icon={group.icon}
        label={group.name}
        onPress={() => setIsPickerOpen(true)}
      />
      <GroupPickerSheet
        isVisible={isPickerOpen}
        value={group.id}
        onSelect={handleSelect}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}

/** The event, group, priority and reminder of the review form. */
export function FilingChips({ control }) {
  const { field: eventId } = useController({ control, name: 'eventId' });
  const { field: priority } = useController({ control, name: 'priority' });
  const { field: remindAt } = useController({ control, name: 'remindAt' });
  return (
    <ChipRow>
      <EventChip isHighlighted eventId={eventId.value} onChange={eventId.onChange} />
      <GroupChip control={control} />
      <PriorityChip value={priority.value} onChange={priority.onChange} />
      <ReminderChip value={remindAt.value} onChange={remindAt.onChange} />
    </ChipRow>
  );
}
