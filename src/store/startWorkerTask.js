import { createWorker } from '../sync/createWorker';
import { selectIsOffline } from './sync/syncSelectors';
import { watchSelector } from './watchSelector';

/**
 * The usual background task: dispatches `createThunk()` at the start of a session, when the value of
 * `selectTrigger` changes and when the connection returns, and again with backoff while it rejects.
 */
export const startWorkerTask = (selectTrigger, createThunk) => (dispatch) => {
  const worker = createWorker(() => dispatch(createThunk()));
  const stopFunctions = [
    worker.stop,
    dispatch(watchSelector(selectTrigger, worker.schedule)),
    dispatch(watchSelector(selectIsOffline, (isOffline) => !isOffline && worker.schedule())),
  ];
  return () => stopFunctions.forEach((stop) => stop());
};
