import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionSheet } from '../../components/ActionSheet';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import {
  useDismissCommunityReportMutation,
  useGetCommunityQuery,
  useListCommunityReportsInfiniteQuery,
  useRemoveCommunityPostMutation,
} from '../../store/communities/communitiesApi';
import { SPACING } from '../../theme/tokens';
import { PostCard } from './PostCard';
import { QUERY_OPTIONS } from './queryOptions';
import { useConfirmedMutation } from './useConfirmedMutation';
import { usePostMenu } from './usePostMenu';

function ReportCard({ communityId, report, onOpenMenu }) {
  const { t } = useTranslation('communities');
  const input = { communityId, postId: report.id };
  const [dismissReport] = useDismissCommunityReportMutation();
  const dismiss = useAsyncAction(() => dismissReport(input).unwrap());
  const removePost = useConfirmedMutation(useRemoveCommunityPostMutation(), 'removePost');

  return (
    <PostCard post={report.post} onOpenMenu={onOpenMenu}>
      <View style={styles.row}>
        <Badge
          tone="warning"
          icon="flag"
          label={t('reports.count', { count: report.reporterIds.length })}
        />
        {report.reasons.map((reason) => (
          <Badge key={reason} label={t(`report.reasons.${reason}`)} />
        ))}
      </View>
      <View style={styles.row}>
        <Button
          variant="outline"
          label={t('reports.keep')}
          isLoading={dismiss.isPending}
          onPress={dismiss.run}
          style={styles.button}
        />
        <Button
          variant="danger"
          label={t('removePost.action')}
          onPress={() => removePost(input)}
          style={styles.button}
        />
      </View>
    </PostCard>
  );
}

export function CommunityReportsScreen({ route }) {
  const { t } = useTranslation('communities');
  const { communityId } = route.params;
  const { data: community } = useGetCommunityQuery(communityId);
  const query = useListCommunityReportsInfiniteQuery(communityId, QUERY_OPTIONS);
  const { openMenu, menuProps } = usePostMenu(community);

  const renderReport = (report) => (
    <ReportCard
      communityId={communityId}
      report={report}
      onOpenMenu={community && (() => openMenu({ ...report.post, id: report.id }))}
    />
  );

  return (
    <Screen title={t('reports.title')} isScrollable={false}>
      <PagedList
        query={query}
        offlineMessage={t('offline')}
        emptyState={
          <EmptyState
            icon="shield-check-outline"
            title={t('reports.emptyTitle')}
            message={t('reports.emptyMessage')}
          />
        }
        skeletonHeight={200}
        renderItem={renderReport}
      />
      <ActionSheet {...menuProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.xs },
  button: { flexGrow: 1 },
});
