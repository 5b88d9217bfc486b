import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import {
  useBanCommunityMemberMutation,
  useGetCommunityQuery,
  useListCommunityMembersInfiniteQuery,
} from '../../store/communities/communitiesApi';
import { selectUserId } from '../../store/session/sessionSlice';
import { PagedList } from '../../components/PagedList';
import { PersonRow } from './PersonRow';
import { useConfirmedMutation } from './useConfirmedMutation';

export function CommunityMembersScreen({ route }) {
  const { t } = useTranslation('communities');
  const { communityId } = route.params;
  const userId = useSelector(selectUserId);
  const moderatorId = useGetCommunityQuery(communityId).data?.moderatorId;
  const query = useListCommunityMembersInfiniteQuery(communityId, {
    refetchOnMountOrArgChange: true,
  });
  const banMember = useConfirmedMutation(useBanCommunityMemberMutation(), 'removeMember');

  function renderMember(member) {
    if (member.id === moderatorId) return <PersonRow person={member} value={t('moderator')} />;
    const removeButton = (
      <IconButton
        icon="account-remove-outline"
        color="textSecondary"
        label={t('removeMember.action', { name: member.name })}
        onPress={() => banMember({ communityId, userId: member.id }, member)}
      />
    );
    return <PersonRow person={member} trailing={userId === moderatorId && removeButton} />;
  }

  return (
    <Screen title={t('members.title')} isScrollable={false}>
      <PagedList query={query} renderItem={renderMember} />
    </Screen>
  );
}
