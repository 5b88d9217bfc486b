import { getEventPhase } from '@metwell/core/events/calendarDates';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { useToast } from '../../components/ToastProvider';
import { useAdapters } from '../../hooks/useAdapters';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useUndoableSave } from '../../hooks/useUndoableSave';
import { saveAttendance, selectAttendance } from '../../store/events/schedule';
import { updateRecord } from '../../sync/changes';

/** The event's `phase`, the user's `status`, and the actions that change it. */
export function useAttendanceStatus(event) {
  const { t } = useTranslation('events');
  const dispatch = useDispatch();
  const showToast = useToast();
  const saveWithUndo = useUndoableSave();
  const { haptics } = useAdapters();
  const attendance = useSelector((state) => selectAttendance(state, event.id));
  const phase = getEventPhase(event, useCurrentTime());

  async function saveStatus(isAttended) {
    await dispatch(saveAttendance(event.id, { status: isAttended ? 'attended' : 'planned' }));
    haptics.signalSuccess();
  }

  const { run: setAttended } = useAsyncAction(saveStatus);
  const { run: addToSchedule } = useAsyncAction(async () => {
    await saveStatus(phase === 'past');
    showToast({ message: t('schedule.added') });
  });
  const { run: removeFromSchedule } = useAsyncAction(() =>
    saveWithUndo([updateRecord('attendance', attendance, { status: null })], t('schedule.removed')),
  );

  const status = attendance?.status ?? null;
  return { phase, status, addToSchedule, removeFromSchedule, setAttended };
}
