import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../components/ConfirmProvider';
import { useToast } from '../../components/ToastProvider';
import { useAsyncAction } from '../../hooks/useAsyncAction';

/**
 * Returns `run(input, { name }?)`, which asks before a destructive mutation. `stringsKey` holds the
 * strings `title`, `message` and `done`.
 */
export function useConfirmedMutation([mutate], stringsKey, confirmKey = 'actions.remove') {
  const { t } = useTranslation('communities');
  const confirm = useConfirm();
  const showToast = useToast();

  return useAsyncAction(async (input, { name } = {}) => {
    const isConfirmed = await confirm({
      title: t(`${stringsKey}.title`, { name }),
      message: t(`${stringsKey}.message`),
      confirmLabel: t(confirmKey),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await mutate(input).unwrap();
    showToast({ message: t(`${stringsKey}.done`) });
  }).run;
}
