import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { ListSkeleton } from '../../components/Skeleton';
import { useToast } from '../../components/ToastProvider';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import {
  useGetCommunityQuery,
  useJoinCommunityMutation,
} from '../../store/communities/communitiesApi';
import { CommunityCard } from './CommunityCard';
import { JoinedCommunity } from './JoinedCommunity';
import { QUERY_OPTIONS } from './queryOptions';
import { useJoinedCommunities } from './useJoinedCommunities';

function CommunityPreview({ community, leading, runWithinLimit }) {
  const { t } = useTranslation('communities');
  const showToast = useToast();
  const [joinCommunity] = useJoinCommunityMutation();

  const join = useAsyncAction(
    async () => {
      await joinCommunity({ communityId: community.id }).unwrap();
      showToast({ message: t('community.joined', { name: community.name }) });
    },
    { isErrorInline: true },
  );

  return (
    <Screen
      title={t('community.title')}
      leading={leading}
      footer={
        <Button
          icon="plus"
          label={t('community.join')}
          isLoading={join.isPending}
          onPress={() => runWithinLimit(join.run)}
        />
      }
    >
      <ErrorBanner error={join.error} />
      <CommunityCard community={community} isHighlighted />
      <EmptyState
        icon="forum-outline"
        title={t('community.lockedTitle')}
        message={t('community.lockedMessage')}
      />
    </Screen>
  );
}

/** A community with its header. `isBesideList` omits the back button. */
export function Community({ communityId, isBesideList = false, onClose }) {
  const { t } = useTranslation('communities');
  const leading = isBesideList ? null : 'back';
  const joined = useJoinedCommunities();
  const { currentData: community, ...query } = useGetCommunityQuery(communityId, QUERY_OPTIONS);
  const refetchAll = () => Promise.all([query.refetch(), joined.refetch()]);

  if (community && joined.communities) {
    return joined.communities.some(({ id }) => id === communityId) ? (
      <JoinedCommunity
        community={community}
        leading={leading}
        onRefresh={refetchAll}
        onLeave={onClose}
      />
    ) : (
      <CommunityPreview
        community={community}
        leading={leading}
        runWithinLimit={joined.runWithinLimit}
      />
    );
  }

  function renderPlaceholder() {
    const error = query.error ?? joined.error;
    if (community === null) {
      return (
        <EmptyState
          icon="account-group-outline"
          title={t('errors.communityNotFound')}
          secondaryAction={{ label: t('actions.back'), onPress: onClose }}
        />
      );
    }
    if (!error || query.isFetching) return <ListSkeleton rowCount={3} cardHeight={140} />;
    return <ErrorState error={error} offlineMessage={t('offline')} onRetry={refetchAll} />;
  }

  return (
    <Screen title={t('community.title')} leading={leading}>
      {renderPlaceholder()}
    </Screen>
  );
}

export function CommunityScreen({ navigation, route }) {
  return <Community communityId={route.params.communityId} onClose={navigation.goBack} />;
}
