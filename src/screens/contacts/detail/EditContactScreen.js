import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { ErrorBanner, OfflineBanner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { FormSelectField, FormTextField } from '../../../components/FormFields';
import { Screen } from '../../../components/Screen';
import { useAdapters } from '../../../hooks/useAdapters';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDiscardPrompt } from '../../../hooks/useDiscardPrompt';
import { useSectorOptions } from '../../../hooks/useFieldOptions';
import { selectContact } from '../../../store/recordSelectors';
import { saveChanges } from '../../../store/sync/syncThunks';
import { updateRecord } from '../../../sync/changes';
import { FORM_MAX_WIDTH } from '../../../theme/tokens';
import { ContactFields } from '../../contactForm/ContactFields';
import { useContactForm } from '../../contactForm/useContactForm';
import { MissingContactScreen } from './MissingContactScreen';

function EditContactForm({ initialContact }) {
  const { t } = useTranslation('contacts');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { haptics } = useAdapters();
  const sectorOptions = useSectorOptions();
  // Saving against the version that the user saw lets sync notice another device's edit to the same field.
  const [contact] = useState(initialContact);
  const { control, handleSubmit, hasEdits } = useContactForm(contact);
  const allowLeaving = useDiscardPrompt(hasEdits);

  async function saveContact(values) {
    await dispatch(saveChanges([updateRecord('contacts', contact, values)]));
    haptics.signalSuccess();
    allowLeaving();
    navigation.goBack();
  }
  const save = useAsyncAction(handleSubmit(saveContact), { isErrorInline: true });

  return (
    <Screen
      title={t('detail.edit')}
      leading="close"
      maxWidth={FORM_MAX_WIDTH}
      footer={
        <>
          <ErrorBanner error={save.error} onRetry={save.run} />
          <Button label={t('actions.save')} isLoading={save.isPending} onPress={save.run} />
        </>
      }
    >
      <OfflineBanner message={t('offlineEditing')} />
      <ContactFields control={control} />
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
  return contact ? <EditContactForm initialContact={contact} /> : <MissingContactScreen />;
}

const styles = StyleSheet.create({ notes: { minHeight: 66 } });
