import { getDefaultPaperSize, PAPER_SIZES } from '@metwell/core/reports/reportOptions';
import mapValues from 'lodash/mapValues';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Banner, OfflineBanner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { SelectField } from '../../components/SelectField';
import { ListSkeleton } from '../../components/Skeleton';
import { SwitchRow } from '../../components/SwitchRow';
import { LANGUAGE_OPTIONS } from '../../hooks/useFieldOptions';
import { useIsTextLarge } from '../../hooks/useTextScale';
import { selectContacts, selectRecords } from '../../store/recordSelectors';
import { selectUser } from '../../store/session/sessionSlice';
import { selectRefusedOperations } from '../../store/sync/syncSelectors';
import { FORM_MAX_WIDTH, SPACING } from '../../theme/tokens';
import { NetworkStates } from '../network/NetworkStates';
import { CreateReportButton } from './CreateReportButton';
import { FormatPicker } from './FormatPicker';
import { ReportHistory } from './ReportHistory';
import { useScopeOptions } from './useScopeOptions';

const selectHasContent = (state) =>
  selectContacts(state).length > 0 || selectRecords(state, 'reports').length > 0;

function ReportFields({ values, scopeOptions, onChange }) {
  const { t } = useTranslation('reports');
  const isTextLarge = useIsTextLarge();
  const paperOptions = Object.keys(PAPER_SIZES).map((value) => ({
    value,
    label: t(`paper.${value}`),
  }));
  const fieldStyle = !isTextLarge && styles.fill;
  const fields = mapValues(values, (value, name) => ({
    value,
    onChange: (nextValue) => onChange({ ...values, [name]: nextValue }),
  }));

  return (
    <>
      <SelectField label={t('scope.label')} options={scopeOptions} {...fields.scopeKey} />
      <FormatPicker {...fields.format} />
      <View style={[styles.fields, !isTextLarge && styles.row]}>
        <SelectField
          label={t('fields.language')}
          options={LANGUAGE_OPTIONS}
          style={fieldStyle}
          {...fields.locale}
        />
        {values.format !== 'pptx' && (
          <SelectField
            label={t('paper.label')}
            options={paperOptions}
            style={fieldStyle}
            {...fields.paperSize}
          />
        )}
      </View>
      <Card variant="list">
        <SwitchRow
          icon="lock-outline"
          title={t('notes.label')}
          subtitle={t('notes.hint')}
          {...fields.includeNotes}
        />
      </Card>
    </>
  );
}

export function ReportsScreen({ navigation }) {
  const { t, i18n } = useTranslation('reports');
  const user = useSelector(selectUser);
  const hasContent = useSelector(selectHasContent);
  const hasRefusedChanges = useSelector(selectRefusedOperations).length > 0;
  const scopeOptions = useScopeOptions();
  const [values, setValues] = useState({
    scopeKey: 'all',
    format: 'pdf',
    locale: i18n.language,
    paperSize: getDefaultPaperSize(user.region),
    includeNotes: false,
  });

  if (!hasContent) {
    return (
      <Screen title={t('title')} isScrollable={false}>
        <NetworkStates
          skeleton={<ListSkeleton rowCount={3} cardHeight={100} style={styles.skeleton} />}
          emptyState={{ icon: 'file-chart', title: t('emptyTitle'), message: t('emptyMessage') }}
        />
      </Screen>
    );
  }

  const { scopeKey, ...options } = values;
  const { scope, value } =
    scopeOptions.find((option) => option.value === scopeKey) ?? scopeOptions[0];
  return (
    <Screen
      title={t('title')}
      maxWidth={FORM_MAX_WIDTH}
      footer={<CreateReportButton label={t('create')} options={{ ...options, scope }} />}
    >
      <OfflineBanner message={t('offline')} />
      {hasRefusedChanges && (
        <Banner
          tone="warning"
          message={t('refusedChanges')}
          action={{ label: t('review'), onPress: () => navigation.navigate('SyncIssues') }}
        />
      )}
      <ReportFields
        values={{ ...values, scopeKey: value }}
        scopeOptions={scopeOptions}
        onChange={setValues}
      />
      <ReportHistory />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  skeleton: { marginTop: SPACING.lg },
});
