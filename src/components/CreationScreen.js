import { useState } from 'react';
import { useFormState } from 'react-hook-form';

import { useAdapters } from '../hooks/useAdapters';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useDiscardPrompt } from '../hooks/useDiscardPrompt';
import { createId } from '../sync/changes';
import { FORM_MAX_WIDTH } from '../theme/tokens';
import { OfflineBanner } from './Banner';
import { Screen } from './Screen';
import { SubmitButton } from './SubmitButton';
import { Text } from './Text';

/** A form that creates a server document. `onCreate(values, id)` gets the same id on every retry. */
export function CreationScreen({
  title,
  note,
  offlineMessage,
  submitLabel,
  form,
  onCreate,
  onCreated,
  children,
}) {
  const { haptics } = useAdapters();
  const [id] = useState(createId);
  const allowLeaving = useDiscardPrompt(useFormState({ control: form.control }).isDirty);

  const submit = useAsyncAction(
    form.handleSubmit(async (values) => {
      await onCreate(values, id);
      haptics.signalSuccess();
      allowLeaving();
      onCreated(id);
    }),
    { isErrorInline: true },
  );

  return (
    <Screen
      title={title}
      leading="close"
      maxWidth={FORM_MAX_WIDTH}
      footer={<SubmitButton label={submitLabel} action={submit} />}
    >
      {!submit.error && <OfflineBanner message={offlineMessage} />}
      {children}
      <Text variant="caption" color="textSecondary">
        {note}
      </Text>
    </Screen>
  );
}
