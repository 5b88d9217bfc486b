import { zodResolver } from '@hookform/resolvers/zod';
import { customEventSchema } from '@metwell/core/events/eventSchema';
import mapValues from 'lodash/mapValues';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { ErrorBanner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { FormSelectField, FormTextField } from '../../../components/FormFields';
import { Screen } from '../../../components/Screen';
import { useToast } from '../../../components/ToastProvider';
import { useAdapters } from '../../../hooks/useAdapters';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDiscardPrompt } from '../../../hooks/useDiscardPrompt';
import { useSectorOptions } from '../../../hooks/useFieldOptions';
import { useToday } from '../../../hooks/useToday';
import { selectNormalizedEvent } from '../../../store/events/schedule';
import { selectRecord } from '../../../store/recordSelectors';
import { saveChanges } from '../../../store/sync/syncThunks';
import { createRecord, updateRecord } from '../../../sync/changes';
import { WRITABLE_COLLECTIONS } from '../../../sync/collections';
import { FORM_MAX_WIDTH } from '../../../theme/tokens';
import { CityField } from './CityField';
import { DateRangeFields } from './DateRangeFields';

function getInitialValues(event, today) {
  const defaults = {
    ...WRITABLE_COLLECTIONS.customEvents.defaults,
    startDate: today,
    endDate: today,
  };
  return mapValues(customEventSchema.shape, (_, field) => event?.[field] ?? defaults[field]);
}

/** Adds one of the user's own events, or edits the one in `route.params.eventId`. */
export function CustomEventScreen({ navigation, route }) {
  const { t } = useTranslation('events');
  const dispatch = useDispatch();
  const showToast = useToast();
  const { clock, haptics } = useAdapters();
  const sectorOptions = useSectorOptions();
  const eventId = route.params?.eventId;
  const event = useSelector((state) => selectNormalizedEvent(state, eventId));
  const [openedRecord] = useState(
    useSelector((state) => selectRecord(state, 'customEvents', eventId)),
  );
  const form = useForm({
    resolver: zodResolver(customEventSchema),
    defaultValues: getInitialValues(event, useToday()),
  });
  const { control } = form;
  const allowLeaving = useDiscardPrompt(form.formState.isDirty);

  const save = useAsyncAction(
    async (values) => {
      const change = openedRecord
        ? updateRecord('customEvents', openedRecord, values)
        : createRecord('customEvents', {
            ...values,
            createdAt: clock.getCurrentTime().toISOString(),
          });
      await dispatch(saveChanges([change]));
      haptics.signalSuccess();
      showToast({ message: t('editor.saved') });
      allowLeaving();
      navigation.goBack();
    },
    { isErrorInline: true },
  );

  return (
    <Screen
      title={t(openedRecord ? 'editor.edit' : 'editor.add')}
      leading="close"
      maxWidth={FORM_MAX_WIDTH}
      footer={
        <Button
          label={t('actions.save')}
          isLoading={save.isPending}
          onPress={form.handleSubmit(save.run)}
        />
      }
    >
      <ErrorBanner error={save.error} />
      <FormTextField control={control} name="name" label={t('editor.name')} />
      <CityField form={form} />
      <DateRangeFields control={control} />
      <FormTextField control={control} name="venueName" kind="name" label={t('editor.venue')} />
      <FormSelectField
        control={control}
        name="sector"
        label={t('fields.sector')}
        options={sectorOptions}
      />
      <FormTextField control={control} name="sourceUrl" kind="url" label={t('fields.website')} />
    </Screen>
  );
}
