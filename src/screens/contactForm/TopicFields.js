import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../components/FormFields';

/** A meeting's `topic` and `nextStep`, which drafts quote. Other props go to both fields. */
export function TopicFields(fieldProps) {
  const { t } = useTranslation('scan');
  return ['topic', 'nextStep'].map((name) => (
    <FormTextField
      key={name}
      name={name}
      label={t(`fields.${name}`)}
      placeholder={t(`review.${name}Example`)}
      autoCapitalize="none"
      multiline
      valueWeight={600}
      submitBehavior="blurAndSubmit"
      enterKeyHint="done"
      {...fieldProps}
    />
  ));
}
