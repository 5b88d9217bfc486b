import isEmpty from 'lodash/isEmpty';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { ActionSheet } from '../../components/ActionSheet';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useRouteParam } from '../../hooks/useRouteParam';
import { useSegments } from '../../hooks/useSegments';
import { useIsTextLarge } from '../../hooks/useTextScale';
import { selectChats, selectContactsByMemberId } from '../../store/messages/conversationSelectors';
import { CONTENT_MAX_WIDTH, SPACING } from '../../theme/tokens';
import { CommunitiesView } from '../communities/CommunitiesView';
import { Community } from '../communities/CommunityScreen';
import { ChatsView } from './chats/ChatsView';
import { RecipientSheet } from './chats/RecipientSheet';
import { Conversation } from './conversation/ConversationScreen';
import { UpdatesView } from './updates/UpdatesView';

const SEGMENT_ICONS = { chats: 'message-text', communities: 'account-group', updates: 'bullhorn' };

function ConversationPane({ peerId }) {
  const { t } = useTranslation('messages');
  if (peerId) return <Conversation key={peerId} peerId={peerId} isBesideList />;
  return (
    <Screen leading={null}>
      <EmptyState
        icon="message-lock-outline"
        title={t('chats.chooseTitle')}
        message={t('chats.chooseMessage')}
      />
    </Screen>
  );
}

function CommunityPane({ communityId, onClose }) {
  const { t } = useTranslation('communities');
  if (communityId) {
    return <Community key={communityId} communityId={communityId} isBesideList onClose={onClose} />;
  }
  return (
    <Screen leading={null}>
      <EmptyState
        icon="account-group-outline"
        title={t('list.introTitle')}
        message={t('list.introMessage')}
      />
    </Screen>
  );
}

export function MessagesScreen({ navigation }) {
  const { t } = useTranslation('messages');
  const { segment, setSegment, segmentOptions } = useSegments('messages', SEGMENT_ICONS);
  const [selectedPeerId, setSelectedPeerId] = useRouteParam('userId');
  const [selectedCommunityId, setSelectedCommunityId] = useRouteParam('communityId');
  const [isRecipientSheetVisible, setIsRecipientSheetVisible] = useState(false);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const hasMemberContacts = useSelector((state) => !isEmpty(selectContactsByMemberId(state)));
  const hasChats = useSelector((state) => selectChats(state).length > 0);
  const isTextLarge = useIsTextLarge();
  const isWideLayout = useIsWideLayout();
  const hasChatPane = isWideLayout && segment === 'chats' && (hasChats || Boolean(selectedPeerId));
  const hasCommunityPane = isWideLayout && segment === 'communities';
  const isSplit = hasChatPane || hasCommunityPane;

  const openConversation = useCallback(
    (userId) =>
      hasChatPane ? setSelectedPeerId(userId) : navigation.navigate('Conversation', { userId }),
    [hasChatPane, navigation, setSelectedPeerId],
  );
  const openCommunity = (communityId) =>
    isSplit
      ? setSelectedCommunityId(communityId)
      : navigation.navigate('Community', { communityId });
  const openPeople = () => navigation.navigate('PeopleYouKnow');
  const startMessage = () => (hasMemberContacts ? setIsRecipientSheetVisible(true) : openPeople());

  const newMessageAction = {
    icon: 'square-edit-outline',
    label: t('chats.newMessage'),
    onPress: startMessage,
  };
  const moreAction = {
    icon: 'dots-horizontal',
    label: t('actions.more'),
    onPress: () => setIsMenuVisible(true),
  };
  const menuActions = [
    isTextLarge && newMessageAction,
    { icon: 'devices', label: t('devices.title'), onPress: () => navigation.navigate('Devices') },
    {
      icon: 'cancel',
      label: t('block.title'),
      onPress: () => navigation.navigate('BlockedMembers'),
    },
  ];

  return (
    <View style={styles.layout}>
      <View style={isSplit ? styles.listPane : styles.fill}>
        <Screen
          title={t('tabs.messages')}
          leading={{ icon: 'account-search', label: t('people.title'), onPress: openPeople }}
          actions={isTextLarge ? [moreAction] : [newMessageAction, moreAction]}
          isScrollable={false}
          maxWidth="100%"
        >
          <View style={isWideLayout && !isSplit && styles.listPane}>
            <SegmentedControl
              options={segmentOptions}
              value={segment}
              onChange={setSegment}
              style={styles.segments}
            />
          </View>
          <View style={styles.content}>
            {segment === 'chats' && (
              <ChatsView
                selectedPeerId={isSplit ? selectedPeerId : null}
                onOpen={openConversation}
                onFindPeople={openPeople}
              />
            )}
            {segment === 'communities' && <CommunitiesView onOpen={openCommunity} />}
            {segment === 'updates' && <UpdatesView />}
          </View>
        </Screen>
      </View>
      {hasChatPane && <ConversationPane peerId={selectedPeerId} />}
      {hasCommunityPane && (
        <CommunityPane
          communityId={selectedCommunityId}
          onClose={() => setSelectedCommunityId(undefined)}
        />
      )}
      {isRecipientSheetVisible && (
        <RecipientSheet
          onSelect={openConversation}
          onClose={() => setIsRecipientSheetVisible(false)}
        />
      )}
      <ActionSheet
        isVisible={isMenuVisible}
        title={t('tabs.messages')}
        actions={menuActions}
        onClose={() => setIsMenuVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, flexDirection: 'row', gap: SPACING.md },
  listPane: { width: '40%', minWidth: 320, maxWidth: 400 },
  fill: { flex: 1 },
  content: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: CONTENT_MAX_WIDTH },
  segments: { marginHorizontal: SPACING.lg, marginTop: SPACING.lg, marginBottom: SPACING.xs },
});
