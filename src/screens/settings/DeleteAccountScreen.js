import { hasPaidTier } from '@metwell/core/tiers';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Banner, ErrorBanner, OfflineBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useConfirm } from '../../components/ConfirmProvider';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useToast } from '../../components/ToastProvider';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { deleteAccount } from '../../store/account/deleteAccount';
import { exportAccountData } from '../../store/account/exportAccountData';
import { selectUser } from '../../store/session/sessionSlice';
import { FORM_MAX_WIDTH } from '../../theme/tokens';

const ICONS_BY_DATA_KIND = {
  contacts: 'account-multiple-outline',
  messages: 'message-outline',
  links: 'link-variant',
  connections: 'cloud-sync-outline',
};

export function DeleteAccountScreen({ navigation }) {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const showToast = useToast();
  const isPaid = hasPaidTier(useSelector(selectUser), useCurrentTime());
  const exportData = useAsyncAction(() => dispatch(exportAccountData()));

  const deletion = useAsyncAction(
    async () => {
      const isConfirmed = await confirm({
        title: t('deletion.confirmTitle'),
        message: t('deletion.confirmMessage'),
        confirmLabel: t('deletion.confirm'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await dispatch(deleteAccount());
      showToast({ message: t('deletion.done') });
    },
    { isErrorInline: true },
  );

  return (
    <Screen
      title={t('deletion.title')}
      maxWidth={FORM_MAX_WIDTH}
      footer={
        <>
          <ErrorBanner error={deletion.error} />
          <Button
            variant="danger"
            label={t('deletion.action')}
            isLoading={deletion.isPending}
            onPress={deletion.run}
          />
        </>
      }
    >
      <OfflineBanner message={t('settings.needsConnection')} />
      <Banner
        tone={isPaid ? 'warning' : 'neutral'}
        message={t('deletion.subscription')}
        action={
          isPaid && {
            label: t('deletion.viewPlan'),
            onPress: () => navigation.navigate('Subscription'),
          }
        }
      />
      <Text color="textSecondary">{t('deletion.introduction')}</Text>
      <Card variant="list">
        {Object.entries(ICONS_BY_DATA_KIND).map(([kind, icon]) => (
          <ListRow key={kind} icon={icon} title={t(`deletion.items.${kind}`)} />
        ))}
      </Card>
      <Button
        variant="outline"
        icon="tray-arrow-down"
        label={t('deletion.exportFirst')}
        isLoading={exportData.isPending}
        onPress={exportData.run}
      />
    </Screen>
  );
}
