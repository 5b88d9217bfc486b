import { zodResolver } from '@hookform/resolvers/zod';
import { min } from 'date-fns/min';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'react-redux';

import { Button } from '../../../components/Button';
import { Chip, ChipRow } from '../../../components/Chip';
import { DateField } from '../../../components/DateField';
import { FormTextField } from '../../../components/FormFields';
import { FormSheet } from '../../../components/FormSheet';
import {
  INTERACTION_KINDS,
  interactionSchema,
} from '../../../domain/contactHistory/interactionSchema';
import { useAdapters } from '../../../hooks/useAdapters';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useUndoableSave } from '../../../hooks/useUndoableSave';
import { createHistoryChanges } from '../../../store/contacts/contactChanges';
import { saveChanges } from '../../../store/sync/syncThunks';
import { TopicFields } from '../../contactForm/TopicFields';
import { EventField } from '../EventField';

const resolver = zodResolver(interactionSchema);
const NO_MEETING_VALUES = { eventId: null, topic: '', nextStep: '' };

function EntryFields({ control, isNew }) {
  const { t } = useTranslation('contacts');
  const currentTime = useCurrentTime();
  const { field: kind } = useController({ control, name: 'kind' });
  const { field: at } = useController({ control, name: 'at' });
  const { field: eventId } = useController({ control, name: 'eventId' });

  return (
    <>
      {isNew && (
        <ChipRow>
          {INTERACTION_KINDS.map((value) => (
            <Chip
              key={value}
              role="radio"
              label={t(`history.kinds.${value}`)}
              isSelected={value === kind.value}
              onPress={() => kind.onChange(value)}
            />
          ))}
        </ChipRow>
      )}
      {kind.value === 'meeting' && (
        <>
          <TopicFields control={control} />
          <EventField value={eventId.value} onChange={eventId.onChange} />
        </>
      )}
      <FormTextField
        control={control}
        name="note"
        label={t('fields.notes')}
        multiline
        inputStyle={styles.note}
      />
      <DateField
        label={t('date')}
        value={new Date(at.value)}
        maximumDate={currentTime}
        onChange={(date) => at.onChange(date.toISOString())}
      />
    </>
  );
}

/** Edits `entry` if it has an id. Otherwise it adds one that starts from the values of `entry`. */
export function HistoryEntrySheet({ contact, entry, onClose }) {
  const { t } = useTranslation('contacts');
  const store = useStore();
  const { clock, haptics } = useAdapters();
  const saveWithUndo = useUndoableSave();
  const interaction = entry.id ? entry : undefined;
  const [defaultValues] = useState(() => ({
    ...NO_MEETING_VALUES,
    note: '',
    ...entry,
    at: entry.at ?? clock.getCurrentTime().toISOString(),
  }));
  const { control, handleSubmit, formState } = useForm({ resolver, defaultValues });

  async function saveEntry(formValues) {
    const values = {
      ...formValues,
      ...(!interaction && formValues.kind !== 'meeting' && NO_MEETING_VALUES),
      at: min([formValues.at, clock.getCurrentTime()]).toISOString(),
    };
    await store.dispatch(
      saveChanges(createHistoryChanges(store.getState(), contact, { interaction, values })),
    );
    haptics.signalSuccess();
    onClose();
  }

  const deletion = useAsyncAction(async () => {
    await saveWithUndo(
      createHistoryChanges(store.getState(), contact, { interaction }),
      t('history.deleted'),
    );
    onClose();
  });

  return (
    <FormSheet
      title={interaction ? t('history.editEntry') : t('history.addEntry')}
      isDirty={formState.isDirty}
      onSubmit={handleSubmit(saveEntry)}
      onClose={onClose}
    >
      <EntryFields control={control} isNew={!interaction} />
      {interaction && (
        <Button
          variant="link"
          icon="delete-outline"
          label={t('history.deleteEntry')}
          onPress={deletion.run}
        />
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({ note: { minHeight: 66 } });
