import { zodResolver } from '@hookform/resolvers/zod';
import { profileSchema } from '@metwell/core/profileSchema';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { FormSelectField } from '../../components/FormFields';
import { ProfileFields } from '../../components/ProfileFields';
import { Screen } from '../../components/Screen';
import { SelectField } from '../../components/SelectField';
import { SubmitButton } from '../../components/SubmitButton';
import { Text } from '../../components/Text';
import { useAdapters } from '../../hooks/useAdapters';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { LANGUAGE_OPTIONS, useCountryOptions, useSectorOptions } from '../../hooks/useFieldOptions';
import { selectLanguage } from '../../store/deviceSlice';
import { signOut } from '../../store/session/closeSession';
import { selectUser } from '../../store/session/sessionSlice';
import { setLanguage, updateUser } from '../../store/session/sessionThunks';
import { FORM_MAX_WIDTH } from '../../theme/tokens';

const resolver = zodResolver(profileSchema.omit({ locale: true }));

export function ProfileSetupScreen() {
  const { t } = useTranslation('auth');
  const dispatch = useDispatch();
  const { deviceLocale } = useAdapters();
  const scrollRef = useRef(null);
  const user = useSelector(selectUser);
  const locale = useSelector(selectLanguage);
  const sectorOptions = useSectorOptions();
  const countryOptions = useCountryOptions();

  const { control, handleSubmit } = useForm({
    resolver,
    defaultValues: {
      name: user.name,
      title: '',
      company: '',
      sector: null,
      region: deviceLocale.getCountry(),
    },
  });
  const saveProfile = (profile) => dispatch(updateUser({ ...profile, locale }));

  /** An invalid text field gets the focus, which scrolls to it; a select field cannot. */
  function revealSelectErrors({ name, title, company }) {
    if (!name && !title && !company) scrollRef.current.scrollToEnd({ animated: false });
  }

  const save = useAsyncAction(() => handleSubmit(saveProfile, revealSelectErrors)(), {
    isErrorInline: true,
  });

  return (
    <Screen
      title={t('profile.title')}
      leading={{ icon: 'close', label: t('profile.cancel'), onPress: () => dispatch(signOut()) }}
      scrollRef={scrollRef}
      maxWidth={FORM_MAX_WIDTH}
      footer={<SubmitButton label={t('profile.submit')} action={save} />}
    >
      <Text color="textSecondary">{t('profile.introduction')}</Text>
      <ProfileFields control={control} />
      <FormSelectField
        control={control}
        name="sector"
        label={t('fields.sector')}
        options={sectorOptions}
      />
      <FormSelectField
        control={control}
        name="region"
        label={t('fields.region')}
        options={countryOptions}
      />
      <SelectField
        label={t('fields.language')}
        options={LANGUAGE_OPTIONS}
        value={locale}
        onChange={(language) => dispatch(setLanguage(language))}
      />
    </Screen>
  );
}
