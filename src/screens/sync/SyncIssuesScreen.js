import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { OfflineBanner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { selectContact } from '../../store/recordSelectors';
import { selectUnsavedScans } from '../../store/scans/scanLimit';
import {
  selectConflicts,
  selectDeletedContactEdits,
  selectRefusedOperations,
} from '../../store/sync/syncSelectors';
import { restoreDeletedContact, retryOperations } from '../../store/sync/syncThunks';
import { ConflictCard } from './ConflictCard';
import { IssueCard } from './IssueCard';
import { UnsavedScans } from './UnsavedScans';

function RefusedOperationCard({ operation }) {
  const { t } = useTranslation('sync');
  const dispatch = useDispatch();
  const contactId = operation.changes.find((change) => change.contactId)?.contactId;
  const name = useSelector((state) => selectContact(state, contactId)?.fullName);
  return (
    <IssueCard
      name={name ?? t('refused.unnamed')}
      description={t('refused.message')}
      operations={[operation]}
      action={{ label: t('actions.retry'), onPress: () => dispatch(retryOperations([operation])) }}
    />
  );
}

export function SyncIssuesScreen({ navigation }) {
  const { t } = useTranslation('sync');
  const dispatch = useDispatch();
  const unsavedScans = useSelector(selectUnsavedScans);
  const conflicts = useSelector(selectConflicts);
  const refusedOperations = useSelector(selectRefusedOperations);
  const deletedContactEdits = useSelector(selectDeletedContactEdits);
  const isEmpty = [unsavedScans, conflicts, refusedOperations, deletedContactEdits].every(
    ({ length }) => length === 0,
  );

  return (
    <Screen title={t('title')}>
      <OfflineBanner message={t('offline')} />
      {isEmpty && (
        <EmptyState
          icon="cloud-check-outline"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{ label: t('actions.done'), onPress: navigation.goBack }}
        />
      )}
      {unsavedScans.length > 0 && <UnsavedScans operations={unsavedScans} />}

      {conflicts.length > 0 && <SectionHeader title={t('conflicts.title')} />}
      {conflicts.map((entry) => (
        <ConflictCard
          key={`${entry.record.id} ${entry.conflict.field} ${entry.conflict.value}`}
          {...entry}
        />
      ))}

      {refusedOperations.length > 0 && <SectionHeader title={t('refused.title')} />}
      {refusedOperations.map((operation) => (
        <RefusedOperationCard key={operation.id} operation={operation} />
      ))}

      {deletedContactEdits.length > 0 && <SectionHeader title={t('deleted.title')} />}
      {deletedContactEdits.map((edit) => (
        <IssueCard
          key={edit.contact.id}
          name={edit.contact.fullName}
          description={t('deleted.message')}
          operations={edit.operations}
          action={{
            label: t('deleted.restore'),
            onPress: () => dispatch(restoreDeletedContact(edit)),
          }}
        />
      ))}
    </Screen>
  );
}
