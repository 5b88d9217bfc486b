import { useNavigation } from '@react-navigation/native';
import orderBy from 'lodash/orderBy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { useConfirm } from '../../components/ConfirmProvider';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatters } from '../../hooks/useFormatters';
import { selectRecords } from '../../store/recordSelectors';
import { deleteReport } from '../../store/reports/reportThunks';
import { SPACING } from '../../theme/tokens';
import { FORMAT_ICONS } from './FormatPicker';

function ReportRow({ report }) {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const { formatDay } = useFormatters();
  const { id, title, format, contactCount, createdAt } = report;
  const details = {
    format: t(`formats.${format}.name`),
    count: contactCount,
    date: formatDay(createdAt),
  };

  const deletion = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: t('history.deleteTitle'),
      message: t('history.deleteMessage'),
      confirmLabel: t('actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await dispatch(deleteReport(report));
  });

  return (
    <View style={styles.row}>
      <ListRow
        icon={FORMAT_ICONS[format]}
        title={title}
        subtitle={t('history.details', details)}
        trailing={null}
        onPress={() => navigation.navigate('ReportPreview', { reportId: id })}
        style={styles.fill}
      />
      <IconButton
        icon="trash-can-outline"
        size={20}
        color="textSecondary"
        label={t('history.delete', { title })}
        isDisabled={deletion.isPending}
        onPress={deletion.run}
      />
    </View>
  );
}

export function ReportHistory() {
  const { t } = useTranslation('reports');
  const reports = useSelector((state) => selectRecords(state, 'reports'));
  if (reports.length === 0) return null;
  const sortedReports = orderBy(reports, 'createdAt', 'desc');
  return (
    <View style={styles.history}>
      <SectionHeader title={t('history.title')} />
      {sortedReports.map((report) => (
        <ReportRow key={report.id} report={report} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  history: { marginTop: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
});
