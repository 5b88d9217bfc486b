import { zodResolver } from '@hookform/resolvers/zod';
import { codeRequestSchema } from '@metwell/core/signInSchema';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormFields';
import { Text } from '../../components/Text';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { CodeForm } from '../auth/CodeForm';

/** Asks for an address, calls `onRequestCode(email)`, and then `onConfirm({ email, code })`. */
export function EmailConfirmationForm({
  introduction,
  label,
  defaultEmail = '',
  onRequestCode,
  onConfirm,
}) {
  const { t } = useTranslation('account');
  const [pendingEmail, setPendingEmail] = useState(null);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email: defaultEmail },
  });

  const request = useAsyncAction(
    handleSubmit(async ({ email }) => {
      await onRequestCode(email);
      setPendingEmail(email);
    }),
    { isErrorInline: true },
  );

  if (pendingEmail) {
    return (
      <>
        <CodeForm
          email={pendingEmail}
          onSubmit={(code) => onConfirm({ email: pendingEmail, code })}
          onResend={() => onRequestCode(pendingEmail)}
        />
        <Button
          variant="link"
          label={t('email.useAnother')}
          onPress={() => setPendingEmail(null)}
        />
      </>
    );
  }

  return (
    <>
      <Text color="textSecondary">{introduction}</Text>
      <FormTextField
        control={control}
        name="email"
        kind="email"
        label={label}
        autoComplete="email"
        enterKeyHint="send"
        onSubmitEditing={request.run}
      />
      <ErrorBanner error={request.error} />
      <Button
        label={t('auth:welcome.requestCode')}
        isLoading={request.isPending}
        onPress={request.run}
      />
    </>
  );
}
