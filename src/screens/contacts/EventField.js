import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { PickerField } from '../../components/PickerField';
import { selectEvent } from '../../store/events/eventCache';
import { EventPickerSheet } from '../scan/EventPickerSheet';

/** A field that picks an event. `value` is its id or null. */
export function EventField({ value, onChange, hint }) {
  const { t } = useTranslation('contacts');
  const eventName = useSelector((state) => selectEvent(state, value)?.name);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={t('fields.event')}
        valueLabel={eventName}
        placeholder={t('list.sections.noEvent')}
        hint={hint}
        onPress={() => setIsOpen(true)}
      />
      <EventPickerSheet
        isVisible={isOpen}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
