import { useTranslation } from 'react-i18next';

import { ErrorBanner, OfflineBanner } from '../../../components/Banner';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { Screen } from '../../../components/Screen';
import { ListSkeleton } from '../../../components/Skeleton';
import { SyncRefreshControl } from '../../../components/SyncRefreshControl';
import { Text } from '../../../components/Text';
import { useListGlobeLinksQuery } from '../../../store/events/eventsApi';
import { FORM_MAX_WIDTH } from '../../../theme/tokens';
import { LinkCard } from './LinkCard';

function LinkList({ query: { data, error, isFetching, refetch }, onShare }) {
  const { t } = useTranslation('events');
  const links = data?.links ?? [];

  if (isFetching && links.length === 0) return <ListSkeleton rowCount={2} cardHeight={250} />;
  if (error && links.length === 0)
    return <ErrorState error={error} offlineMessage={t('links.offline')} onRetry={refetch} />;
  if (links.length === 0) {
    return (
      <EmptyState
        icon="link-variant"
        title={t('links.emptyTitle')}
        message={t('links.emptyMessage')}
        action={{ label: t('share.title'), onPress: onShare }}
      />
    );
  }
  return (
    <>
      {error ? (
        <ErrorBanner error={error} onRetry={refetch} />
      ) : (
        <OfflineBanner message={t('links.offline')} />
      )}
      <Text variant="caption" color="textSecondary">
        {t('links.intro')}
      </Text>
      {links.map((link) => (
        <LinkCard key={link.id} link={link} />
      ))}
    </>
  );
}

export function SharedLinksScreen({ navigation }) {
  const { t } = useTranslation('events');
  const query = useListGlobeLinksQuery(undefined, { refetchOnMountOrArgChange: true });
  return (
    <Screen
      title={t('links.title')}
      maxWidth={FORM_MAX_WIDTH}
      refreshControl={<SyncRefreshControl reload={query.refetch} />}
    >
      <LinkList query={query} onShare={() => navigation.popTo('ShareGlobe', { period: 'year' })} />
    </Screen>
  );
}
