import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ErrorBanner, OfflineBanner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { assertFileSize } from '../../../domain/contactFiles/ContactFileError';
import { useAdapters } from '../../../hooks/useAdapters';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useFormatters } from '../../../hooks/useFormatters';
import { selectLatestImport } from '../../../store/contacts/importContacts';
import { FORM_MAX_WIDTH } from '../../../theme/tokens';
import { ImportFlow } from './ImportFlow';
import { useUndoImport } from './useUndoImport';

function LatestImportCard() {
  const { t } = useTranslation('contacts');
  const { formatDate } = useFormatters();
  const latestImport = useSelector(selectLatestImport);
  const undo = useUndoImport();
  if (!latestImport) return null;
  return (
    <Card variant="list">
      <ListRow
        icon="history"
        title={latestImport.sourceName}
        subtitle={t('import.importedAt', { time: formatDate(latestImport.importedAt, 'dateTime') })}
        trailing={
          <Button
            variant="link"
            label={t('actions.undo')}
            isLoading={undo.isPending}
            onPress={undo.run}
          />
        }
      />
    </Card>
  );
}

export function ImportContactsScreen({ navigation }) {
  const { t } = useTranslation('contacts');
  const { files } = useAdapters();
  const [source, setSource] = useState(null);

  const picking = useAsyncAction(
    async () => {
      const file = await files.pickFile();
      if (!file) return;
      assertFileSize(file.size);
      setSource({ sourceName: file.name, bytes: await file.readBytes() });
    },
    { isErrorInline: true },
  );

  if (source) return <ImportFlow source={source} onCancel={() => setSource(null)} />;
  return (
    <Screen title={t('import.title')} maxWidth={FORM_MAX_WIDTH}>
      <OfflineBanner message={t('import.offline')} />
      <ErrorBanner error={picking.error} />
      <EmptyState
        icon="tray-arrow-down"
        title={t('import.introductionTitle')}
        message={t('import.introduction')}
        action={{
          icon: 'file-outline',
          label: t('import.chooseFile'),
          isLoading: picking.isPending,
          onPress: picking.run,
        }}
        secondaryAction={{
          label: t('import.fromAccount'),
          onPress: () => navigation.navigate('Integrations'),
        }}
      />
      <LatestImportCard />
    </Screen>
  );
}
