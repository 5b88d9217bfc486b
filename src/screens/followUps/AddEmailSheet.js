import { zodResolver } from '@hookform/resolvers/zod';
import { emailSchema } from '@metwell/core/fieldSchemas';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { z } from 'zod';

import { FormTextField } from '../../components/FormFields';
import { saveChanges } from '../../store/sync/syncThunks';
import { updateRecord } from '../../sync/changes';
import { FormSheet } from '../../components/FormSheet';

const resolver = zodResolver(z.object({ email: emailSchema }));

export function AddEmailSheet({ contact, onClose }) {
  const { t } = useTranslation('followUps');
  const dispatch = useDispatch();
  const { control, formState, handleSubmit } = useForm({ resolver, defaultValues: { email: '' } });

  async function saveEmail({ email }) {
    await dispatch(saveChanges([updateRecord('contacts', contact, { emails: [email] })]));
    onClose();
  }

  return (
    <FormSheet
      title={t('send.addEmailTitle', { name: contact.fullName })}
      isDirty={formState.isDirty}
      onSubmit={handleSubmit(saveEmail)}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="email"
        kind="email"
        label={t('fields.email')}
        autoComplete="off"
      />
    </FormSheet>
  );
}
