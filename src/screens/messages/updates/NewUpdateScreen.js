import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_UPDATE_POST_LENGTH, updatePostSchema } from '@metwell/core/members/updatePostSchema';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CreationScreen } from '../../../components/CreationScreen';
import { FormTextField } from '../../../components/FormFields';
import { useCreateUpdatePostMutation } from '../../../store/messages/membersApi';

export function NewUpdateScreen({ navigation }) {
  const { t } = useTranslation('messages');
  const [createPost] = useCreateUpdatePostMutation();
  const form = useForm({ resolver: zodResolver(updatePostSchema), defaultValues: { text: '' } });
  const { length } = useWatch({ control: form.control, name: 'text' }).trim();

  return (
    <CreationScreen
      title={t('updates.compose')}
      note={t('updates.audience')}
      submitLabel={t('updates.submit')}
      offlineMessage={t('updates.postOffline')}
      form={form}
      onCreate={({ text }, postId) => createPost({ postId, text }).unwrap()}
      onCreated={() => navigation.goBack()}
    >
      <FormTextField
        control={form.control}
        name="text"
        label={t('updates.field')}
        hint={t('updates.length', { length, limit: MAX_UPDATE_POST_LENGTH })}
        autoFocus
        multiline
        inputStyle={styles.input}
      />
    </CreationScreen>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 120 } });
