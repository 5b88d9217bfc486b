import { accountTasks } from './account/tasks';
import { billingTasks } from './billing/tasks';
import { companyTasks } from './company/tasks';
import { contactsTasks } from './contacts/tasks';
import { followUpsTasks } from './followUps/tasks';
import { messagesTasks } from './messages/tasks';
import { eventCacheTasks } from './events/eventCache';
import { scanTasks } from './scans/tasks';
import { sessionTasks } from './session/tasks';

/** Thunk creators that run while an account is open. Each thunk returns the function that stops it. */
export const BACKGROUND_TASKS = [
  ...sessionTasks,
  ...eventCacheTasks,
  ...accountTasks,
  ...billingTasks,
  ...companyTasks,
  ...contactsTasks,
  ...followUpsTasks,
  ...messagesTasks,
  ...scanTasks,
];
