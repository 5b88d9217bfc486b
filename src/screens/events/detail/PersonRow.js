import { useNavigation } from '@react-navigation/native';

import { Avatar } from '../../../components/Avatar';
import { ListRow } from '../../../components/ListRow';

/** Opens the contact, unless `rowProps` has another `onPress`. */
export function PersonRow({ contact, ...rowProps }) {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<Avatar name={contact.fullName} size={40} />}
      title={contact.fullName}
      subtitle={[contact.title, contact.company].filter(Boolean).join(' · ')}
      onPress={() => navigation.navigate('ContactDetail', { contactId: contact.id })}
      {...rowProps}
    />
  );
}
