import { CODE_LENGTH, CODE_LIFETIME_MINUTES, codeSchema } from '@metwell/core/signInSchema';
import { foldText } from '@metwell/core/text/foldText';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ErrorBanner } from '../../components/Banner';
import { BROWSER_TEXT_SCALE } from '../../components/browserTextScale';
import { Button } from '../../components/Button';
import { formatAddress, isolateLeftToRight, Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useToast } from '../../components/ToastProvider';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsTextLarge } from '../../hooks/useTextScale';

/** Asks for the code that was mailed to `email`. `onSubmit(code)` runs at the last digit. */
export function CodeForm({ email, onSubmit, onResend }) {
  const { t } = useTranslation('auth');
  const showToast = useToast();
  const isTextLarge = useIsTextLarge();
  const [code, setCode] = useState('');
  const submission = useAsyncAction(onSubmit, { isErrorInline: true });
  const isCodeRefused = submission.error?.reason === 'invalidCode';
  const isCodeComplete = codeSchema.safeParse(code).success;

  const resend = useAsyncAction(async () => {
    await onResend();
    setCode('');
    showToast({ message: t('code.resent') });
  });

  function handleChangeText(text) {
    const digits = foldText(text).replace(/\D/g, '').slice(0, CODE_LENGTH);
    setCode(digits);
    if (digits.length === CODE_LENGTH && digits !== code) submission.run(digits);
  }

  return (
    <>
      <Text color="textSecondary" align="center">
        {t('code.instructions', {
          email: isTextLarge ? formatAddress(email) : isolateLeftToRight(email),
          minutes: CODE_LIFETIME_MINUTES,
        })}
      </Text>
      <TextField
        autoFocus
        kind="code"
        label={t('code.label')}
        value={code}
        onChangeText={handleChangeText}
        error={isCodeRefused && isCodeComplete ? t('errors.invalidCode') : undefined}
        inputStyle={styles.code}
      />
      {!isCodeRefused && (
        <ErrorBanner error={submission.error} onRetry={() => submission.run(code)} />
      )}
      <Button
        label={t('actions.continue')}
        isDisabled={!isCodeComplete}
        isLoading={submission.isPending}
        onPress={() => submission.run(code)}
      />
      <Button
        variant="link"
        label={t('code.resend')}
        isLoading={resend.isPending}
        onPress={resend.run}
      />
    </>
  );
}

const styles = StyleSheet.create({
  code: {
    fontSize: 26 * BROWSER_TEXT_SCALE,
    letterSpacing: 10,
    textAlign: 'center',
    minHeight: 44,
  },
});
