import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useConfirm } from '../../../components/ConfirmProvider';
import { useToast } from '../../../components/ToastProvider';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { undoImport } from '../../../store/contacts/importContacts';

/** The action that asks, undoes the latest import and reports what it removed. */
export function useUndoImport(onUndone) {
  const { t } = useTranslation('contacts');
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const showToast = useToast();

  return useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: t('import.undoTitle'),
      message: t('import.undoMessage'),
      confirmLabel: t('import.undoConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { removedCount, keptCount } = await dispatch(undoImport());
    const values = { count: removedCount };
    showToast({
      message: keptCount > 0 ? t('import.undonePartly', values) : t('deletedContacts', values),
    });
    onUndone?.();
  });
}
