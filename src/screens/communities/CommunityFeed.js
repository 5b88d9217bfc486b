import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { ActionSheet } from '../../components/ActionSheet';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import {
  useListCommunityPostsInfiniteQuery,
  useListCommunityReportsInfiniteQuery,
} from '../../store/communities/communitiesApi';
import { selectRecordsById } from '../../store/recordSelectors';
import { SPACING } from '../../theme/tokens';
import { CommunityCard } from './CommunityCard';
import { PostCard } from './PostCard';
import { QUERY_OPTIONS } from './queryOptions';
import { usePostMenu } from './usePostMenu';

export function CommunityFeed({ community, isModerator, onRefresh }) {
  const { t } = useTranslation('communities');
  const navigation = useNavigation();
  const communityId = community.id;
  const blockedUsers = useSelector((state) => selectRecordsById(state, 'blockedUsers'));
  const posts = useListCommunityPostsInfiniteQuery(communityId, QUERY_OPTIONS);
  const reports = useListCommunityReportsInfiniteQuery(communityId, {
    ...QUERY_OPTIONS,
    skip: !isModerator,
  });
  const { openMenu, menuProps } = usePostMenu(community);

  const hasReports = reports.currentData?.pages[0].items.length > 0;
  const reviewAction = {
    label: t('reports.review'),
    onPress: () => navigation.navigate('CommunityReports', { communityId }),
  };

  return (
    <>
      <PagedList
        query={posts}
        offlineMessage={t('offline')}
        header={
          <>
            <CommunityCard community={community} isHighlighted style={styles.card} />
            {hasReports && (
              <Banner
                tone="warning"
                icon="flag-outline"
                message={t('reports.waiting')}
                action={reviewAction}
              />
            )}
          </>
        }
        emptyState={
          <EmptyState
            icon="forum-outline"
            title={t('community.emptyTitle')}
            message={t('community.emptyMessage')}
          />
        }
        skeletonHeight={140}
        isItemVisible={({ authorId }) => !blockedUsers[authorId]}
        renderItem={(post) => <PostCard post={post} onOpenMenu={() => openMenu(post)} />}
        onRefresh={() => Promise.all([onRefresh(), isModerator && reports.refetch()])}
      />
      <ActionSheet {...menuProps} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACING.xs },
});
