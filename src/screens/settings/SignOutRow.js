import sumBy from 'lodash/sumBy';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { useConfirm } from '../../components/ConfirmProvider';
import { ListRow } from '../../components/ListRow';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { selectPendingCardEdit } from '../../store/account/ownCard';
import { selectUnresolvedMemberCards } from '../../store/account/receivedCardSelectors';
import { selectQueuedEntries } from '../../store/followUps/followUpSelectors';
import { selectOutbox } from '../../store/messages/conversationSelectors';
import { selectBatchScans } from '../../store/scans/batchScans';
import { signOut } from '../../store/session/closeSession';
import { selectPendingOperations } from '../../store/sync/syncSelectors';

const QUEUE_SELECTORS = [
  selectPendingOperations,
  selectBatchScans,
  selectOutbox,
  selectQueuedEntries,
  selectUnresolvedMemberCards,
];

function selectPendingChangeCount(state) {
  const cardEditCount = selectPendingCardEdit(state) ? 1 : 0;
  return cardEditCount + sumBy(QUEUE_SELECTORS, (selectQueue) => selectQueue(state).length);
}

export function SignOutRow() {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const pendingCount = useSelector(selectPendingChangeCount);

  const confirmSignOut = useAsyncAction(async () => {
    const hasPendingChanges = pendingCount > 0;
    const isConfirmed = await confirm({
      title: t('signOut.title'),
      message: hasPendingChanges
        ? t('signOut.pending', { count: pendingCount })
        : t('signOut.message'),
      confirmLabel: hasPendingChanges ? t('signOut.anyway') : t('signOut.action'),
      isDestructive: hasPendingChanges,
    });
    if (isConfirmed) await dispatch(signOut());
  });

  return (
    <ListRow
      icon="logout"
      title={t('signOut.action')}
      trailing={null}
      onPress={confirmSignOut.run}
    />
  );
}
