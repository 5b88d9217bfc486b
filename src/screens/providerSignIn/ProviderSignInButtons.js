import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import {
  completeProviderSignIn,
  requestProviderEmailCode,
  signInWithProvider,
} from '../../store/account/providerSignIn';
import { EmailConfirmationForm } from '../settings/EmailConfirmationForm';

const PROVIDER_LABELS = { apple: 'Apple', google: 'Google', microsoft: 'Microsoft' };

export function ProviderSignInButtons() {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const [chosenProvider, setChosenProvider] = useState(null);
  const [unconfirmedSignIn, setUnconfirmedSignIn] = useState(null);

  const signIn = useAsyncAction(
    async (providerName) => {
      setChosenProvider(providerName);
      setUnconfirmedSignIn(await dispatch(signInWithProvider(providerName)));
    },
    { isErrorInline: true },
  );

  return (
    <>
      <Text variant="caption" color="textSecondary" align="center">
        {t('provider.or')}
      </Text>
      <ErrorBanner error={signIn.error} onRetry={() => signIn.run(chosenProvider)} />
      {Object.entries(PROVIDER_LABELS).map(([providerName, provider]) => (
        <Button
          key={providerName}
          variant="outline"
          icon={providerName}
          label={t('provider.continue', { provider })}
          isLoading={signIn.isPending && providerName === chosenProvider}
          onPress={() => signIn.run(providerName)}
        />
      ))}
      {unconfirmedSignIn && (
        <Sheet title={t('provider.confirmTitle')} onClose={() => setUnconfirmedSignIn(null)}>
          <EmailConfirmationForm
            introduction={t('provider.confirmMessage', {
              provider: PROVIDER_LABELS[chosenProvider],
            })}
            label={t('fields.email')}
            defaultEmail={unconfirmedSignIn.email}
            onRequestCode={(email) => dispatch(requestProviderEmailCode(email))}
            onConfirm={(confirmation) =>
              dispatch(completeProviderSignIn(unconfirmedSignIn.credentials, confirmation))
            }
          />
        </Sheet>
      )}
    </>
  );
}
