import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { FormTextField } from '../../components/FormFields';
import { Icon } from '../../components/Icon';
import { SectionHeader } from '../../components/SectionHeader';
import { SPACING } from '../../theme/tokens';

export function MeetingFields({ control }) {
  const { t } = useTranslation('scan');
  const fieldProps = { control, multiline: true, isBorderless: true };
  return (
    <>
      <SectionHeader title={t('review.whyItMattered')} />
      <Card variant="filled" style={styles.card}>
        <FormTextField
          {...fieldProps}
          name="topic"
          autoCapitalize="none"
          label={t('fields.topic')}
          placeholder={t('review.topicExample')}
        />
        <FormTextField
          {...fieldProps}
          name="nextStep"
          autoCapitalize="none"
          label={t('fields.nextStep')}
          placeholder={t('review.nextStepExample')}
        />
        <FormTextField
          {...fieldProps}
          name="notes"
          label={t('fields.notes')}
          placeholder={t('review.noteHint')}
          trailing={<Icon name="lock" size={16} color="textSecondary" style={styles.lock} />}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.xs, gap: 0 },
  lock: { marginEnd: SPACING.md },
});
