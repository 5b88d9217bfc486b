import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Chip } from '../../components/Chip';
import { selectEvent } from '../../store/events/eventCache';
import { EventPickerSheet } from './EventPickerSheet';

export function EventChip({ eventId, onChange, isHighlighted = false }) {
  const { t } = useTranslation('scan');
  const event = useSelector((state) => selectEvent(state, eventId));
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <Chip
        hasMenu
        icon="calendar"
        label={event?.name ?? t('eventPicker.choose')}
        isSelected={isHighlighted && Boolean(event)}
        onPress={() => setIsPickerOpen(true)}
      />
      <EventPickerSheet
        isVisible={isPickerOpen}
        value={eventId}
        onSelect={onChange}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
