import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Sheet } from '../../../components/Sheet';
import { GlobeEventRow } from './GlobeEventRow';

/** Asks which of the events under one marker was meant. */
export function ClusterSheet({ events, onSelectEvent, onClose }) {
  const { t } = useTranslation('events');

  function handlePress(event) {
    onClose();
    onSelectEvent(event);
  }

  return (
    <Sheet title={t('globe.chooseEvent')} onClose={onClose}>
      <View>
        {events.map((event) => (
          <GlobeEventRow key={event.id} event={event} onPress={() => handlePress(event)} />
        ))}
      </View>
    </Sheet>
  );
}
