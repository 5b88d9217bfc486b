import { zodResolver } from '@hookform/resolvers/zod';
import { postSchema } from '@metwell/core/communities/communitySchemas';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CreationScreen } from '../../components/CreationScreen';
import { FormTextField } from '../../components/FormFields';
import { useCreateCommunityPostMutation } from '../../store/communities/communitiesApi';

export function CreatePostScreen({ navigation, route }) {
  const { t } = useTranslation('communities');
  const { communityId } = route.params;
  const [createPost] = useCreateCommunityPostMutation();
  const form = useForm({ resolver: zodResolver(postSchema), defaultValues: { text: '' } });

  return (
    <CreationScreen
      title={t('post.title')}
      note={t('post.audience')}
      submitLabel={t('post.submit')}
      offlineMessage={t('offline')}
      form={form}
      onCreate={({ text }, postId) => createPost({ communityId, postId, text }).unwrap()}
      onCreated={() => navigation.goBack()}
    >
      <FormTextField
        control={form.control}
        name="text"
        label={t('post.text')}
        placeholder={t('post.placeholder')}
        multiline
        autoFocus
        inputStyle={styles.text}
      />
    </CreationScreen>
  );
}

const styles = StyleSheet.create({ text: { minHeight: 180 } });
