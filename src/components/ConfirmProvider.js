import { createContext, useCallback, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

const ConfirmContext = createContext(null);
const QuestionContext = createContext(null);

/** Returns `confirm({ title, message, confirmLabel, cancelLabel?, isDestructive? })`, which resolves to a boolean. */
export function useConfirm() {
  return useContext(ConfirmContext);
}

export function ConfirmProvider({ children }) {
  const [question, setQuestion] = useState(null);

  const confirm = useCallback(async (options) => {
    const isConfirmed = await new Promise((onAnswer) => setQuestion({ ...options, onAnswer }));
    setQuestion(null);
    return isConfirmed;
  }, []);

  return (
    <ConfirmContext value={confirm}>
      <QuestionContext value={question}>{children}</QuestionContext>
    </ConfirmContext>
  );
}

/** Shows the open question. It is separate from the provider so that sheets can ask questions too. */
export function ConfirmSheet() {
  const { t } = useTranslation();
  const question = useContext(QuestionContext);
  if (!question) return null;

  const {
    title,
    message,
    confirmLabel,
    cancelLabel = t('actions.cancel'),
    isDestructive,
    onAnswer,
  } = question;
  return (
    <Sheet title={title} onClose={() => onAnswer(false)}>
      {Boolean(message) && <Text color="textSecondary">{message}</Text>}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'accent'}
        onPress={() => onAnswer(true)}
      />
      <Button label={cancelLabel} variant="outline" onPress={() => onAnswer(false)} />
    </Sheet>
  );
}
