import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../hooks/useAsyncAction';
import { useConfirmDiscard } from '../hooks/useDiscardPrompt';
import { ErrorBanner } from './Banner';
import { Button } from './Button';
import { Sheet } from './Sheet';

/** A sheet with a Save button, which asks before it discards typed text. */
export function FormSheet({ title, isDirty, onSubmit, onClose, children }) {
  const { t } = useTranslation();
  const confirmDiscard = useConfirmDiscard();
  const save = useAsyncAction(onSubmit, { isErrorInline: true });

  async function handleClose() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={handleClose}
      footer={<Button label={t('actions.save')} isLoading={save.isPending} onPress={save.run} />}
    >
      {children}
      <ErrorBanner error={save.error} />
    </Sheet>
  );
}
