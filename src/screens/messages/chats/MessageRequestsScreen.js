import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { OfflineBanner } from '../../../components/Banner';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { selectRequests } from '../../../store/messages/conversationSelectors';
import { SPACING } from '../../../theme/tokens';
import { ConversationList } from './ConversationList';

export function MessageRequestsScreen({ navigation }) {
  const { t } = useTranslation('messages');
  const openConversation = (userId) => navigation.navigate('Conversation', { userId });

  return (
    <Screen title={t('requests.title')} isScrollable={false}>
      <ConversationList
        conversations={useSelector(selectRequests)}
        onOpen={openConversation}
        header={<OfflineBanner message={t('chats.offline')} style={styles.banner} />}
        emptyState={
          <EmptyState
            icon="message-question-outline"
            title={t('requests.emptyTitle')}
            message={t('requests.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
});
