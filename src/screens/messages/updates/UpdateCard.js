import { useNavigation } from '@react-navigation/native';
import isMatch from 'lodash/isMatch';
import pickBy from 'lodash/pickBy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { useConfirm } from '../../../components/ConfirmProvider';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useUndoableSave } from '../../../hooks/useUndoableSave';
import { selectContactsByMemberId } from '../../../store/messages/conversationSelectors';
import { useDeleteUpdateMutation } from '../../../store/messages/membersApi';
import { selectUserId } from '../../../store/session/sessionSlice';
import { updateRecord } from '../../../sync/changes';
import { SPACING } from '../../../theme/tokens';
import { useEventText } from '../../events/useEventText';
import { LinkedText } from '../LinkedText';
import { MessageButton } from '../MessageButton';
import { PersonRow } from '../PersonRow';
import { useRecentTimeFormatter } from '../useRecentTimeFormatter';

function RoleBody({ update, contact }) {
  const { t } = useTranslation('messages');
  const saveWithUndo = useUndoableSave();
  // A field that the member left empty keeps what the user has.
  const fields = pickBy({ title: update.title, company: update.company });
  const [title, subtitle] = Object.values(fields);
  const { run: updateContact } = useAsyncAction(() =>
    saveWithUndo([updateRecord('contacts', contact, fields)], t('updates.contactUpdated')),
  );

  return (
    <Card variant="filled" style={styles.attachment}>
      <ListRow icon="briefcase-outline" title={title} subtitle={subtitle} />
      {contact && isMatch(contact, fields) && (
        <Badge
          tone="success"
          icon="check"
          label={t('updates.contactIsCurrent')}
          style={styles.roleBadge}
        />
      )}
      {contact && !isMatch(contact, fields) && (
        <Button
          variant="link"
          icon="account-sync-outline"
          label={t('updates.updateContact')}
          onPress={updateContact}
          style={styles.roleAction}
        />
      )}
    </Card>
  );
}

function AttendanceBody({ update: { event } }) {
  const navigation = useNavigation();
  const { formatSummary } = useEventText();
  const openEvent = () => navigation.navigate('EventDetail', { eventId: event.id });
  return (
    <Card variant="filled" style={styles.attachment}>
      <ListRow
        icon="calendar"
        title={event.name}
        subtitle={formatSummary(event)}
        onPress={openEvent}
      />
    </Card>
  );
}

function PostBody({ update }) {
  return <LinkedText text={update.text} />;
}

const KINDS = {
  role: { Body: RoleBody, labelKey: 'updates.newRole', isDeletable: true },
  attendance: { Body: AttendanceBody, labelKey: 'updates.going' },
  post: { Body: PostBody, isDeletable: true },
};

function DeleteButton({ update }) {
  const { t } = useTranslation('messages');
  const confirm = useConfirm();
  const [deleteUpdate, { isLoading }] = useDeleteUpdateMutation();
  const { run: handleDelete } = useAsyncAction(async () => {
    const question = {
      title: t('updates.deleteTitle'),
      confirmLabel: t('actions.delete'),
      isDestructive: true,
    };
    if (await confirm(question)) await deleteUpdate(update).unwrap();
  });
  return (
    <IconButton
      icon="trash-can-outline"
      size={22}
      label={t('updates.deletePost')}
      isDisabled={isLoading}
      onPress={handleDelete}
    />
  );
}

export function UpdateCard({ update }) {
  const { t } = useTranslation('messages');
  const navigation = useNavigation();
  const formatRecentTime = useRecentTimeFormatter();
  const contact = useSelector((state) => selectContactsByMemberId(state)[update.authorId]);
  const isOwn = useSelector(selectUserId) === update.authorId;
  const { Body, labelKey, isDeletable } = KINDS[update.kind];
  const name = contact?.fullName ?? update.authorName;
  const subtitle = [labelKey && t(labelKey), formatRecentTime(update.createdAt)]
    .filter(Boolean)
    .join(' · ');

  const openContact = () => navigation.navigate('ContactDetail', { contactId: contact.id });

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <PersonRow
          person={{ name }}
          title={isOwn ? t('updates.you') : name}
          subtitle={subtitle}
          trailing={null}
          onPress={contact && openContact}
          style={styles.author}
        />
        {!isOwn && <MessageButton userId={update.authorId} name={name} />}
        {isOwn && isDeletable && <DeleteButton update={update} />}
      </View>
      <Body update={update} contact={contact} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.sm, gap: SPACING.xs },
  header: { flexDirection: 'row', alignItems: 'center', marginEnd: -SPACING.sm },
  author: { flex: 1 },
  attachment: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs, gap: 0 },
  roleAction: { alignSelf: 'flex-end' },
  roleBadge: { alignSelf: 'flex-end', marginBottom: SPACING.sm },
});
