import partition from 'lodash/partition';
import xor from 'lodash/xor';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Button } from '../../../components/Button';
import { CheckMark } from '../../../components/CheckMark';
import { SearchField } from '../../../components/SearchField';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { VirtualList } from '../../../components/VirtualList';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { saveAttendance, selectAttendance } from '../../../store/events/schedule';
import { selectContacts, selectContactsById } from '../../../store/recordSelectors';
import { useContactSearch } from '../../contacts/list/useContactSearch';
import { PersonRow } from './PersonRow';
import { useSortedContacts } from './useSortedContacts';

/** The contacts that match `query`; without one, all contacts with `firstIds` at the top. */
function useMatchingContacts(query, firstIds) {
  const contactsById = useSelector(selectContactsById);
  const matchingIds = useContactSearch(query);
  const contacts = useSortedContacts(useSelector(selectContacts));
  return matchingIds
    ? matchingIds.map((id) => contactsById[id])
    : partition(contacts, ({ id }) => firstIds.includes(id)).flat();
}

export function AttendeeSheet({ eventId, onClose }) {
  const { t } = useTranslation('events');
  const dispatch = useDispatch();
  const [query, setQuery] = useState('');
  const markedIds = useSelector((state) => selectAttendance(state, eventId))?.contactIds ?? [];
  const [initialIds] = useState(markedIds);
  const contacts = useMatchingContacts(query, initialIds);
  const toggle = useAsyncAction((contactId) =>
    dispatch(saveAttendance(eventId, { contactIds: xor(markedIds, [contactId]) })),
  );

  function renderContact({ item: contact }) {
    const isMarked = markedIds.includes(contact.id);
    return (
      <PersonRow
        contact={contact}
        role="checkbox"
        aria-checked={isMarked}
        trailing={<CheckMark isChecked={isMarked} />}
        onPress={() => toggle.run(contact.id)}
      />
    );
  }

  return (
    <Sheet
      isScrollable={false}
      title={t('attendees.sheetTitle')}
      footer={<Button label={t('actions.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <SearchField value={query} onChangeText={setQuery} placeholder={t('attendees.search')} />
      <VirtualList
        data={contacts}
        keyExtractor={(contact) => contact.id}
        renderItem={renderContact}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <Text color="textSecondary" align="center">
            {t(query ? 'states.noMatches' : 'attendees.noContacts')}
          </Text>
        }
      />
    </Sheet>
  );
}
