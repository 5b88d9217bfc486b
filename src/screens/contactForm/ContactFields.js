import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '../../components/Badge';
import { FormTextField } from '../../components/FormFields';
import { SPACING } from '../../theme/tokens';
import { ListField } from '../../components/ListField';

const FIELDS = [
  { name: 'fullName', kind: 'name', labelKey: 'fields.fullName' },
  { name: 'title', kind: 'text', labelKey: 'fields.title' },
  { name: 'company', kind: 'name', labelKey: 'fields.company' },
  { name: 'emails', kind: 'email', labelKey: 'fields.email', addLabelKey: 'fields.addEmail' },
  { name: 'phones', kind: 'phone', labelKey: 'fields.phone', addLabelKey: 'fields.addPhone' },
  { name: 'website', kind: 'url', labelKey: 'fields.website' },
];

/** What a card holds. Each of `lowConfidenceFields` is marked until the user edits it. */
export function ContactFields({ control, lowConfidenceFields = [] }) {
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

  return FIELDS.map(({ name, kind, labelKey, addLabelKey }) => {
    const isMarked = lowConfidenceFields.includes(name) && !dirtyFields[name];
    const props = { control, name, kind, label: t(labelKey), trailing: isMarked && badge };
    return addLabelKey ? (
      <ListField key={name} {...props} addLabel={t(addLabelKey)} />
    ) : (
      <FormTextField key={name} {...props} />
    );
  });
}

const styles = StyleSheet.create({ badge: { marginEnd: SPACING.sm } });
