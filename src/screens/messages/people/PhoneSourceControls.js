import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../theme/tokens';

export function PhoneOptIn({ onOptIn }) {
  const { t } = useTranslation('messages');
  return (
    <Card>
      <SectionHeader title={t('people.optInTitle')} />
      <Text variant="caption" color="textSecondary">
        {t('people.optInMessage')}
      </Text>
      <Button
        label={t('people.optIn')}
        icon="contacts-outline"
        onPress={onOptIn}
        style={styles.optIn}
      />
    </Card>
  );
}

export function PhoneOptOut({ hasNoMatches, onOptOut }) {
  const { t } = useTranslation('messages');
  return (
    <>
      {hasNoMatches && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('people.noPhoneMatches')}
        </Text>
      )}
      <Button variant="link" label={t('people.optOut')} onPress={onOptOut} />
    </>
  );
}

const styles = StyleSheet.create({ optIn: { marginTop: SPACING.sm } });
