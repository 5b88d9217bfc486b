import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { Chip, ChipRow } from '../../components/Chip';
import { selectRecord } from '../../store/recordSelectors';
import { GroupPickerSheet } from '../contacts/groups/GroupPickerSheet';
import { ReminderChip } from '../contacts/reminders/ReminderChip';
import { useSuggestedGroup } from './useSuggestedGroup';

function GroupChips({ control }) {
  const { t } = useTranslation('scan');
  const store = useStore();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { value: group, onChange } = useController({ control, name: 'group' }).field;
  const [title, company] = useWatch({ control, name: ['title', 'company'] });
  const suggestedGroup = useSuggestedGroup({ title, company });

  function handleSelect(groupId) {
    onChange(selectRecord(store.getState(), 'groups', groupId) ?? null);
  }

  return (
    <>
      {!group && (
        <Chip
          icon="creation"
          label={t('addToGroup', { name: suggestedGroup.name })}
          onPress={() => onChange(suggestedGroup)}
        />
      )}
      <Chip
        hasMenu
        icon={group?.icon ?? 'tag-outline'}
        label={group?.name ?? t('fields.group')}
        isSelected={Boolean(group)}
        onPress={() => setIsPickerOpen(true)}
      />
      <GroupPickerSheet
        isVisible={isPickerOpen}
        value={group?.id ?? null}
        onSelect={handleSelect}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}

/** The group, priority and reminder of the review form. */
export function FilingChips({ control }) {
  const { t } = useTranslation('scan');
  const { value: priority, onChange: setPriority } = useController({
    control,
    name: 'priority',
  }).field;
  const { value: remindAt, onChange: setRemindAt } = useController({
    control,
    name: 'remindAt',
  }).field;

  return (
    <ChipRow>
      <GroupChips control={control} />
      <Chip
        icon={priority ? 'star' : 'star-outline'}
        label={t('fields.priority')}
        isSelected={priority}
        onPress={() => setPriority(!priority)}
      />
      <ReminderChip value={remindAt} onChange={setRemindAt} />
    </ChipRow>
  );
}
