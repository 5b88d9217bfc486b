import { startWorkerTask } from '../startWorkerTask';
import { scheduleReminders, selectRemindersKey, watchReminderPresses } from './reminders';

export const contactsTasks = [
  () => startWorkerTask(selectRemindersKey, scheduleReminders),
  watchReminderPresses,
];
