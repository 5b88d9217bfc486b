import { CRM_NAMES, CRM_PROVIDERS } from '@metwell/core/crm/providers';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Card } from '../../components/Card';
import { useConfirm } from '../../components/ConfirmProvider';
import { ListSkeleton } from '../../components/Skeleton';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatters } from '../../hooks/useFormatters';
import { connectCrm, disconnectCrm } from '../../store/crm/crmThunks';
import { selectRecord } from '../../store/recordSelectors';
import { selectHasDownloaded } from '../../store/sync/syncSelectors';
import { usePaidAction } from '../billing/useUpgradeSheet';
import { ProviderRow } from './ProviderRow';

function ConnectRow({ provider, isExpired }) {
  const { t } = useTranslation('crm');
  const dispatch = useDispatch();
  const runPaidAction = usePaidAction('crm');
  const connect = useAsyncAction(() => dispatch(connectCrm(provider)));

  return (
    <ProviderRow
      provider={provider}
      title={CRM_NAMES[provider]}
      subtitle={isExpired && t('links.expired')}
      actionLabel={t(isExpired ? 'links.reconnect' : 'links.connect')}
      isLoading={connect.isPending}
      onPress={() => runPaidAction(connect.run)}
    />
  );
}

function DisconnectRow({ link: { provider, lastExportAt } }) {
  const { t } = useTranslation('crm');
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const { formatDate } = useFormatters();
  const crm = CRM_NAMES[provider];
  const disconnect = useAsyncAction(() => dispatch(disconnectCrm(provider)));

  async function handlePress() {
    const isConfirmed = await confirm({
      title: t('links.disconnectTitle', { crm }),
      message: t('links.disconnectMessage', { crm }),
      confirmLabel: t('links.disconnect'),
      isDestructive: true,
    });
    if (isConfirmed) disconnect.run();
  }

  return (
    <ProviderRow
      provider={provider}
      title={crm}
      subtitle={
        lastExportAt
          ? t('links.lastExport', { date: formatDate(lastExportAt, 'dayMonth') })
          : t('links.connected')
      }
      actionLabel={t('links.disconnect')}
      actionColor="textSecondary"
      isLoading={disconnect.isPending}
      onPress={handlePress}
    />
  );
}

function CrmRow({ provider }) {
  const link = useSelector((state) => selectRecord(state, 'crmLinks', provider));
  if (link?.status === 'connected') return <DisconnectRow link={link} />;
  return <ConnectRow provider={provider} isExpired={link?.status === 'expired'} />;
}

export function CrmList() {
  if (!useSelector(selectHasDownloaded)) return <ListSkeleton rowCount={CRM_PROVIDERS.length} />;
  return (
    <Card variant="list">
      {CRM_PROVIDERS.map((provider) => (
        <CrmRow key={provider} provider={provider} />
      ))}
    </Card>
  );
}
