import { useIsFocused } from '@react-navigation/native';
import { useCallback } from 'react';
import { Platform } from 'react-native';

import { SyncRefreshControl } from '../../../components/SyncRefreshControl';
import { VirtualList } from '../../../components/VirtualList';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { SPACING } from '../../../theme/tokens';
import { ContactRow } from './ContactRow';
import { ListSectionHeader } from './ListSectionHeader';
import { SelectionBar } from './SelectionBar';

const getItemKey = ({ key }) => key;
const getItemType = ({ section }) => (section ? 'section' : 'row');

/** The virtualised list of `buildListItems` or `createRowItems`, with `selection` from `useSelection`. */
export function ContactList({ items, selection, activeId, onOpen, ...listProps }) {
  const isFocused = useIsFocused();
  const bottomInset = useBottomInset();
  const { selectedIds, addIds, toggleId, endSelection } = selection;

  const renderItem = useCallback(
    ({ item: { section, contactId } }) =>
      section ? (
        <ListSectionHeader section={section} onSelect={addIds} />
      ) : (
        <ContactRow
          contactId={contactId}
          isChecked={selectedIds?.has(contactId)}
          isActive={contactId === activeId}
          onOpen={onOpen}
          onToggle={toggleId}
        />
      ),
    [activeId, addIds, onOpen, selectedIds, toggleId],
  );

  return (
    <>
      <VirtualList
        data={items}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        refreshControl={<SyncRefreshControl />}
        contentContainerStyle={{ paddingBottom: selectedIds ? SPACING.lg : bottomInset }}
        {...listProps}
      />
      {selectedIds && isFocused && (
        <SelectionBar
          selectedIds={selectedIds}
          onSelectAll={() => addIds(items.flatMap(({ contactId }) => contactId ?? []))}
          onEnd={endSelection}
        />
      )}
    </>
  );
}
