import { useNavigation } from '@react-navigation/native';

/** Returns `openContacts(title, contacts)`, which lists those contacts on a screen of their own. */
export function useOpenContacts() {
  const navigation = useNavigation();
  return (title, contacts) =>
    navigation.navigate('ContactSubset', { title, contactIds: contacts.map(({ id }) => id) });
}
