import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { OfflineBanner } from '../../components/Banner';
import { Illustration } from '../../components/Illustration';
import { Screen } from '../../components/Screen';
import { isolateLeftToRight, Text } from '../../components/Text';
import { useToast } from '../../components/ToastProvider';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useIsShortLayout } from '../../hooks/useIsShortLayout';
import { confirmEmailChange, requestEmailChange } from '../../store/account/emailChange';
import { selectUser } from '../../store/session/sessionSlice';
import { FORM_MAX_WIDTH } from '../../theme/tokens';
import { EmailConfirmationForm } from './EmailConfirmationForm';

export function ChangeEmailScreen({ navigation }) {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const showToast = useToast();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isShortLayout = useIsShortLayout();
  const user = useSelector(selectUser);

  async function handleConfirm(confirmation) {
    await dispatch(confirmEmailChange(confirmation));
    showToast({ message: t('email.changed') });
    navigation.goBack();
  }

  return (
    <Screen title={t('email.title')} maxWidth={FORM_MAX_WIDTH}>
      <OfflineBanner message={t('settings.needsConnection')} />
      {!isKeyboardVisible && !isShortLayout && <Illustration icon="email-sync-outline" />}
      <EmailConfirmationForm
        introduction={t('email.introduction', { email: isolateLeftToRight(user.email) })}
        label={t('email.label')}
        onRequestCode={(email) => dispatch(requestEmailChange(email))}
        onConfirm={handleConfirm}
      />
      <Text variant="caption" color="textSecondary" align="center">
        {t('email.consequences')}
      </Text>
    </Screen>
  );
}
