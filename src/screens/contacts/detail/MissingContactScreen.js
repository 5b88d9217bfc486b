import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { OfflineBanner } from '../../../components/Banner';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { ListSkeleton } from '../../../components/Skeleton';
import { selectHasDownloaded } from '../../../store/sync/syncSelectors';

/** For a link or a notification whose contact is deleted, or not downloaded yet. */
export function MissingContactScreen() {
  const { t } = useTranslation('contacts');
  const navigation = useNavigation();
  const hasDownloaded = useSelector(selectHasDownloaded);
  const action = {
    label: t('detail.backToContacts'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Connect' }, { pop: true }),
  };

  return (
    <Screen>
      <OfflineBanner />
      {hasDownloaded ? (
        <EmptyState
          icon="account-off-outline"
          title={t('detail.missing')}
          secondaryAction={action}
        />
      ) : (
        <ListSkeleton rowCount={4} cardHeight={96} />
      )}
    </Screen>
  );
}
