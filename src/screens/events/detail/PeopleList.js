import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { useOpenContacts } from '../../contacts/useOpenContacts';
import { PersonRow } from './PersonRow';

const VISIBLE_ROW_COUNT = 5;

/** The first few `contacts`, and a link to all of them under `title`. */
export function PeopleList({ title, contacts, getRowProps }) {
  const { t } = useTranslation('events');
  const openContacts = useOpenContacts();
  return (
    <>
      {contacts.slice(0, VISIBLE_ROW_COUNT).map((contact) => (
        <PersonRow key={contact.id} contact={contact} {...getRowProps?.(contact)} />
      ))}
      {contacts.length > VISIBLE_ROW_COUNT && (
        <Button
          variant="link"
          label={t('detail.seeAll', { total: contacts.length })}
          onPress={() => openContacts(title, contacts)}
        />
      )}
    </>
  );
}
