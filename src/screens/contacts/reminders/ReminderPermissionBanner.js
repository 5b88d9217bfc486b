import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Banner } from '../../../components/Banner';
import { useAdapters } from '../../../hooks/useAdapters';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { scheduleReminders, selectReminderContacts } from '../../../store/contacts/reminders';
import { useEnableReminders } from './useEnableReminders';

function PermissionBanner() {
  const { t } = useTranslation('contacts');
  const dispatch = useDispatch();
  const { notifications } = useAdapters();
  const requestPermission = useEnableReminders();
  const currentTime = useCurrentTime();
  const [hasPermission, setHasPermission] = useState(true);
  const request = useAsyncAction(requestPermission);

  // `currentTime` also changes on the return from the system's settings.
  useEffect(() => {
    notifications
      .hasPermission()
      .then(setHasPermission)
      .then(() => dispatch(scheduleReminders()))
      .catch(console.error);
  }, [currentTime, dispatch, notifications, request.isPending]);

  if (hasPermission) return null;
  return (
    <Banner
      tone="primary"
      icon="bell-off-outline"
      message={t('reminders.permissionNeeded')}
      action={{ label: t('reminders.turnOn'), onPress: request.run }}
    />
  );
}

/** Shown on a device, such as a new phone, that has coming reminders but may not notify. */
export function ReminderPermissionBanner() {
  const currentTime = useCurrentTime().toISOString();
  const hasUpcomingReminder = useSelector(
    (state) => selectReminderContacts(state).at(-1)?.remindAt > currentTime,
  );
  return hasUpcomingReminder && <PermissionBanner />;
}
