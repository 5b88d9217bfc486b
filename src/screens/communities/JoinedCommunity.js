import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ActionSheet } from '../../components/ActionSheet';
import { Button } from '../../components/Button';
import { useConfirm } from '../../components/ConfirmProvider';
import { Screen } from '../../components/Screen';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLeaveCommunityMutation } from '../../store/communities/communitiesApi';
import { selectUserId } from '../../store/session/sessionSlice';
import { CommunityFeed } from './CommunityFeed';

function getLeavingRole({ memberCount }, isModerator) {
  if (memberCount === 1) return 'lastMember';
  return isModerator ? 'moderator' : 'member';
}

/** A community as its members see it. */
export function JoinedCommunity({ community, leading, onRefresh, onLeave }) {
  const { t } = useTranslation('communities');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isModerator = useSelector(selectUserId) === community.moderatorId;
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [leaveCommunity] = useLeaveCommunityMutation();
  const params = { communityId: community.id };

  const leave = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: t('leave.title', { name: community.name }),
      message: t(`leave.${getLeavingRole(community, isModerator)}`),
      confirmLabel: t('leave.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await leaveCommunity(params).unwrap();
    if (navigation.isFocused()) onLeave();
  });

  const menuActions = [
    {
      icon: 'account-group-outline',
      label: t('members.title'),
      onPress: () => navigation.navigate('CommunityMembers', params),
    },
    isModerator && {
      icon: 'flag-outline',
      label: t('reports.title'),
      onPress: () => navigation.navigate('CommunityReports', params),
    },
    { icon: 'logout', label: t('leave.action'), isDestructive: true, onPress: leave.run },
  ];

  return (
    <Screen
      title={t('community.title')}
      leading={leading}
      actions={[
        { icon: 'dots-horizontal', label: t('actions.more'), onPress: () => setIsMenuOpen(true) },
      ]}
      isScrollable={false}
      footer={
        <Button
          icon="pencil"
          label={t('post.write')}
          onPress={() => navigation.navigate('CreateCommunityPost', params)}
        />
      }
    >
      <CommunityFeed community={community} isModerator={isModerator} onRefresh={onRefresh} />
      <ActionSheet
        isVisible={isMenuOpen}
        title={community.name}
        actions={menuActions}
        onClose={() => setIsMenuOpen(false)}
      />
    </Screen>
  );
}
