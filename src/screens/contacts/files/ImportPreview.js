import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, OfflineBanner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { DownloadGate } from '../../../components/DownloadGate';
import { ErrorState } from '../../../components/ErrorState';
import { Screen } from '../../../components/Screen';
import { ListSkeleton } from '../../../components/Skeleton';
import { SwitchRow } from '../../../components/SwitchRow';
import { planImport } from '../../../domain/contactImport/planImport';
import { FORM_MAX_WIDTH } from '../../../theme/tokens';
import { EventField } from '../EventField';
import { DuplicatesSection } from './DuplicatesSection';
import { ColumnMapping, DateOrderField, EncodingField } from './FileSettings';
import { ImportSummary, NewContactsSection, ProblemSections } from './ImportFindings';
import { useImportAnalysis } from './useImportAnalysis';

const MERGE_ALL = { all: 'merge' };
const SKELETON = <ListSkeleton rowCount={4} cardHeight={96} />;

function PreviewContent({ analysis, choices, encodingField, onChoose, onParseOptionsChange }) {
  const { t } = useTranslation('contacts');
  const { contacts, table, columnFields, dateOrder } = analysis;
  const hasContacts = contacts.length > 0;

  return (
    <>
      {!hasContacts && (
        <Banner
          tone="warning"
          message={table?.rows.length ? t('import.chooseNameColumn') : t('import.noContacts')}
        />
      )}
      {hasContacts && (
        <>
          <EventField
            value={choices.eventId}
            hint={t('import.eventHint')}
            onChange={(eventId) => onChoose({ eventId })}
          />
          <SwitchRow
            icon="email-edit-outline"
            title={t('import.createDrafts')}
            subtitle={t('import.createDraftsHint')}
            value={choices.createsDrafts}
            onChange={(createsDrafts) => onChoose({ createsDrafts })}
          />
        </>
      )}
      {dateOrder?.isAmbiguous && (
        <DateOrderField
          isDayFirst={dateOrder.isDayFirst}
          onChange={(isDayFirst) => onParseOptionsChange({ isDayFirst })}
        />
      )}
      <NewContactsSection candidates={analysis.newCandidates} />
      {encodingField}
      <DuplicatesSection
        duplicates={analysis.duplicates}
        resolutions={choices.resolutions}
        onChange={(resolutions) => onChoose({ resolutions })}
      />
      {table && (
        <ColumnMapping
          table={table}
          columnFields={columnFields}
          onChange={(fields) => onParseOptionsChange({ columnFields: fields })}
        />
      )}
      <ProblemSections analysis={analysis} />
    </>
  );
}

/** Shows what `source` holds. `onConfirm` gets `{ entries, eventId, createsDrafts }`. */
export function ImportPreview({ source, onConfirm, onCancel }) {
  const { t } = useTranslation('contacts');
  const [parseOptions, setParseOptions] = useState({});
  const [choices, setChoices] = useState({
    eventId: null,
    createsDrafts: false,
    resolutions: MERGE_ALL,
  });
  const { analysis, error, isLoading } = useImportAnalysis(source, parseOptions);
  const { resolutions, ...importOptions } = choices;
  const entries = useMemo(
    () => (analysis ? planImport(analysis, (index) => resolutions[index] ?? resolutions.all) : []),
    [analysis, resolutions],
  );

  /** Parsing again finds other duplicates, so the choices for single ones no longer apply. */
  function replaceParseOptions(options) {
    setParseOptions(options);
    setChoices({ ...choices, resolutions: { all: resolutions.all } });
  }

  const encodingField = source.bytes && (
    <EncodingField
      encoding={parseOptions.encoding}
      onChange={(encoding) => replaceParseOptions({ encoding })}
    />
  );
  const footer = analysis && (
    <Button
      label={t('import.submit', { count: entries.length })}
      isLoading={isLoading}
      isDisabled={entries.length === 0}
      onPress={() => onConfirm({ ...importOptions, entries })}
    />
  );

  return (
    <Screen
      title={t('import.previewTitle')}
      leading={{ icon: 'close', label: t('actions.cancel'), onPress: onCancel }}
      maxWidth={FORM_MAX_WIDTH}
      footer={footer}
    >
      <OfflineBanner message={t('offlineEditing')} />
      {error && <ErrorState error={error} />}
      {error && <Button variant="outline" label={t('actions.back')} onPress={onCancel} />}
      {!error && !analysis && <DownloadGate skeleton={SKELETON}>{SKELETON}</DownloadGate>}
      {analysis && <ImportSummary sourceName={source.sourceName} analysis={analysis} />}
      {analysis && (
        <PreviewContent
          analysis={analysis}
          choices={choices}
          encodingField={encodingField}
          onChoose={(values) => setChoices({ ...choices, ...values })}
          onParseOptionsChange={(values) => replaceParseOptions({ ...parseOptions, ...values })}
        />
      )}
    </Screen>
  );
}
