import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { useConfirm } from '../../../components/ConfirmProvider';
import { useAdapters } from '../../../hooks/useAdapters';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { selectBlocksByPeerId } from '../../../store/messages/conversationSelectors';
import { saveChanges } from '../../../store/sync/syncThunks';
import { createRecord, deleteRecord } from '../../../sync/changes';

export function useBlockActions({ id, name }) {
  const { t } = useTranslation('messages');
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const { clock } = useAdapters();
  const isBlocked = useSelector((state) => Boolean(selectBlocksByPeerId(state)[id]));
  const { run: saveChange } = useAsyncAction((change) => dispatch(saveChanges([change])));

  const blockPeer = () =>
    saveChange(
      createRecord('blockedUsers', { id, createdAt: clock.getCurrentTime().toISOString() }),
    );
  const unblockPeer = () => saveChange(deleteRecord('blockedUsers', { id }));

  async function confirmBlock() {
    const isConfirmed = await confirm({
      title: t('block.confirmTitle', { name }),
      message: t('block.confirmMessage'),
      confirmLabel: t('block.action'),
      isDestructive: true,
    });
    if (isConfirmed) await blockPeer();
  }

  return { isBlocked, blockPeer, unblockPeer, confirmBlock };
}
