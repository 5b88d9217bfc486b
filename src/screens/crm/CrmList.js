import { CRM_NAMES, CRM_PROVIDERS } from '@metwell/core/crm/providers';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Card } from '../../components/Card';
import { DownloadGate } from '../../components/DownloadGate';
import { IconButton } from '../../components/IconButton';
import { ListSkeleton } from '../../components/Skeleton';
import { useFormatters } from '../../hooks/useFormatters';
import { selectRecord } from '../../store/recordSelectors';
import { SPACING } from '../../theme/tokens';
import { ProviderRow } from './ProviderRow';
import { useCrmLinkActions } from './useCrmLinkActions';

function ExpiredRow({ onConnect, onDisconnect, ...rowProps }) {
  const { t } = useTranslation('crm');
  return (
    <View style={styles.row}>
      <ProviderRow
        {...rowProps}
        subtitle={t('links.expired')}
        actionLabel={t('links.reconnect')}
        onPress={onConnect}
        style={styles.fill}
      />
      <IconButton
        icon="close"
        size={18}
        color="textSecondary"
        label={t('links.disconnect')}
        accessibilityHint={rowProps.title}
        onPress={onDisconnect}
      />
    </View>
  );
}

function CrmRow({ provider }) {
  const { t } = useTranslation('crm');
  const { formatDate } = useFormatters();
  const { status, lastExportAt } =
    useSelector((state) => selectRecord(state, 'crmLinks', provider)) ?? {};
  const { connectLink, disconnectLink, isPending } = useCrmLinkActions(provider);
  const rowProps = { provider, status, title: CRM_NAMES[provider], isLoading: isPending };

  if (status === 'expired')
    return <ExpiredRow {...rowProps} onConnect={connectLink} onDisconnect={disconnectLink} />;
  if (status !== 'connected')
    return <ProviderRow {...rowProps} actionLabel={t('links.connect')} onPress={connectLink} />;
  return (
    <ProviderRow
      {...rowProps}
      subtitle={
        lastExportAt
          ? t('links.lastExport', { date: formatDate(lastExportAt, 'dayMonth') })
          : t('links.connected')
      }
      actionLabel={t('links.disconnect')}
      actionColor="textSecondary"
      onPress={disconnectLink}
    />
  );
}

export function CrmList() {
  return (
    <DownloadGate skeleton={<ListSkeleton rowCount={CRM_PROVIDERS.length} />}>
      <Card variant="list">
        {CRM_PROVIDERS.map((provider) => (
          <CrmRow key={provider} provider={provider} />
        ))}
      </Card>
    </DownloadGate>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginEnd: -SPACING.md },
  fill: { flex: 1 },
});
