import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useToast } from '../../components/ToastProvider';
import { useAdapters } from '../../hooks/useAdapters';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { createReport } from '../../store/reports/reportThunks';
import { usePaidAction } from '../billing/useUpgradeSheet';

/** `startReport(options)` opens the preview when done, or offers it if the user has moved on. */
export function useCreateReport() {
  const { t } = useTranslation('reports');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const { haptics } = useAdapters();
  const runPaidAction = usePaidAction('reports');
  const [step, setStep] = useState(null);

  const { run, isPending, error } = useAsyncAction(
    async (options) => {
      const report = await dispatch(createReport(options, setStep));
      const openPreview = () => navigation.navigate('ReportPreview', { reportId: report.id });
      haptics.signalSuccess();
      if (navigation.isFocused()) openPreview();
      else showToast({ message: t('ready'), action: { label: t('open'), onPress: openPreview } });
    },
    { isErrorInline: true },
  );

  return {
    startReport: (options) => runPaidAction(() => run(options)),
    step: isPending ? step : null,
    error,
  };
}
