import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { useConfirm } from '../../../components/ConfirmProvider';
import { ErrorState } from '../../../components/ErrorState';
import { Illustration } from '../../../components/Illustration';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { ListSkeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { useToast } from '../../../components/ToastProvider';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsShortLayout } from '../../../hooks/useIsShortLayout';
import { useListDevicesQuery, useRemoveDeviceMutation } from '../../../store/messages/membersApi';
import { FORM_MAX_WIDTH } from '../../../theme/tokens';
import { RowAction } from './RowAction';

const PLATFORM_ICONS = { ios: 'cellphone', android: 'cellphone', web: 'monitor' };

function RemoveButton({ deviceId, name }) {
  const { t } = useTranslation('messages');
  const confirm = useConfirm();
  const showToast = useToast();
  const [removeDevice, { isLoading }] = useRemoveDeviceMutation();

  const { run: handleRemove } = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: t('devices.confirmTitle', { name }),
      message: t('devices.confirmMessage'),
      confirmLabel: t('actions.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removeDevice({ deviceId }).unwrap();
    showToast({ message: t('devices.removed') });
  });

  return (
    <RowAction
      icon="trash-can-outline"
      label={t('actions.remove')}
      aria-label={t('devices.removeDevice', { name })}
      isLoading={isLoading}
      onPress={handleRemove}
    />
  );
}

function DeviceRow({ device: { id, platform, model, lastSeenAt, isCurrent } }) {
  const { t } = useTranslation('messages');
  const { formatDate } = useFormatters();
  const name = model || t(`devices.platforms.${platform}`);
  return (
    <ListRow
      icon={model === 'iPad' ? 'tablet' : PLATFORM_ICONS[platform]}
      title={name}
      subtitle={
        isCurrent ? t('devices.current') : t('devices.lastSeen', { date: formatDate(lastSeenAt) })
      }
      trailing={!isCurrent && <RemoveButton deviceId={id} name={name} />}
    />
  );
}

export function DevicesScreen() {
  const { t } = useTranslation('messages');
  const isShortLayout = useIsShortLayout();
  const {
    data: devices,
    error,
    refetch,
  } = useListDevicesQuery(undefined, {
    refetchOnMountOrArgChange: true,
    refetchOnReconnect: true,
  });

  return (
    <Screen title={t('devices.title')} maxWidth={FORM_MAX_WIDTH}>
      {error ? (
        <ErrorState error={error} offlineMessage={t('devices.offline')} onRetry={refetch} />
      ) : (
        <>
          <OfflineBanner message={t('devices.offline')} />
          {!isShortLayout && <Illustration icon="devices" />}
          <Text color="textSecondary" align="center">
            {t('devices.explanation')}
          </Text>
          {devices ? (
            <Card variant="list">
              {devices.map((device) => (
                <DeviceRow key={device.id} device={device} />
              ))}
            </Card>
          ) : (
            <ListSkeleton rowCount={2} />
          )}
        </>
      )}
    </Screen>
  );
}
