import { startWorkerTask } from '../startWorkerTask';
import { getToday, selectScanEvent, selectScript } from './scanSettings';

/** Loads the recognizer for the next scan's script while there is a connection. */
const startRecognizerLoading =
  () =>
  (dispatch, getState, { adapters }) => {
    const today = getToday(adapters);
    const selectNextScript = (state) => selectScript(state, selectScanEvent(state, today));
    const loadEngines = () => () =>
      adapters.textRecognizer.loadEngines(selectNextScript(getState()));
    return dispatch(startWorkerTask(selectNextScript, loadEngines));
  };

export const scanTasks = [startRecognizerLoading];
