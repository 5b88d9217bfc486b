import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { SwitchRow } from '../../../components/SwitchRow';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useUndoableSave } from '../../../hooks/useUndoableSave';
import { listEventDeletionChanges } from '../../../store/events/schedule';
import { useAttendanceStatus } from '../useAttendanceStatus';

export function AddToScheduleButton({ event }) {
  const { t } = useTranslation('events');
  const { addToSchedule } = useAttendanceStatus(event);
  return <Button icon="bookmark-outline" label={t('schedule.add')} onPress={addToSchedule} />;
}

export function RemoveFromScheduleRow({ event }) {
  const { t } = useTranslation('events');
  const { removeFromSchedule } = useAttendanceStatus(event);
  return (
    <Card variant="list">
      <ListRow
        icon="bookmark-remove-outline"
        title={t('schedule.remove')}
        trailing={null}
        onPress={removeFromSchedule}
      />
    </Card>
  );
}

/** Lets the user confirm a scheduled event at which they scanned nobody. */
export function AttendedSwitch({ event }) {
  const { t } = useTranslation('events');
  const { phase, status, setAttended } = useAttendanceStatus(event);
  if (phase === 'upcoming' || !status) return null;
  return (
    <Card variant="list">
      <SwitchRow
        title={t('detail.attended')}
        subtitle={t('detail.attendedHint')}
        value={status === 'attended'}
        onChange={setAttended}
      />
    </Card>
  );
}

export function CustomEventRows({ event, onDeleted }) {
  const { t } = useTranslation('events');
  const store = useStore();
  const navigation = useNavigation();
  const saveWithUndo = useUndoableSave();
  const { run: deleteEvent } = useAsyncAction(async () => {
    await saveWithUndo(listEventDeletionChanges(store.getState(), event), t('editor.deleted'));
    onDeleted();
  });
  return (
    <Card variant="list">
      <ListRow
        icon="pencil-outline"
        title={t('editor.edit')}
        onPress={() => navigation.navigate('CustomEventEditor', { eventId: event.id })}
      />
      <ListRow
        isDestructive
        icon="trash-can-outline"
        title={t('editor.delete')}
        subtitle={t('editor.deleteHint')}
        trailing={null}
        onPress={deleteEvent}
      />
    </Card>
  );
}
