import { zodResolver } from '@hookform/resolvers/zod';
import { codeRequestSchema } from '@metwell/core/signInSchema';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { OfflineBanner } from '../../components/Banner';
import { FormTextField } from '../../components/FormFields';
import { SubmitButton } from '../../components/SubmitButton';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { requestSignInCode } from '../../store/session/sessionThunks';

export function EmailForm() {
  const { t } = useTranslation('auth');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email: '' },
  });

  const request = useAsyncAction(
    handleSubmit(async ({ email }) => {
      await dispatch(requestSignInCode(email));
      navigation.navigate('SignInCode', { email });
    }),
    { isErrorInline: true },
  );

  return (
    <>
      <FormTextField
        control={control}
        name="email"
        kind="email"
        label={t('fields.email')}
        autoComplete="email"
        enterKeyHint="send"
        onSubmitEditing={request.run}
      />
      {!request.error && <OfflineBanner message={t('welcome.offline')} />}
      <SubmitButton label={t('welcome.requestCode')} action={request} />
    </>
  );
}
