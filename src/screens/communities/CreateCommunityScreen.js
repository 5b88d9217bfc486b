import { zodResolver } from '@hookform/resolvers/zod';
import { communitySchema } from '@metwell/core/communities/communitySchemas';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { CreationScreen } from '../../components/CreationScreen';
import { FormSelectField, FormTextField } from '../../components/FormFields';
import { useSectorOptions } from '../../hooks/useFieldOptions';
import { useCreateCommunityMutation } from '../../store/communities/communitiesApi';
import { selectUser } from '../../store/session/sessionSlice';

export function CreateCommunityScreen({ navigation, route }) {
  const { t } = useTranslation('communities');
  const sectorOptions = useSectorOptions();
  const user = useSelector(selectUser);
  const [createCommunity] = useCreateCommunityMutation();
  const form = useForm({
    resolver: zodResolver(communitySchema),
    defaultValues: { name: '', description: '', sector: route.params?.sector ?? user.sector },
  });

  return (
    <CreationScreen
      title={t('create.title')}
      note={t('create.note')}
      submitLabel={t('create.submit')}
      offlineMessage={t('offline')}
      form={form}
      onCreate={(values, communityId) => createCommunity({ ...values, communityId }).unwrap()}
      onCreated={(communityId) => navigation.replace('Community', { communityId })}
    >
      <FormTextField control={form.control} name="name" kind="name" label={t('create.name')} />
      <FormSelectField
        control={form.control}
        name="sector"
        label={t('fields.sector')}
        options={sectorOptions}
      />
      <FormTextField
        control={form.control}
        name="description"
        label={t('create.description')}
        multiline
        inputStyle={styles.description}
      />
    </CreationScreen>
  );
}

const styles = StyleSheet.create({ description: { minHeight: 96 } });
