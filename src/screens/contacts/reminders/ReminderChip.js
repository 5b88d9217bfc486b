import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../components/Chip';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useFormatters } from '../../../hooks/useFormatters';
import { ReminderSheet } from './ReminderSheet';
import { useEnableReminders } from './useEnableReminders';

/** "Remind me". `value` is a contact's `remindAt`; `onChange` gets the new one and may be async. */
export function ReminderChip({ value, onChange }) {
  const { t } = useTranslation('contacts');
  const { formatDate } = useFormatters();
  const requestPermission = useEnableReminders();
  const [isOpen, setIsOpen] = useState(false);
  const change = useAsyncAction(async (remindAt) => {
    await onChange(remindAt);
    if (remindAt) await requestPermission();
  });

  return (
    <>
      <Chip
        icon="alarm"
        label={
          value
            ? t('reminders.scheduled', { time: formatDate(value, 'dateTime') })
            : t('reminders.remindMe')
        }
        isSelected={Boolean(value)}
        hasMenu
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ReminderSheet value={value} onSelect={change.run} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
