import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { Avatar } from '../../../components/Avatar';
import { CheckMark } from '../../../components/CheckMark';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useIsTextLarge } from '../../../hooks/useTextScale';
import { selectContactStatus } from '../../../store/contacts/listSelectors';
import { selectContact } from '../../../store/recordSelectors';
import { createStyles } from '../../../theme/ThemeProvider';
import { SPACING } from '../../../theme/tokens';
import { describeContact } from '../describeContact';
import { StatusBadge } from '../StatusBadge';
import { useDeleteContacts } from '../useDeleteContacts';
import { SwipeableRow } from './SwipeableRow';

function RowContent({ contact, isChecked }) {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const currentTime = useCurrentTime();
  const status = useSelector((state) => selectContactStatus(state, contact.id, currentTime));
  const description = describeContact(contact);
  const lineCount = isTextLarge ? undefined : 2;

  return (
    <>
      {isChecked !== undefined && <CheckMark isChecked={isChecked} />}
      <Avatar name={contact.fullName} />
      <View style={styles.texts}>
        <View style={styles.firstLine}>
          <View style={styles.nameLine}>
            <Text variant="row" numberOfLines={lineCount} style={styles.name}>
              {contact.fullName}
            </Text>
            {contact.priority && <Icon name="star" size={15} color="warning" />}
          </View>
          <StatusBadge status={status} />
        </View>
        {description !== '' && (
          <Text variant="caption" color="textSecondary" numberOfLines={lineCount}>
            {description}
          </Text>
        )}
      </View>
    </>
  );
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
      <RowContent contact={contact} isChecked={isChecked} />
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
  texts: { flex: 1, gap: 1 },
  // The badge moves below a name that leaves it no room.
  firstLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    minHeight: 23,
  },
  nameLine: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  name: { flexShrink: 1 },
}));
