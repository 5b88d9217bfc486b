import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { useToast } from '../../../components/ToastProvider';
import { useAdapters } from '../../../hooks/useAdapters';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import {
  checkPhonePermission,
  disablePhoneSource,
  enablePhoneSource,
  selectIsPhoneSourceEnabled,
} from '../../../store/messages/memberMatches';

/** `status` is 'hidden' (no address book, or access denied), 'offered' or 'enabled'. */
export function usePhoneSource() {
  const { t } = useTranslation('messages');
  const dispatch = useDispatch();
  const showToast = useToast();
  const { browser, phoneContacts } = useAdapters();
  const isEnabled = useSelector(selectIsPhoneSourceEnabled);
  const [permission, setPermission] = useState(null);

  useEffect(() => {
    const updatePermission = () =>
      dispatch(checkPhonePermission()).then(setPermission, console.error);
    updatePermission();
    const subscription = AppState.addEventListener('change', updatePermission);
    return () => subscription.remove();
  }, [dispatch]);

  const { run: optIn } = useAsyncAction(async () => {
    const answer = await phoneContacts.requestPermission();
    setPermission(answer);
    if (answer === 'granted') {
      await dispatch(enablePhoneSource());
    } else {
      const action = { label: t('actions.openSettings'), onPress: browser.openSystemSettings };
      showToast({ tone: 'warning', message: t('people.permissionDenied'), action });
    }
  });
  const { run: optOut } = useAsyncAction(() => dispatch(disablePhoneSource()));

  const visibleStatus = isEnabled ? 'enabled' : 'offered';
  return {
    status: permission && permission !== 'denied' ? visibleStatus : 'hidden',
    optIn,
    optOut,
  };
}
