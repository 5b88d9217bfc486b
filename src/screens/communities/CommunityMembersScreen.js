import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import {
  useBanCommunityMemberMutation,
  useGetCommunityQuery,
  useListCommunityMembersInfiniteQuery,
} from '../../store/communities/communitiesApi';
import { selectUserId } from '../../store/session/sessionSlice';
import { SPACING } from '../../theme/tokens';
import { MessageButton } from '../messages/MessageButton';
import { PersonRow } from '../messages/PersonRow';
import { QUERY_OPTIONS } from './queryOptions';
import { useConfirmedMutation } from './useConfirmedMutation';

export function CommunityMembersScreen({ route }) {
  const { t } = useTranslation('communities');
  const { communityId } = route.params;
  const userId = useSelector(selectUserId);
  const moderatorId = useGetCommunityQuery(communityId).data?.moderatorId;
  const query = useListCommunityMembersInfiniteQuery(communityId, QUERY_OPTIONS);
  const banMember = useConfirmedMutation(useBanCommunityMemberMutation(), 'removeMember');

  function renderActions(member) {
    return (
      <View style={styles.actions}>
        {userId === moderatorId && (
          <IconButton
            icon="account-minus-outline"
            color="error"
            label={t('removeMember.action', { name: member.name })}
            onPress={() => banMember({ communityId, userId: member.id }, member)}
          />
        )}
        <MessageButton userId={member.id} name={member.name} />
      </View>
    );
  }

  const renderMember = (member) => (
    <PersonRow
      person={member}
      value={member.id === moderatorId && t('moderator')}
      trailing={member.id !== userId && renderActions(member)}
    />
  );

  return (
    <Screen title={t('members.title')} isScrollable={false}>
      <PagedList query={query} offlineMessage={t('offline')} renderItem={renderMember} />
    </Screen>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', marginEnd: -SPACING.sm } });
