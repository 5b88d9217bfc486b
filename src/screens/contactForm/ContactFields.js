import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { FormTextField } from '../../components/FormFields';
import { ListField } from '../../components/ListField';
import { SPACING } from '../../theme/tokens';

const FIELDS = [
  { name: 'fullName', kind: 'name', labelKey: 'fields.fullName' },
  { name: 'title', kind: 'text', labelKey: 'fields.title' },
  { name: 'company', kind: 'name', labelKey: 'fields.company' },
  { name: 'emails', kind: 'email', labelKey: 'fields.email', addLabelKey: 'fields.addEmail' },
  { name: 'phones', kind: 'phone', labelKey: 'fields.phone', addLabelKey: 'fields.addPhone' },
  { name: 'website', kind: 'url', labelKey: 'fields.website' },
];

/** What a card holds. Each of `lowConfidenceFields` is marked until the user edits it. */
export function ContactFields({ form: { control, setFocus }, lowConfidenceFields = [] }) {
  const { t } = useTranslation('scan');
  const { dirtyFields } = useFormState({ control });
  const badge = (
    <Badge
      tone="warning"
      icon="alert-circle-outline"
      label={t('review.check')}
      style={styles.badge}
    />
  );

  function renderField({ name, kind, labelKey, addLabelKey }, index) {
    const isMarked = lowConfidenceFields.includes(name) && !dirtyFields[name];
    const nextField = FIELDS[index + 1];
    const props = {
      control,
      name,
      kind,
      label: t(labelKey),
      trailing: isMarked && badge,
      // Autofill would offer the user's own details.
      autoComplete: 'off',
      ...(nextField && {
        enterKeyHint: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => setFocus(nextField.name),
      }),
    };
    return addLabelKey ? (
      <ListField key={name} {...props} addLabel={t(addLabelKey)} />
    ) : (
      <FormTextField key={name} {...props} />
    );
  }

  return <View style={styles.fields}>{FIELDS.map(renderField)}</View>;
}

const styles = StyleSheet.create({ fields: { gap: SPACING.sm }, badge: { marginEnd: SPACING.sm } });
