import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Banner, OfflineBanner } from '../../../components/Banner';
import { FormSelectField, FormTextField } from '../../../components/FormFields';
import { Screen } from '../../../components/Screen';
import { SubmitButton } from '../../../components/SubmitButton';
import { useAdapters } from '../../../hooks/useAdapters';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDiscardPrompt } from '../../../hooks/useDiscardPrompt';
import { useSectorOptions } from '../../../hooks/useFieldOptions';
import { selectContact } from '../../../store/recordSelectors';
import { saveChanges } from '../../../store/sync/syncThunks';
import { createId, createRecord, updateRecord } from '../../../sync/changes';
import { FORM_MAX_WIDTH } from '../../../theme/tokens';
import { ContactFields } from '../../contactForm/ContactFields';
import { useContactForm } from '../../contactForm/useContactForm';
import { MissingContactScreen } from './MissingContactScreen';

/** With `isDeleted`, another device deleted `contact` during the edit, and saving creates a new one. */
function EditContactForm({ contact, isDeleted }) {
  const { t } = useTranslation('contacts');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { haptics } = useAdapters();
  const sectorOptions = useSectorOptions();
  const form = useContactForm(contact);
  const { control, handleSubmit, hasEdits } = form;
  const allowLeaving = useDiscardPrompt(hasEdits);

  async function saveContact(values) {
    const change = isDeleted
      ? createRecord('contacts', {
          ...contact,
          ...values,
          id: createId(),
          source: 'manual',
          scanDay: null,
        })
      : updateRecord('contacts', contact, values);
    await dispatch(saveChanges([change]));
    haptics.signalSuccess();
    allowLeaving();
    if (isDeleted) navigation.popTo('ContactDetail', { contactId: change.id });
    else navigation.goBack();
  }
  const save = useAsyncAction(handleSubmit(saveContact), { isErrorInline: true });

  return (
    <Screen
      title={t('detail.edit')}
      leading="close"
      maxWidth={FORM_MAX_WIDTH}
      footer={
        <>
          {isDeleted && <Banner tone="warning" message={t('sync:deleted.title')} />}
          <SubmitButton
            label={isDeleted ? t('sync:deleted.restore') : t('actions.save')}
            action={save}
          />
        </>
      }
    >
      <OfflineBanner message={t('offlineEditing')} />
      <ContactFields form={form} />
      <FormSelectField
        control={control}
        name="sector"
        label={t('fields.sector')}
        options={sectorOptions}
      />
      <FormTextField
        control={control}
        name="notes"
        label={t('fields.notes')}
        hint={t('detail.notesHint')}
        multiline
        inputStyle={styles.notes}
      />
    </Screen>
  );
}

export function EditContactScreen({ route }) {
  const contact = useSelector((state) => selectContact(state, route.params.contactId));
  // Saving against the version that the user saw lets sync notice another device's edit to the same field.
  const [initialContact, setInitialContact] = useState(contact);
  if (contact && contact.id !== initialContact?.id) setInitialContact(contact);

  if (!initialContact) return <MissingContactScreen />;
  return <EditContactForm key={initialContact.id} contact={initialContact} isDeleted={!contact} />;
}

const styles = StyleSheet.create({ notes: { minHeight: 66 } });
