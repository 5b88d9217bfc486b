import { getEventPhase } from '@metwell/core/events/calendarDates';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { useAdapters } from '../../hooks/useAdapters';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useUndoableSave } from '../../hooks/useUndoableSave';
import { saveAttendance, selectAttendance } from '../../store/events/schedule';
import { updateRecord } from '../../sync/changes';

/** The event's `phase`, the user's `status`, and `setStatus`. Removing it (null) offers Undo. */
export function useAttendanceStatus(event) {
  const { t } = useTranslation('events');
  const dispatch = useDispatch();
  const saveWithUndo = useUndoableSave();
  const { haptics } = useAdapters();
  const attendance = useSelector((state) => selectAttendance(state, event.id));

  const { run: setStatus } = useAsyncAction(async (status) => {
    if (status === null) {
      await saveWithUndo(
        [updateRecord('attendance', attendance, { status })],
        t('schedule.removed'),
      );
    } else {
      await dispatch(saveAttendance(event.id, { status }));
      haptics.signalSuccess();
    }
  });

  return {
    phase: getEventPhase(event, useCurrentTime()),
    status: attendance?.status ?? null,
    setStatus,
  };
}
