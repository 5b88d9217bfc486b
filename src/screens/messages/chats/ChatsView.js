import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { OfflineBanner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { selectChats, selectRequests } from '../../../store/messages/conversationSelectors';
import { SPACING } from '../../../theme/tokens';
import { UnreadBadge } from '../UnreadBadge';
import { ConversationList } from './ConversationList';

function RequestsCard() {
  const { t } = useTranslation('messages');
  const navigation = useNavigation();
  const count = useSelector(selectRequests).length;
  if (count === 0) return null;
  const openRequests = () => navigation.navigate('MessageRequests');

  return (
    <Card variant="list" style={styles.notice}>
      <ListRow
        icon="message-question-outline"
        title={t('requests.title')}
        subtitle={t('requests.summary')}
        accessibilityHint={t('chats.unreadChats', { count })}
        trailing={<UnreadBadge count={count} />}
        onPress={openRequests}
      />
    </Card>
  );
}

export function ChatsView({ selectedPeerId, onOpen, onFindPeople }) {
  const { t } = useTranslation('messages');
  return (
    <ConversationList
      conversations={useSelector(selectChats)}
      selectedPeerId={selectedPeerId}
      onOpen={onOpen}
      header={
        <>
          <OfflineBanner message={t('chats.offline')} style={styles.notice} />
          <RequestsCard />
        </>
      }
      emptyState={
        <EmptyState
          icon="message-lock-outline"
          title={t('chats.emptyTitle')}
          message={t('chats.emptyMessage')}
          action={{ label: t('chats.findPeople'), icon: 'account-search', onPress: onFindPeople }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SPACING.lg, marginVertical: SPACING.xs },
});
