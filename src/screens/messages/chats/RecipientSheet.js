import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Avatar } from '../../../components/Avatar';
import { OptionSheet } from '../../../components/OptionSheet';
import { useFormatters } from '../../../hooks/useFormatters';
import { selectContactsByMemberId } from '../../../store/messages/conversationSelectors';

/** Picks one of the contacts who are members. `onSelect` receives the member's user id. */
export function RecipientSheet({ onSelect, onClose }) {
  const { t } = useTranslation('messages');
  const { compareText } = useFormatters();
  const options = Object.values(useSelector(selectContactsByMemberId))
    .sort((first, second) => compareText(first.fullName, second.fullName))
    .map(({ memberUserId, fullName, company }) => ({
      value: memberUserId,
      label: fullName,
      description: company,
      leading: <Avatar name={fullName} size={40} />,
    }));

  return (
    <OptionSheet
      title={t('chats.newMessage')}
      options={options}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
