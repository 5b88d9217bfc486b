import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Illustration } from '../../components/Illustration';
import { Screen } from '../../components/Screen';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { requestSignInCode, signInWithCode } from '../../store/session/sessionThunks';
import { FORM_MAX_WIDTH } from '../../theme/tokens';
import { CodeForm } from './CodeForm';

export function SignInCodeScreen({ route }) {
  const { t } = useTranslation('auth');
  const dispatch = useDispatch();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { email } = route.params;

  return (
    <Screen title={t('code.title')} maxWidth={FORM_MAX_WIDTH}>
      {!isKeyboardVisible && <Illustration icon="email-fast-outline" />}
      <CodeForm
        email={email}
        onSubmit={(code) => dispatch(signInWithCode({ email, code }))}
        onResend={() => dispatch(requestSignInCode(email))}
      />
    </Screen>
  );
}
