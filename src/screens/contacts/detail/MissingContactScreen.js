import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { DownloadGate } from '../../../components/DownloadGate';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { ListSkeleton } from '../../../components/Skeleton';

/** For a link or a notification whose contact is deleted, or not downloaded yet. */
export function MissingContactScreen() {
  const { t } = useTranslation('contacts');
  const navigation = useNavigation();
  const action = {
    label: t('detail.backToContacts'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Connect' }, { pop: true }),
  };

  return (
    <Screen>
      <DownloadGate
        skeleton={<ListSkeleton rowCount={4} cardHeight={96} />}
        offlineMessage={t('list.offlineFirstDownload')}
      >
        <EmptyState
          icon="account-off-outline"
          title={t('detail.missing')}
          secondaryAction={action}
        />
      </DownloadGate>
    </Screen>
  );
}
