import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { Screen } from '../../../components/Screen';
import { SyncRefreshControl } from '../../../components/SyncRefreshControl';
import { selectContact } from '../../../store/recordSelectors';
import { FORM_MAX_WIDTH } from '../../../theme/tokens';
import { ContactDetail } from './ContactDetail';
import { MissingContactScreen } from './MissingContactScreen';
import { useContactMenu } from './useContactMenu';

function LoadedContactScreen({ contact }) {
  const navigation = useNavigation();
  const { actions, sheets } = useContactMenu(contact, { onDeleted: navigation.goBack });
  return (
    <Screen actions={actions} maxWidth={FORM_MAX_WIDTH} refreshControl={<SyncRefreshControl />}>
      <ContactDetail contact={contact} />
      {sheets}
    </Screen>
  );
}

export function ContactDetailScreen({ route }) {
  const contact = useSelector((state) => selectContact(state, route.params.contactId));
  return contact ? (
    <LoadedContactScreen key={contact.id} contact={contact} />
  ) : (
    <MissingContactScreen />
  );
}
