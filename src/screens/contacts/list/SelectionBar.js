import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useStore } from 'react-redux';

import { ActionTile } from '../../../components/ActionTile';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { useDismissRequest } from '../../../components/useDismissRequest';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { useUndoableSave } from '../../../hooks/useUndoableSave';
import {
  createEventChanges,
  createGroupChanges,
  selectExistingContacts,
} from '../../../store/contacts/contactChanges';
import { createStyles } from '../../../theme/ThemeProvider';
import { SHADOWS, SPACING } from '../../../theme/tokens';
import { useSendToCrm } from '../../crm/useSendToCrm';
import { EventPickerSheet } from '../../scan/EventPickerSheet';
import { GroupPickerSheet } from '../groups/GroupPickerSheet';
import { useDeleteContacts } from '../useDeleteContacts';
import { useSheets } from '../useSheets';

// As in the tab bar, so that all five actions stay on the screen.
const MAX_LABEL_SCALE = 1.2;

/** The actions on the selected contacts. Each ends the selection. */
export function SelectionBar({ selectedIds, onSelectAll, onEnd }) {
  const { t } = useTranslation('contacts');
  const styles = useStyles();
  const navigation = useNavigation();
  const store = useStore();
  const barRef = useRef(null);
  const bottomInset = useBottomInset();
  const saveWithUndo = useUndoableSave();
  const deleteContacts = useDeleteContacts();
  const sendToCrm = useSendToCrm();
  const { isOpen, openSheet, closeSheet } = useSheets();
  const contactIds = [...selectedIds];
  const count = contactIds.length;
  useDismissRequest(barRef, onEnd);

  const { run } = useAsyncAction(async (applyAction) => {
    await applyAction(selectExistingContacts(store.getState(), contactIds));
    onEnd();
  });
  const saveUpdate = (changes) => saveWithUndo(changes, t('selection.updated', { count }));
  const tiles = [
    { icon: 'tag-outline', label: t('fields.group'), onPress: () => openSheet('group') },
    { icon: 'calendar', label: t('fields.event'), onPress: () => openSheet('event') },
    {
      icon: 'export-variant',
      label: t('selection.export'),
      onPress: () => run(() => navigation.navigate('ExportContacts', { contactIds })),
    },
    {
      icon: 'cloud-sync-outline',
      label: t('selection.crm'),
      onPress: () => run(() => sendToCrm(contactIds)),
    },
    { icon: 'delete-outline', label: t('actions.delete'), onPress: () => run(deleteContacts) },
  ];

  return (
    <View ref={barRef} style={[styles.bar, { paddingBottom: bottomInset - SPACING.sm }]}>
      <View style={styles.summary}>
        <IconButton icon="close" label={t('selection.end')} onPress={onEnd} />
        <Text variant="section" aria-live="polite" style={styles.count}>
          {t('selection.count', { count })}
        </Text>
        <Button variant="link" label={t('selection.selectAll')} onPress={onSelectAll} />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tiles}
      >
        {tiles.map((tile) => (
          <ActionTile
            key={tile.icon}
            {...tile}
            maxTextScale={MAX_LABEL_SCALE}
            isDisabled={count === 0}
          />
        ))}
      </ScrollView>
      <GroupPickerSheet
        isVisible={isOpen('group')}
        onSelect={(groupId) => run((contacts) => saveUpdate(createGroupChanges(contacts, groupId)))}
        onClose={closeSheet}
      />
      <EventPickerSheet
        isVisible={isOpen('event')}
        onSelect={(eventId) =>
          run((contacts) => saveUpdate(createEventChanges(store.getState(), contacts, eventId)))
        }
        onClose={closeSheet}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderColor: colors.divider,
    boxShadow: SHADOWS.panel,
  },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingStart: SPACING.xs,
    paddingEnd: SPACING.lg,
  },
  count: { flexGrow: 1 },
  tiles: {
    flexGrow: 1,
    justifyContent: 'space-around',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
}));
