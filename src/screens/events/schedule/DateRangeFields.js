import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField } from '../../../components/DateField';
import { useValidationMessage } from '../../../components/FormFields';

const toCalendarDate = (date) => lightFormat(date, 'yyyy-MM-dd');

export function DateRangeFields({ control }) {
  const { t } = useTranslation('events');
  const getMessage = useValidationMessage();
  const { field: start } = useController({ control, name: 'startDate' });
  const { field: end, fieldState } = useController({ control, name: 'endDate' });

  function handleStartChange(date) {
    const startDate = toCalendarDate(date);
    // A one-day event stays one day long.
    if (end.value === start.value || end.value < startDate) end.onChange(startDate);
    start.onChange(startDate);
  }

  return (
    <>
      <DateField
        label={t('editor.startDate')}
        value={parseISO(start.value)}
        onChange={handleStartChange}
      />
      <DateField
        label={t('editor.endDate')}
        value={parseISO(end.value)}
        minimumDate={parseISO(start.value)}
        error={getMessage(fieldState.error)}
        onChange={(date) => end.onChange(toCalendarDate(date))}
      />
    </>
  );
}
