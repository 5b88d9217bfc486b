import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { FormTextField } from '../../../components/FormFields';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createGroupSchema, GROUP_COLORS, GROUP_ICONS } from '../../../domain/groups/groupSchema';
import { selectGroups } from '../../../store/recordSelectors';
import { saveChanges } from '../../../store/sync/syncThunks';
import { createRecord, updateRecord } from '../../../sync/changes';
import { SPACING } from '../../../theme/tokens';
import { FormSheet } from '../../../components/FormSheet';
import { GroupIcon } from './GroupIcon';

function ChoiceGrid({ label, options, field, getLabel, renderOption }) {
  return (
    <View>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {options.map(({ name, value }) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={getLabel(name)}
            aria-checked={value === field.value}
            onPress={() => field.onChange(value)}
            style={styles.choice}
          >
            {renderOption(value, value === field.value)}
          </Touchable>
        ))}
      </View>
    </View>
  );
}

/** Edits `group`, or creates one without it. Calls `onClose`, then `onSaved(groupId)`. */
export function GroupEditorSheet({ group, onSaved, onClose }) {
  const { t } = useTranslation('contacts');
  const dispatch = useDispatch();
  const otherGroups = useSelector(selectGroups).filter(({ id }) => id !== group?.id);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createGroupSchema(otherGroups)),
    defaultValues: {
      name: group?.name ?? '',
      color: group?.color ?? GROUP_COLORS[otherGroups.length % GROUP_COLORS.length].value,
      icon: group?.icon ?? GROUP_ICONS[0].value,
    },
  });
  const { field: colorField } = useController({ control, name: 'color' });
  const { field: iconField } = useController({ control, name: 'icon' });

  async function saveGroup(values) {
    const change = group ? updateRecord('groups', group, values) : createRecord('groups', values);
    await dispatch(saveChanges([change]));
    onClose();
    onSaved?.(change.id);
  }

  return (
    <FormSheet
      title={group ? t('groups.edit') : t('groups.create')}
      isDirty={formState.isDirty}
      onSubmit={handleSubmit(saveGroup)}
      onClose={onClose}
    >
      <FormTextField control={control} name="name" label={t('groups.name')} />
      <ChoiceGrid
        label={t('groups.color')}
        options={GROUP_COLORS}
        field={colorField}
        getLabel={(name) => t(`groups.colors.${name}`)}
        renderOption={(color, isSelected) => (
          <GroupIcon color={color} icon={isSelected && 'check'} />
        )}
      />
      <ChoiceGrid
        label={t('groups.icon')}
        options={GROUP_ICONS}
        field={iconField}
        getLabel={(name) => t(`groups.icons.${name}`)}
        renderOption={(icon, isSelected) =>
          isSelected ? (
            <GroupIcon color={colorField.value} icon={icon} />
          ) : (
            <Icon name={icon} color="textSecondary" />
          )
        }
      />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginTop: SPACING.xs },
  choice: { width: '16.66%', height: 48, alignItems: 'center', justifyContent: 'center' },
});
