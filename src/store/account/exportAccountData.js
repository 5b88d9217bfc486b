import { callFunction } from '../../services/callFunction';
import { SYNCED_COLLECTIONS } from '../../sync/collections';
import { selectLocalRecords } from '../localRecords';
import { exportMessages } from '../messages/exportMessages';
import { selectRecords } from '../recordSelectors';
import { synchronize } from '../sync/syncThunks';

/** Shares one JSON file. The device assembles it, because only the device can decrypt messages. */
export const exportAccountData =
  () =>
  async (dispatch, getState, { adapters, firebase }) => {
    const [serverData] = await Promise.all([
      callFunction(firebase, 'exportAccountData'),
      dispatch(synchronize()),
    ]);
    const conversations = await dispatch(exportMessages());
    const records = SYNCED_COLLECTIONS.map((name) => [name, selectRecords(getState(), name)]);
    const exportedAt = adapters.clock.getCurrentTime().toISOString();

    await adapters.files.shareFile({
      fileName: `metwell-${exportedAt.slice(0, 10)}.json`,
      mimeType: 'application/json',
      text: JSON.stringify({
        exportedAt,
        ...serverData,
        ...Object.fromEntries(records),
        events: selectLocalRecords(getState(), 'events'),
        conversations,
      }),
    });
  };
