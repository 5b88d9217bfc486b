import { REPORT_FORMATS, reportOptionsSchema } from '@metwell/core/reports/reportOptions';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { ListSkeleton } from '../../components/Skeleton';
import { useAdapters } from '../../hooks/useAdapters';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { selectRecord } from '../../store/recordSelectors';
import { useGetReportPreviewQuery } from '../../store/reports/reportsApi';
import { selectUserId } from '../../store/session/sessionSlice';
import { SPACING } from '../../theme/tokens';
import { CreateReportButton } from './CreateReportButton';
import { PreviewList } from './PreviewList';

const isPdf = ({ mimeType }) => mimeType === REPORT_FORMATS.pdf.mimeType;

function MissingFontWarning({ report, model: { unprintableWord } }) {
  const { t } = useTranslation('reports');
  if (!unprintableWord || !isPdf(report)) return null;
  const message = t('preview.missingFont', { word: unprintableWord });
  return <Banner tone="warning" message={message} style={styles.warning} />;
}

function ReportActions({ report }) {
  const { t } = useTranslation('reports');
  const { reportFiles } = useAdapters();
  const userId = useSelector(selectUserId);
  const share = useAsyncAction(() => reportFiles.shareReport(userId, report));
  const print = useAsyncAction(() => reportFiles.printReport(userId, report));
  const shareProps = Platform.select({
    web: { icon: 'download', label: t('preview.download') },
    default: { icon: 'export-variant', label: t('actions.share') },
  });

  return (
    <View style={styles.actions}>
      {isPdf(report) && (
        <Button
          variant="outline"
          icon="printer-outline"
          label={t('preview.print')}
          onPress={print.run}
          style={styles.action}
        />
      )}
      <Button {...shareProps} onPress={share.run} style={styles.action} />
    </View>
  );
}

export function ReportPreviewScreen({ navigation, route }) {
  const { t } = useTranslation('reports');
  const { reportId } = route.params;
  const record = useSelector((state) => selectRecord(state, 'reports', reportId));
  const { currentData: preview, isFetching, error, refetch } = useGetReportPreviewQuery(reportId);
  const title = t('preview.title');

  if (preview) {
    return (
      <Screen title={title} isScrollable={false} footer={<ReportActions report={preview.report} />}>
        <PreviewList model={preview.model} header={<MissingFontWarning {...preview} />} />
      </Screen>
    );
  }
  if (isFetching || error) {
    return (
      <Screen title={title}>
        {isFetching ? (
          <ListSkeleton rowCount={3} cardHeight={170} />
        ) : (
          <ErrorState error={error} onRetry={refetch} />
        )}
      </Screen>
    );
  }
  const footer = record ? (
    <CreateReportButton
      label={t('preview.createAgain')}
      options={reportOptionsSchema.parse(record)}
    />
  ) : (
    <Button label={t('create')} onPress={() => navigation.popTo('Reports')} />
  );
  return (
    <Screen title={title} footer={footer}>
      <EmptyState
        icon="file-hidden"
        title={t('preview.missingTitle')}
        message={t('preview.missingMessage')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1 },
  warning: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
});
