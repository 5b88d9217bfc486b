import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { CheckMark } from '../../../components/CheckMark';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { selectContactStatus } from '../../../store/contacts/listSelectors';
import { selectContact } from '../../../store/recordSelectors';
import { createStyles } from '../../../theme/ThemeProvider';
import { SPACING } from '../../../theme/tokens';
import { ContactRowContent } from '../ContactRowContent';
import { StatusBadge } from '../StatusBadge';
import { useDeleteContacts } from '../useDeleteContacts';
import { SwipeableRow } from './SwipeableRow';

function ContactStatusBadge({ contactId }) {
  const currentTime = useCurrentTime();
  const status = useSelector((state) => selectContactStatus(state, contactId, currentTime));
  return <StatusBadge status={status} />;
}

/**
 * Reads its own contact from the store, so an edit renders no other row.
 * `isChecked` is undefined outside multi-select. `isActive` marks the contact shown beside the list.
 */
export const ContactRow = memo(function ContactRow({
  contactId,
  isChecked,
  isActive,
  onOpen,
  onToggle,
}) {
  const { t } = useTranslation('contacts');
  const styles = useStyles();
  const navigation = useNavigation();
  const contact = useSelector((state) => selectContact(state, contactId));
  const deleteContacts = useDeleteContacts();
  const deletion = useAsyncAction(() => deleteContacts([contact]));
  if (!contact) return null;

  const isSelecting = isChecked !== undefined;
  const toggleContact = () => onToggle(contactId);
  const swipeActions = [
    {
      name: 'write',
      icon: 'email-edit-outline',
      tone: 'primary',
      label: t('list.write'),
      onPress: () => navigation.navigate('FollowUpEditor', { contactId }),
    },
    {
      name: 'delete',
      icon: 'delete-outline',
      tone: 'error',
      label: t('actions.delete'),
      onPress: deletion.run,
    },
  ];
  const actions = [
    ...swipeActions,
    { name: 'select', label: t('selection.select'), onPress: toggleContact },
  ];

  return (
    <SwipeableRow
      rowId={contactId}
      actions={swipeActions}
      isEnabled={!isSelecting}
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isChecked}
      aria-current={isActive}
      accessibilityHint={contact.priority ? t('fields.priority') : undefined}
      accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        actions.find(({ name }) => name === nativeEvent.actionName)?.onPress()
      }
      onPress={isSelecting ? toggleContact : () => onOpen(contactId)}
      onLongPress={toggleContact}
      style={[styles.row, (isChecked || isActive) && styles.highlighted]}
    >
      {isSelecting && <CheckMark isChecked={isChecked} />}
      <ContactRowContent contact={contact} badge={<ContactStatusBadge contactId={contactId} />} />
    </SwipeableRow>
  );
});

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  highlighted: { backgroundColor: colors.fill },
}));
