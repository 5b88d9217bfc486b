import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/ListRow';
import { useEventText } from '../useEventText';

export function GlobeEventRow({ event, onPress }) {
  const { t } = useTranslation('events');
  const { formatSummary } = useEventText();
  const status = t(event.isAttended ? 'status.attended' : 'status.planned');
  const outcome =
    event.peopleCount > 0 ? t('peopleMet.count', { count: event.peopleCount }) : status;
  return (
    <ListRow
      icon={event.isAttended ? 'map-marker' : 'map-marker-outline'}
      title={event.name}
      subtitle={`${formatSummary(event)}\n${outcome}`}
      onPress={onPress}
    />
  );
}
