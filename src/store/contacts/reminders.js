/** A reminder is a contact's `remindAt`, which syncs. Each device schedules its own notifications from it. */
import { createSelector } from '@reduxjs/toolkit';
import difference from 'lodash/difference';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';

import { listMeetings } from '../../domain/contactHistory/meetings';
import { selectContactInteractions, selectContacts } from '../recordSelectors';

// iOS keeps at most 64 scheduled notifications.
const MAX_SCHEDULED_COUNT = 60;
const ID_PREFIX = 'reminder/';

const getNotificationId = ({ id, remindAt }) => `${ID_PREFIX}${id}/${remindAt}`;

/** The contacts that have a reminder, earliest first. */
export const selectReminderContacts = createSelector([selectContacts], (contacts) =>
  sortBy(
    contacts.filter(({ remindAt }) => remindAt),
    'remindAt',
  ),
);

export const selectRemindersKey = createSelector([selectReminderContacts], (contacts) =>
  contacts.map(getNotificationId).join(),
);

function createNotification(state, contact, i18n) {
  const nextStep = listMeetings(selectContactInteractions(state, contact.id)).at(-1)?.nextStep;
  return {
    id: getNotificationId(contact),
    at: contact.remindAt,
    title: i18n.t('contacts:reminders.notificationTitle', { name: contact.fullName }),
    body: nextStep ? i18n.t('contacts:detail.nextStep', { nextStep }) : contact.company,
    data: { contactId: contact.id },
    channelName: i18n.t('contacts:reminders.channel'),
  };
}

/** Makes the device's scheduled notifications match the coming reminders. */
export const scheduleReminders =
  () =>
  async (dispatch, getState, { adapters: { clock, notifications }, i18n }) => {
    const currentTime = clock.getCurrentTime().toISOString();
    const [coming, due] = partition(
      selectReminderContacts(getState()),
      ({ remindAt }) => remindAt > currentTime,
    );
    const nextContacts = coming.slice(0, MAX_SCHEDULED_COUNT);
    const scheduledIds = (await notifications.listScheduledIds()).filter((id) =>
      id.startsWith(ID_PREFIX),
    );

    // Android can deliver a notification late, so a due one is not cancelled.
    const obsoleteIds = difference(scheduledIds, [...due, ...nextContacts].map(getNotificationId));
    await Promise.all(obsoleteIds.map((id) => notifications.cancelNotification(id)));
    if (!(await notifications.hasPermission())) return;

    const requests = nextContacts.map((contact) => createNotification(getState(), contact, i18n));
    for (const request of requests.filter(({ id }) => !scheduledIds.includes(id))) {
      await notifications.scheduleNotification(request);
    }
  };

/** Asks for the permission to notify. Resolves to whether it is granted. */
export const enableReminders =
  () =>
  async (dispatch, getState, { adapters, i18n }) => {
    const channelName = i18n.t('contacts:reminders.channel');
    const isGranted = await adapters.notifications.requestPermission({ channelName });
    if (isGranted) await dispatch(scheduleReminders());
    return isGranted;
  };

/** Opens the contact of a pressed notification. A press that launches the app waits for the navigator. */
export const watchReminderPresses =
  () =>
  (dispatch, getState, { adapters, navigationRef }) => {
    let pendingContactId = null;

    function openPendingContact() {
      if (!pendingContactId || !navigationRef.isReady()) return;
      if (!navigationRef.getRootState()?.routeNames.includes('ContactDetail')) return;
      const contactId = pendingContactId;
      pendingContactId = null;
      navigationRef.navigate('ContactDetail', { contactId });
    }

    const stopFunctions = [
      navigationRef.addListener('ready', openPendingContact),
      navigationRef.addListener('state', openPendingContact),
      adapters.notifications.subscribeToPresses((data) => {
        pendingContactId = data?.contactId;
        openPendingContact();
      }),
    ];
    return () => stopFunctions.forEach((stop) => stop());
  };
