import { useTranslation } from 'react-i18next';

import { Screen } from '../../../components/Screen';
import { EventDetail } from './EventDetail';

export function EventDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('fields.event')} isScrollable={false}>
      <EventDetail eventId={route.params.eventId} onDeleted={navigation.goBack} />
    </Screen>
  );
}
