import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
// Only the legacy entry opens the system form without access to the user's calendars.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

const FIRST_IOS_VERSION_WITHOUT_PERMISSION = 17;

async function requestFormPermission() {
  const isRequired =
    Platform.OS === 'ios' && parseInt(Platform.Version, 10) < FIRST_IOS_VERSION_WITHOUT_PERMISSION;
  return !isRequired || (await requestCalendarPermissionsAsync()).granted;
}

export const calendar = {
  /**
   * Opens the system form for an all-day entry. `startDate` and `endDate` are inclusive calendar
   * dates. Resolves to `{ isPermissionDenied }`.
   */
  async addEvent({ title, startDate, endDate, location, url }) {
    if (!(await requestFormPermission())) return { isPermissionDenied: true };

    // The end of an all-day entry is exclusive on Android and inclusive on iOS.
    const endOffsetDays = Platform.OS === 'android' ? 1 : 0;
    await createEventInCalendarAsync({
      title,
      location,
      notes: url,
      allDay: true,
      startDate: parseISO(startDate),
      endDate: addDays(parseISO(endDate), endOffsetDays),
    });
    return { isPermissionDenied: false };
  },
};
