import noop from 'lodash/noop';

import { callFunction } from '../../services/callFunction';
import { RequestError } from '../../services/requests';
import { synchronize } from '../sync/syncThunks';

const GENERATION_TIMEOUT_MS = 180_000;

export const REPORT_STEPS = ['uploading', 'building', 'saving'];

/**
 * Uploads pending changes, has the server build the report, and stores it on this device.
 * Calls `onStep` with each of `REPORT_STEPS`, and resolves to the report's record.
 */
export const createReport =
  (options, onStep) =>
  async (dispatch, getState, { adapters, firebase, session }) => {
    const { userId } = session;
    onStep('uploading');
    await dispatch(synchronize());

    onStep('building');
    const { report, model, base64 } = await callFunction(firebase, 'generateReport', options, {
      timeoutMs: GENERATION_TIMEOUT_MS,
    });
    if (session.userId !== userId) {
      throw new RequestError('sessionExpired', new Error('The session ended during generation'));
    }

    onStep('saving');
    await adapters.reportFiles
      .saveReport(userId, report, { base64, preview: { report, model } })
      .catch((error) => {
        throw new RequestError('storageFailed', error);
      });
    // The file is stored, so a failure here only delays its row in the list until the next sync.
    dispatch(synchronize()).catch(noop);
    return report;
  };

export const deleteReport =
  (report) =>
  async (dispatch, getState, { adapters, firebase, session: { userId } }) => {
    await callFunction(firebase, 'deleteReport', { reportId: report.id });
    await adapters.reportFiles.deleteReport(userId, report);
    await dispatch(synchronize());
  };
