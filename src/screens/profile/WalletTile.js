import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useDispatch } from 'react-redux';

import { ActionSheet } from '../../components/ActionSheet';
import { ActionTile } from '../../components/ActionTile';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { openWalletPass } from '../../store/account/cardLink';

const WALLETS = ['apple', 'google'];
// A computer has no wallet of its own, so it offers both.
const DEVICE_WALLET = Platform.select({ ios: 'apple', android: 'google' });

export function WalletTile({ runWhenPublished }) {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const [isChoosing, setIsChoosing] = useState(false);
  const addPass = useAsyncAction((wallet) => dispatch(openWalletPass(wallet)));
  const actions = WALLETS.map((wallet) => ({
    icon: wallet,
    label: t(`wallet.${wallet}`),
    onPress: () => addPass.run(wallet),
  }));

  function chooseWallet() {
    if (DEVICE_WALLET) addPass.run(DEVICE_WALLET);
    else setIsChoosing(true);
  }

  return (
    <>
      <ActionTile
        icon="wallet"
        label={t('wallet.title')}
        isLoading={addPass.isPending}
        onPress={() => runWhenPublished(chooseWallet)}
      />
      <ActionSheet
        isVisible={isChoosing}
        title={t('wallet.title')}
        actions={actions}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
