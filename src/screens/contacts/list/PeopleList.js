import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Banner, OfflineBanner } from '../../../components/Banner';
import { EmptyState } from '../../../components/EmptyState';
import { SearchField } from '../../../components/SearchField';
import { Text } from '../../../components/Text';
import { createRowItems } from '../../../domain/contactList/buildListItems';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { selectFilteredIds, selectListItems } from '../../../store/contacts/listSelectors';
import { selectContacts } from '../../../store/recordSelectors';
import { selectHasDownloaded } from '../../../store/sync/syncSelectors';
import { SPACING } from '../../../theme/tokens';
import { CrmFailuresBanner } from '../../crm/CrmFailuresBanner';
import { FollowUpsBanner } from '../../followUps/FollowUpsBanner';
import { SyncBanners } from '../../sync/SyncBanners';
import { ReminderPermissionBanner } from '../reminders/ReminderPermissionBanner';
import { ContactList } from './ContactList';
import { ListChips, ListOptionsButton } from './ListControls';
import { useContactSearch } from './useContactSearch';
import { useSelection } from './useSelection';

const NO_FILTERS = {};

function DownloadProgress() {
  const { t } = useTranslation('contacts');
  const hasDownloaded = useSelector(selectHasDownloaded);
  const count = useSelector((state) => selectContacts(state).length);
  return (
    !hasDownloaded && (
      <Banner icon="cloud-download-outline" message={t('list.downloading', { count })} />
    )
  );
}

function useListItems({ query, filters }) {
  const currentTime = useCurrentTime();
  const filteredIds = useSelector((state) => selectFilteredIds(state, filters, currentTime));
  const groupedItems = useSelector((state) => selectListItems(state, filteredIds));
  const foundIds = useContactSearch(query);
  const foundItems = useMemo(
    () =>
      foundIds &&
      createRowItems(filteredIds ? foundIds.filter((id) => filteredIds.has(id)) : foundIds),
    [filteredIds, foundIds],
  );
  return { items: foundItems ?? groupedItems, matchCount: foundItems?.length ?? filteredIds?.size };
}

/** The search field, the filters and the list of an account that has contacts. */
export function PeopleList({ activeId, onOpen }) {
  const { t } = useTranslation('contacts');
  const listRef = useRef(null);
  const headerHeightRef = useRef(0);
  const selection = useSelection();
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const { items, matchCount } = useListItems({ query, filters });
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, filters]);

  function startSelection() {
    selection.addIds([]);
    listRef.current?.scrollToOffset({ offset: headerHeightRef.current, animated: false });
  }

  function showEveryone() {
    setQuery('');
    setFilters(NO_FILTERS);
  }

  const header = (
    <View
      onLayout={({ nativeEvent }) => (headerHeightRef.current = nativeEvent.layout.height)}
      style={styles.header}
    >
      <ListChips isScrollable filters={filters} onChange={setFilters} />
      <OfflineBanner />
      <DownloadProgress />
      {matchCount === undefined && (
        <>
          <SyncBanners />
          <CrmFailuresBanner />
          <ReminderPermissionBanner />
          <FollowUpsBanner />
        </>
      )}
      {matchCount > 0 && (
        <Text variant="caption" color="textSecondary" aria-live="polite">
          {t('contactCount', { count: matchCount })}
        </Text>
      )}
    </View>
  );

  return (
    <>
      <SearchField
        value={query}
        onChangeText={setQuery}
        placeholder={t('list.search')}
        trailing={
          <ListOptionsButton
            filters={filters}
            onChange={setFilters}
            onStartSelection={startSelection}
          />
        }
        style={styles.search}
      />
      <ContactList
        ref={listRef}
        items={items}
        selection={selection}
        activeId={activeId}
        onOpen={onOpen}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState
            icon="account-search-outline"
            isIllustrationOptional
            title={t('list.noMatchesTitle')}
            message={t('list.noMatchesMessage')}
            secondaryAction={{ label: t('list.showEveryone'), onPress: showEveryone }}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
  header: { paddingHorizontal: SPACING.lg, gap: SPACING.sm },
});
