import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';

/** The opt-in for the phone's contacts, or the way to end it. */
export function PhoneSourceSection({ phoneSource: { status, optIn, optOut }, hasNoMatches }) {
  const { t } = useTranslation('messages');
  if (status === 'hidden') return null;

  if (status === 'offered') {
    return (
      <Card>
        <ListRow
          icon="contacts-outline"
          title={t('people.optInTitle')}
          subtitle={t('people.optInMessage')}
        />
        <Button label={t('people.optIn')} onPress={optIn} />
      </Card>
    );
  }

  return (
    <>
      {hasNoMatches && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('people.noPhoneMatches')}
        </Text>
      )}
      <Button variant="outline" label={t('people.optOut')} onPress={optOut} />
    </>
  );
}
