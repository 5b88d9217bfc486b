import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { OptionSheet } from '../../../components/OptionSheet';
import { GroupEditorSheet } from './GroupEditorSheet';
import { GroupIcon } from './GroupIcon';
import { useSortedGroups } from './useSortedGroups';

const ICON_SIZE = 32;

/** Picks a group, or none, or creates one. Calls `onClose`, then `onSelect(groupId)`. Keep it mounted while hidden. */
export function GroupPickerSheet({ isVisible, value, onSelect, onClose }) {
  const { t } = useTranslation('contacts');
  const [isCreating, setIsCreating] = useState(false);
  const groupOptions = useSortedGroups().map(({ id, name, color, icon }) => ({
    value: id,
    label: name,
    leading: <GroupIcon color={color} icon={icon} size={ICON_SIZE} />,
  }));
  const noGroupOption = {
    value: null,
    label: t('groups.none'),
    leading: <Icon name="circle-off-outline" size={ICON_SIZE} color="textSecondary" />,
  };

  function startCreating() {
    onClose();
    setIsCreating(true);
  }

  return (
    <>
      <OptionSheet
        isVisible={isVisible}
        title={t('groups.choose')}
        options={[...groupOptions, noGroupOption]}
        value={value}
        onSelect={onSelect}
        onClose={onClose}
        footer={
          <Button
            variant="outline"
            icon="plus"
            label={t('groups.create')}
            onPress={startCreating}
          />
        }
      />
      {isCreating && <GroupEditorSheet onSaved={onSelect} onClose={() => setIsCreating(false)} />}
    </>
  );
}
