import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';

/** Opens the conversation with the member `userId`. */
export function MessageButton({ userId, name, style }) {
  const { t } = useTranslation('messages');
  const navigation = useNavigation();
  return (
    <IconButton
      icon="message-outline"
      size={22}
      label={t('thread.messagePerson', { name })}
      onPress={() => navigation.navigate('Conversation', { userId })}
      style={style}
    />
  );
}
