import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { REPORT_STEPS } from '../../store/reports/reportThunks';
import { useCreateReport } from './useCreateReport';

/** The button that creates a report from `options`, below its progress or its error. */
export function CreateReportButton({ label, options }) {
  const { t } = useTranslation('reports');
  const { startReport, step, error } = useCreateReport();
  const stepLabel = step && t(`steps.${step}`);
  const handlePress = () => startReport(options);
  useAnnouncement(stepLabel);

  return (
    <>
      <ErrorBanner error={error} onRetry={handlePress} />
      {step && (
        <>
          <Text variant="label" align="center">
            {stepLabel}
          </Text>
          <ProgressBar
            label={stepLabel}
            fraction={(REPORT_STEPS.indexOf(step) + 0.6) / REPORT_STEPS.length}
          />
        </>
      )}
      <Button icon="file-chart" label={label} isLoading={Boolean(step)} onPress={handlePress} />
    </>
  );
}
