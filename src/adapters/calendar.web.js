import { formatCalendarFile } from '../domain/events/formatCalendarFile';
import { files } from './files';

export const calendar = {
  /** Downloads an iCalendar file, which desktop calendars open. */
  async addEvent(entry) {
    await files.shareFile({
      fileName: `${entry.id}.ics`,
      mimeType: 'text/calendar',
      text: formatCalendarFile(entry),
    });
    return { isPermissionDenied: false };
  },
};
