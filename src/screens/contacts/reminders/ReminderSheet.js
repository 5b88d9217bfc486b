import { add } from 'date-fns/add';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { DateField } from '../../../components/DateField';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { useAdapters } from '../../../hooks/useAdapters';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsTextLarge } from '../../../hooks/useTextScale';

const REMINDER_HOUR = 9;
const PRESET_DURATIONS = {
  tomorrow: { days: 1 },
  week: { weeks: 1 },
  month: { months: 1 },
  quarter: { months: 3 },
};

function getPresetTime(currentTime, preset) {
  return setHours(startOfDay(add(currentTime, PRESET_DURATIONS[preset])), REMINDER_HOUR);
}

function CustomTimeFields({ initialTime, onSelect }) {
  const { t } = useTranslation('contacts');
  const { clock } = useAdapters();
  const currentTime = useCurrentTime();
  const [time, setTime] = useState(initialTime);
  const [isPast, setIsPast] = useState(false);

  function handleChange(nextTime) {
    setTime(nextTime);
    setIsPast(false);
  }

  return (
    <>
      <DateField label={t('date')} value={time} minimumDate={currentTime} onChange={handleChange} />
      <DateField
        mode="time"
        label={t('reminders.time')}
        value={time}
        error={isPast && t('reminders.inPast')}
        onChange={handleChange}
      />
      <Button
        label={t('reminders.set')}
        onPress={() => (time > clock.getCurrentTime() ? onSelect(time) : setIsPast(true))}
      />
    </>
  );
}

/** Calls `onClose`, then `onSelect` with an ISO time, or with null to remove the reminder. */
export function ReminderSheet({ value, onSelect, onClose }) {
  const { t } = useTranslation('contacts');
  const { formatDate } = useFormatters();
  const currentTime = useCurrentTime();
  const isTextLarge = useIsTextLarge();
  const [isCustom, setIsCustom] = useState(false);

  function handleSelect(time) {
    onClose();
    onSelect(time?.toISOString() ?? null);
  }

  function renderPreset(preset) {
    const time = getPresetTime(currentTime, preset);
    const timeText = formatDate(time, 'dateTime');
    return (
      <ListRow
        key={preset}
        icon="alarm"
        title={t(`reminders.presets.${preset}`)}
        {...(isTextLarge ? { subtitle: timeText } : { value: timeText })}
        trailing={null}
        onPress={() => handleSelect(time)}
      />
    );
  }

  return (
    <Sheet title={t('reminders.remindMe')} onClose={onClose}>
      {isCustom ? (
        <CustomTimeFields
          initialTime={
            new Date(value) > currentTime ? new Date(value) : getPresetTime(currentTime, 'tomorrow')
          }
          onSelect={handleSelect}
        />
      ) : (
        <View>
          {Object.keys(PRESET_DURATIONS).map(renderPreset)}
          <ListRow
            icon="calendar-clock"
            title={t('reminders.custom')}
            onPress={() => setIsCustom(true)}
          />
          {Boolean(value) && (
            <ListRow
              icon="alarm-off"
              title={t('reminders.remove')}
              isDestructive
              trailing={null}
              onPress={() => handleSelect(null)}
            />
          )}
        </View>
      )}
    </Sheet>
  );
}
