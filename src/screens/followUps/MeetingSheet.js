import { zodResolver } from '@hookform/resolvers/zod';
import { meetingSchema } from '@metwell/core/contactSchema';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { DateField } from '../../components/DateField';
import { FormSheet } from '../../components/FormSheet';
import { Text } from '../../components/Text';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { saveChanges } from '../../store/sync/syncThunks';
import { createId, updateRecord } from '../../sync/changes';
import { createInteractionChanges } from '../../sync/createInteractionChanges';
import { TopicFields } from '../contactForm/TopicFields';

/** Edits the topic and next step of `meeting`, or adds a meeting. `onSaved` receives its id. */
export function MeetingSheet({ contact, meeting, onSaved, onClose }) {
  const { t } = useTranslation('followUps');
  const dispatch = useDispatch();
  const currentTime = useCurrentTime();
  const [date, setDate] = useState(currentTime);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(meetingSchema),
    defaultValues: { topic: meeting?.topic ?? '', nextStep: meeting?.nextStep ?? '' },
  });

  async function saveMeeting(values) {
    const id = meeting?.id ?? createId();
    const at = contact.metAt ?? date.toISOString();
    const changes = meeting
      ? [updateRecord('interactions', meeting, values)]
      : createInteractionChanges(contact, { ...values, id, at, eventId: contact.eventId });
    await dispatch(saveChanges(changes));
    onClose();
    onSaved(id);
  }

  return (
    <FormSheet
      title={t('meeting.title')}
      isDirty={formState.isDirty}
      onSubmit={handleSubmit(saveMeeting)}
      onClose={onClose}
    >
      <Text color="textSecondary">{t('meeting.message')}</Text>
      {!meeting && !contact.metAt && (
        <DateField
          label={t('meeting.date')}
          value={date}
          maximumDate={currentTime}
          onChange={setDate}
        />
      )}
      <TopicFields control={control} />
    </FormSheet>
  );
}
