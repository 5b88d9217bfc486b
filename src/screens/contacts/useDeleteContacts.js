import { useTranslation } from 'react-i18next';

import { useUndoableSave } from '../../hooks/useUndoableSave';
import { deleteRecord } from '../../sync/changes';

/** Returns `deleteContacts(contacts)`, which offers Undo. */
export function useDeleteContacts() {
  const { t } = useTranslation('contacts');
  const saveWithUndo = useUndoableSave();
  return function deleteContacts(contacts) {
    const message =
      contacts.length === 1
        ? t('deletedContact', { name: contacts[0].fullName })
        : t('deletedContacts', { count: contacts.length });
    return saveWithUndo(
      contacts.map((contact) => deleteRecord('contacts', contact)),
      message,
    );
  };
}
