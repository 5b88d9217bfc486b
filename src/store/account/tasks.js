import { startWorkerTask } from '../startWorkerTask';
import { processMemberCards } from './memberCards';
import { selectPendingCardEdit, uploadCardEdit } from './ownCard';
import { selectQueuedMemberCards } from './receivedCardSelectors';
import { refreshWatchCard, selectIsWatchCardStale } from './watchCard';

export const accountTasks = [
  () => startWorkerTask(selectPendingCardEdit, uploadCardEdit),
  () => startWorkerTask(selectQueuedMemberCards, processMemberCards),
  () => startWorkerTask(selectIsWatchCardStale, refreshWatchCard),
];
