import { POST_REPORT_REASONS } from '@metwell/core/communities/communitySchemas';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useToast } from '../../components/ToastProvider';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import {
  useBanCommunityMemberMutation,
  useDeleteCommunityPostMutation,
  useRemoveCommunityPostMutation,
  useReportCommunityPostMutation,
} from '../../store/communities/communitiesApi';
import { selectUserId } from '../../store/session/sessionSlice';
import { useConfirmedMutation } from './useConfirmedMutation';

const CLOSED_MENU = { isVisible: false, actions: [] };

/** Returns `openMenu(post)` and the props of the `ActionSheet` that shows the user's options. */
export function usePostMenu(community) {
  const { t } = useTranslation('communities');
  const navigation = useNavigation();
  const showToast = useToast();
  const userId = useSelector(selectUserId);
  const [menu, setMenu] = useState(CLOSED_MENU);
  const [reportPost] = useReportCommunityPostMutation();
  const deletePost = useConfirmedMutation(
    useDeleteCommunityPostMutation(),
    'deletePost',
    'actions.delete',
  );
  const removePost = useConfirmedMutation(useRemoveCommunityPostMutation(), 'removePost');
  const banMember = useConfirmedMutation(useBanCommunityMemberMutation(), 'removeMember');

  const report = useAsyncAction(async (input) => {
    await reportPost(input).unwrap();
    showToast({ message: t('report.done') });
  });

  function openReasons(input) {
    const actions = POST_REPORT_REASONS.map((reason) => ({
      label: t(`report.reasons.${reason}`),
      onPress: () => report.run({ ...input, reason }),
    }));
    setMenu({ title: t('report.title'), actions });
  }

  function listActions({ id, authorId, author }) {
    const input = { communityId: community.id, postId: id };
    if (authorId === userId) {
      return [
        {
          icon: 'delete-outline',
          label: t('deletePost.action'),
          isDestructive: true,
          onPress: () => deletePost(input),
        },
      ];
    }
    const messageAction = {
      icon: 'message-outline',
      label: t('messages:thread.messagePerson', { name: author.name }),
      onPress: () => navigation.navigate('Conversation', { userId: authorId }),
    };
    if (community.moderatorId !== userId) {
      return [
        messageAction,
        { icon: 'flag-outline', label: t('report.action'), onPress: () => openReasons(input) },
      ];
    }
    return [
      messageAction,
      {
        icon: 'delete-outline',
        label: t('removePost.action'),
        isDestructive: true,
        onPress: () => removePost(input),
      },
      {
        icon: 'account-minus-outline',
        label: t('removeMember.action', { name: author.name }),
        isDestructive: true,
        onPress: () => banMember({ communityId: community.id, userId: authorId }, author),
      },
    ];
  }

  return {
    openMenu: (post) =>
      setMenu({
        title: t('post.menuTitle', { name: post.author.name }),
        actions: listActions(post),
      }),
    menuProps: { ...menu, onClose: () => setMenu(CLOSED_MENU) },
  };
}
