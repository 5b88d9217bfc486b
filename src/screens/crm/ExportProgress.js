import { CRM_NAMES } from '@metwell/core/crm/providers';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsTextLarge } from '../../hooks/useTextScale';
import { SPACING } from '../../theme/tokens';
import { ProviderIcon } from './ProviderIcon';

function getPhase({ rows, doneCount, pendingCount, failedExports }) {
  if (pendingCount > 0) return 'running';
  if (doneCount === rows.length) return 'complete';
  return doneCount + failedExports.length > 0 ? 'partial' : 'ready';
}

/** `exportState` is the result of `useCrmExport`. */
export function ExportProgress({ exportState }) {
  const { t } = useTranslation('crm');
  const isTextLarge = useIsTextLarge();
  const { provider, rows, doneCount } = exportState;
  const phase = getPhase(exportState);
  const title = t(`progress.${phase}`, {
    crm: CRM_NAMES[provider],
    count: rows.length,
    total: rows.length,
    done: doneCount,
  });
  useAnnouncement(phase !== 'running' && title);

  return (
    <Card variant="filled" style={styles.card}>
      <ListRow
        leading={!isTextLarge && <ProviderIcon provider={provider} />}
        title={title}
        subtitle={t(`progressHints.${phase}`)}
      />
      {phase !== 'ready' && (
        <ProgressBar
          fraction={doneCount / rows.length}
          label={title}
          color={phase === 'complete' ? 'success' : 'primary'}
          style={styles.bar}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.sm, gap: SPACING.xs },
  bar: { marginBottom: SPACING.sm },
});
