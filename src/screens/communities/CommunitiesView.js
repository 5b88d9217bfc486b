import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useIsShortLayout } from '../../hooks/useIsShortLayout';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useListCommunitiesInfiniteQuery } from '../../store/communities/communitiesApi';
import { CommunityCard } from './CommunityCard';
import { QUERY_OPTIONS } from './queryOptions';
import { SectorFilter } from './SectorFilter';
import { useJoinedCommunities } from './useJoinedCommunities';

function JoinedCommunities({ communities, limit, onOpen }) {
  const { t } = useTranslation('communities');
  const isShortLayout = useIsShortLayout();
  const isWideLayout = useIsWideLayout();
  if (communities.length === 0) {
    // A wide layout has the introduction in the pane beside this list.
    if (isShortLayout || isWideLayout) return null;
    return (
      <Card variant="hero">
        <Text variant="header" color="onHero">
          {t('list.introTitle')}
        </Text>
        <Text variant="caption" color="onHeroSecondary">
          {t('list.introMessage')}
        </Text>
      </Card>
    );
  }

  const usage =
    Number.isFinite(limit) && t('list.usage', { joinedCount: communities.length, limit });
  return (
    <>
      <SectionHeader title={t('list.mine')} detail={usage} />
      {communities.map((community) => (
        <CommunityCard
          key={community.id}
          community={community}
          isHighlighted
          onPress={() => onOpen(community.id)}
        />
      ))}
    </>
  );
}

export function CommunitiesView({ onOpen }) {
  const { t } = useTranslation('communities');
  const navigation = useNavigation();
  const [sector, setSector] = useState(null);
  const { communities, limit, refetch, runWithinLimit } = useJoinedCommunities();
  const query = useListCommunitiesInfiniteQuery(sector, QUERY_OPTIONS);

  const startCommunity = () =>
    runWithinLimit(() => navigation.navigate('CreateCommunity', { sector }));

  return (
    <PagedList
      query={query}
      offlineMessage={t('offline')}
      header={
        <>
          {communities && (
            <JoinedCommunities communities={communities} limit={limit} onOpen={onOpen} />
          )}
          <SectionHeader
            title={t('list.discover')}
            action={{ icon: 'plus', label: t('list.start'), onPress: startCommunity }}
          />
          <SectorFilter value={sector} onChange={setSector} />
        </>
      }
      emptyState={
        <EmptyState
          icon="account-group-outline"
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage')}
        />
      }
      skeletonHeight={104}
      isItemVisible={(community) => !communities?.some(({ id }) => id === community.id)}
      renderItem={(community) => (
        <CommunityCard community={community} onPress={() => onOpen(community.id)} />
      )}
      onRefresh={refetch}
    />
  );
}
