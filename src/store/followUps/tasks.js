import { startWorkerTask } from '../startWorkerTask';
import { selectFailedFollowUps, selectQueuedEntries } from './followUpSelectors';
import { removeObsoleteEntries, sendQueuedMail } from './sendThunks';

const selectQueueKey = (state) =>
  selectQueuedEntries(state)
    .map(({ id }) => id)
    .join();
const selectFailedCount = (state) => selectFailedFollowUps(state).length;

export const followUpsTasks = [
  () => startWorkerTask(selectQueueKey, sendQueuedMail),
  () => startWorkerTask(selectFailedCount, removeObsoleteEntries),
];
