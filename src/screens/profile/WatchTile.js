import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { ActionTile } from '../../components/ActionTile';
import { useConfirm } from '../../components/ConfirmProvider';
import { useToast } from '../../components/ToastProvider';
import { useAdapters } from '../../hooks/useAdapters';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { openWalletPass } from '../../store/account/cardLink';
import { sendCardToWatch } from '../../store/account/watchCard';

export function WatchTile({ runWhenPublished }) {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const showToast = useToast();
  const { watchConnectivity } = useAdapters();

  async function sendToAppleWatch() {
    const status = await dispatch(sendCardToWatch());
    if (status === 'sent') return showToast({ message: t('watch.sent') });
    const shouldRetry = await confirm({
      title: t(`watch.${status}.title`),
      message: t(`watch.${status}.message`),
      confirmLabel: t('actions.retry'),
    });
    if (shouldRetry) await sendToAppleWatch();
  }

  async function offerGooglePass() {
    const isAccepted = await confirm({
      title: t('watch.send'),
      message: t('watch.otherDevices'),
      confirmLabel: t('wallet.google'),
    });
    if (isAccepted) await dispatch(openWalletPass('google'));
  }

  const send = useAsyncAction(() =>
    watchConnectivity.isSupported ? sendToAppleWatch() : offerGooglePass(),
  );

  return (
    <ActionTile
      icon="watch"
      label={t('watch.title')}
      aria-label={t('watch.send')}
      isLoading={send.isPending}
      onPress={() => runWhenPublished(send.run)}
    />
  );
}
