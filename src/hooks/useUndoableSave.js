import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useToast } from '../components/ToastProvider';
import { saveUndoableChanges } from '../store/sync/syncThunks';
import { useErrorMessage } from './useErrorMessage';

/** Returns `saveWithUndo(changes, message)`. The changes upload when the toast with Undo has gone. */
export function useUndoableSave() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();

  return useCallback(
    async (changes, message) => {
      const { undo, confirm } = await dispatch(saveUndoableChanges(changes));
      const showError = (error) => showToast({ tone: 'error', message: getErrorMessage(error) });
      showToast({
        message,
        action: { label: t('actions.undo'), onPress: () => undo().catch(showError) },
        onExpire: confirm,
      });
    },
    [dispatch, getErrorMessage, showToast, t],
  );
}
