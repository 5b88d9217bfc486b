import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { ActionSheet } from '../../../components/ActionSheet';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useAdapters } from '../../../hooks/useAdapters';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { createEventChanges, createGroupChanges } from '../../../store/contacts/contactChanges';
import { exportContacts } from '../../../store/contacts/exportContacts';
import { saveChanges } from '../../../store/sync/syncThunks';
import { EventPickerSheet } from '../../scan/EventPickerSheet';
import { GroupPickerSheet } from '../groups/GroupPickerSheet';
import { useDeleteContacts } from '../useDeleteContacts';
import { useSheets } from '../useSheets';

/** Returns the header `actions` of a contact, and the `sheets` that they open. */
export function useContactMenu(contact, { onDeleted } = {}) {
  const { t } = useTranslation('contacts');
  const navigation = useNavigation();
  const { dispatch, getState } = useStore();
  const { phoneContacts } = useAdapters();
  const deleteContacts = useDeleteContacts();
  const { isOpen, openSheet, closeSheet } = useSheets();

  const save = useAsyncAction((changes) => dispatch(saveChanges(changes)));
  const share = useAsyncAction(() =>
    dispatch(exportContacts([contact], { format: 'vcard', includesNotes: false })),
  );
  const saveToPhone = useAsyncAction(() =>
    phoneContacts.addContact(contact, { cancelLabel: t('actions.cancel') }),
  );
  const deletion = useAsyncAction(async () => {
    await deleteContacts([contact]);
    onDeleted?.();
  });

  const menuActions = [
    { icon: 'tag-outline', label: t('detail.changeGroup'), onPress: () => openSheet('group') },
    { icon: 'calendar', label: t('detail.changeEvent'), onPress: () => openSheet('event') },
    phoneContacts.isAvailable && {
      icon: 'contacts-outline',
      label: t('detail.saveToPhone'),
      onPress: saveToPhone.run,
    },
    {
      icon: 'export-variant',
      label: t('detail.share'),
      description: t('detail.shareHint'),
      onPress: share.run,
    },
    contact.cardText && {
      icon: 'card-text-outline',
      label: t('detail.cardText'),
      onPress: () => openSheet('cardText'),
    },
    {
      icon: 'delete-outline',
      label: t('detail.delete'),
      isDestructive: true,
      onPress: deletion.run,
    },
  ];

  return {
    actions: [
      {
        icon: 'pencil',
        label: t('actions.edit'),
        onPress: () => navigation.navigate('EditContact', { contactId: contact.id }),
      },
      { icon: 'dots-horizontal', label: t('actions.more'), onPress: () => openSheet('menu') },
    ],
    sheets: (
      <>
        <ActionSheet
          isVisible={isOpen('menu')}
          title={contact.fullName}
          actions={menuActions}
          onClose={closeSheet}
        />
        <GroupPickerSheet
          isVisible={isOpen('group')}
          value={contact.groupId}
          onSelect={(groupId) => save.run(createGroupChanges([contact], groupId))}
          onClose={closeSheet}
        />
        <EventPickerSheet
          isVisible={isOpen('event')}
          value={contact.eventId}
          onSelect={(eventId) => save.run(createEventChanges(getState(), [contact], eventId))}
          onClose={closeSheet}
        />
        <Sheet isVisible={isOpen('cardText')} title={t('detail.cardText')} onClose={closeSheet}>
          <Text selectable>{contact.cardText}</Text>
        </Sheet>
      </>
    ),
  };
}
