import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ActionTile } from '../../components/ActionTile';

/** Contact detail's Message tile. It is absent for a contact who is not a member. */
export function MessageAction({ contact }) {
  const { t } = useTranslation('messages');
  const navigation = useNavigation();
  if (!contact.memberUserId) return null;
  const openConversation = () =>
    navigation.navigate('Conversation', { userId: contact.memberUserId });

  return (
    <ActionTile icon="message-outline" label={t('thread.action')} onPress={openConversation} />
  );
}
