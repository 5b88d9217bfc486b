import { useTranslation } from 'react-i18next';

import { FormTextField } from './FormFields';

/** The user's own `name`, `title` and `company`, with the system's autofill. */
export function ProfileFields({ control }) {
  const { t } = useTranslation('auth');
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        kind="name"
        autoComplete="name"
        label={t('fields.fullName')}
      />
      <FormTextField
        control={control}
        name="title"
        autoComplete="organization-title"
        label={t('fields.title')}
        placeholder={t('profile.optional')}
      />
      <FormTextField
        control={control}
        name="company"
        kind="name"
        autoComplete="organization"
        label={t('fields.company')}
        placeholder={t('profile.optional')}
      />
    </>
  );
}
