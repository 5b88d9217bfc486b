import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { FormTextField } from '../../components/FormFields';
import { Icon } from '../../components/Icon';
import { SectionHeader } from '../../components/SectionHeader';
import { SPACING } from '../../theme/tokens';
import { TopicFields } from '../contactForm/TopicFields';

export function MeetingFields({ control }) {
  const { t } = useTranslation('scan');
  return (
    <>
      <SectionHeader title={t('review.whyItMattered')} style={styles.header} />
      <Card variant="filled" style={styles.card}>
        <TopicFields control={control} isBorderless />
        <FormTextField
          control={control}
          name="notes"
          multiline
          isBorderless
          label={t('fields.notes')}
          placeholder={t('review.noteHint')}
          trailing={<Icon name="lock" size={16} color="textSecondary" style={styles.lock} />}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.xs },
  card: { padding: 0, gap: 0 },
  lock: { marginEnd: SPACING.md },
});
