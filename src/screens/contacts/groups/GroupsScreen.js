import { useNavigation } from '@react-navigation/native';
import groupBy from 'lodash/groupBy';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector, useStore } from 'react-redux';

import { ActionSheet } from '../../../components/ActionSheet';
import { OfflineBanner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { DownloadGate } from '../../../components/DownloadGate';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { ListSkeleton } from '../../../components/Skeleton';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useUndoableSave } from '../../../hooks/useUndoableSave';
import { createGroupDeletion } from '../../../store/contacts/contactChanges';
import { selectContacts } from '../../../store/recordSelectors';
import { FORM_MAX_WIDTH, SPACING } from '../../../theme/tokens';
import { GroupEditorSheet } from './GroupEditorSheet';
import { GroupIcon } from './GroupIcon';
import { useSortedGroups } from './useSortedGroups';

function GroupRow({ group, members = [] }) {
  const { t } = useTranslation('contacts');
  const navigation = useNavigation();
  const store = useStore();
  const saveWithUndo = useUndoableSave();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isEditing, setIsEditing] = useState(false);
  const deletion = useAsyncAction(() =>
    saveWithUndo(
      createGroupDeletion(store.getState(), group),
      t('groups.deleted', { name: group.name }),
    ),
  );
  const showMembers = () =>
    navigation.navigate('ContactSubset', {
      title: group.name,
      contactIds: members.map(({ id }) => id),
    });

  return (
    <>
      <View style={styles.row}>
        <ListRow
          leading={<GroupIcon color={group.color} icon={group.icon} size={44} />}
          title={group.name}
          subtitle={t('contactCount', { count: members.length })}
          trailing={null}
          onPress={showMembers}
          style={styles.fill}
        />
        <IconButton
          icon="dots-horizontal"
          color="textSecondary"
          label={t('actions.more')}
          accessibilityHint={group.name}
          onPress={() => setIsMenuOpen(true)}
        />
      </View>
      <ActionSheet
        isVisible={isMenuOpen}
        title={group.name}
        onClose={() => setIsMenuOpen(false)}
        actions={[
          { icon: 'pencil-outline', label: t('groups.edit'), onPress: () => setIsEditing(true) },
          {
            icon: 'delete-outline',
            label: t('groups.delete'),
            description: t('groups.deleteHint'),
            isDestructive: true,
            onPress: deletion.run,
          },
        ]}
      />
      {isEditing && <GroupEditorSheet group={group} onClose={() => setIsEditing(false)} />}
    </>
  );
}

export function GroupsScreen() {
  const { t } = useTranslation('contacts');
  const groups = useSortedGroups();
  const contacts = useSelector(selectContacts);
  const membersByGroup = useMemo(() => groupBy(contacts, 'groupId'), [contacts]);
  const [isCreating, setIsCreating] = useState(false);

  return (
    <Screen
      title={t('groups.title')}
      maxWidth={FORM_MAX_WIDTH}
      footer={<Button icon="plus" label={t('groups.create')} onPress={() => setIsCreating(true)} />}
    >
      <OfflineBanner message={t('offlineEditing')} />
      <View>
        {groups.map((group) => (
          <GroupRow key={group.id} group={group} members={membersByGroup[group.id]} />
        ))}
      </View>
      <DownloadGate skeleton={<ListSkeleton />}>
        {groups.length === 0 && (
          <EmptyState
            icon="tag-multiple"
            title={t('groups.emptyTitle')}
            message={t('groups.emptyMessage')}
          />
        )}
      </DownloadGate>
      {isCreating && <GroupEditorSheet onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginEnd: -SPACING.sm },
  fill: { flex: 1 },
});
