import { foldText } from '@metwell/core/text/foldText';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { ErrorBanner, OfflineBanner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { SearchField } from '../../../components/SearchField';
import { SectionHeader } from '../../../components/SectionHeader';
import { ListSkeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { VirtualList } from '../../../components/VirtualList';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { useFormatters } from '../../../hooks/useFormatters';
import { useRefresh } from '../../../hooks/useRefresh';
import { selectKnownMembers } from '../../../store/messages/memberMatches';
import { SPACING } from '../../../theme/tokens';
import { KnownMemberRow } from './KnownMemberRow';
import { PhoneOptIn, PhoneOptOut } from './PhoneSourceControls';
import { useMemberMatching } from './useMemberMatching';
import { usePhoneSource } from './usePhoneSource';

const SOURCES = ['cards', 'phone'];
const MIN_SEARCHABLE_COUNT = 9;

/** Rows are `{ key, source, count }` for a section header and `{ key, member }` for a person. */
function useRows(members, query) {
  const { compareText } = useFormatters();
  const memberRows = useMemo(() => {
    const rows = members.map((member) => ({
      key: member.memberId,
      member,
      searchText: foldText(`${member.name} ${member.company}`),
    }));
    return rows.sort((first, second) => compareText(first.member.name, second.member.name));
  }, [compareText, members]);
  const foldedQuery = foldText(query.trim());

  return SOURCES.flatMap((source) => {
    const rows = memberRows.filter(
      ({ member, searchText }) => member.source === source && searchText.includes(foldedQuery),
    );
    return rows.length > 0 ? [{ key: source, source, count: rows.length }, ...rows] : [];
  });
}

function SummaryCard({ members }) {
  const { t } = useTranslation('messages');
  const count = members.filter(({ isPossibleMatch }) => !isPossibleMatch).length;
  if (count === 0) return null;
  return (
    <Card variant="hero" style={[styles.block, styles.summary]}>
      <Text variant="section" color="onHero">
        {t('people.summary', { count })}
      </Text>
      <Text variant="caption" color="onHeroSecondary">
        {t('people.summaryHint')}
      </Text>
    </Card>
  );
}

function SourceHeader({ source, count }) {
  const { t } = useTranslation('messages');
  const { formatNumber } = useFormatters();
  return (
    <SectionHeader
      title={t(`people.sources.${source}`)}
      detail={formatNumber(count)}
      style={styles.block}
    />
  );
}

function renderRow({ item: { member, source, count } }) {
  return member ? (
    <KnownMemberRow member={member} />
  ) : (
    <SourceHeader source={source} count={count} />
  );
}

const getRowType = ({ member }) => (member ? 'member' : 'header');

export function PeopleYouKnowScreen({ navigation }) {
  const { t } = useTranslation('messages');
  const bottomInset = useBottomInset();
  const [query, setQuery] = useState('');
  const members = useSelector(selectKnownMembers);
  const rows = useRows(members, query);
  const phoneSource = usePhoneSource();
  const { error, isLoading, isOnline, checkAgain } = useMemberMatching(
    phoneSource.status === 'enabled',
  );
  const refreshProps = useRefresh(checkAgain);
  const isChecked = isOnline && !isLoading && !error;
  const scanAction = { label: t('people.scanCard'), onPress: () => navigation.navigate('Scan') };
  const refreshAction = {
    icon: 'refresh',
    label: t('people.checkAgain'),
    isDisabled: isLoading || !isOnline,
    onPress: checkAgain,
  };

  const header = (
    <>
      <OfflineBanner message={t('people.offline')} style={styles.block} />
      <ErrorBanner error={error} onRetry={checkAgain} style={styles.block} />
      <SummaryCard members={members} />
      {(members.length >= MIN_SEARCHABLE_COUNT || query !== '') && (
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder={t('people.search')}
          style={styles.block}
        />
      )}
    </>
  );

  const footer = (
    <View style={[styles.block, styles.footer]}>
      {phoneSource.status === 'offered' && <PhoneOptIn onOptIn={phoneSource.optIn} />}
      {isLoading && <ListSkeleton rowCount={members.length > 0 ? 1 : 4} />}
      {!isLoading && !error && members.length === 0 && (
        <EmptyState
          icon="account-search"
          title={t('people.emptyTitle')}
          message={t('people.emptyMessage')}
          secondaryAction={scanAction}
        />
      )}
      {members.length > 0 && rows.length === 0 && (
        <Text color="textSecondary" align="center">
          {t('states.noMatches')}
        </Text>
      )}
      {phoneSource.status === 'enabled' && (
        <PhoneOptOut
          hasNoMatches={isChecked && members.every(({ contactId }) => contactId)}
          onOptOut={phoneSource.optOut}
        />
      )}
    </View>
  );

  return (
    <Screen title={t('people.title')} actions={[refreshAction]} isScrollable={false}>
      <VirtualList
        data={rows}
        keyExtractor={({ key }) => key}
        getItemType={getRowType}
        renderItem={renderRow}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        keyboardShouldPersistTaps="handled"
        {...refreshProps}
        contentContainerStyle={{ paddingHorizontal: SPACING.lg, paddingBottom: bottomInset }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  block: { marginTop: SPACING.lg },
  summary: { gap: SPACING.xs },
  footer: { gap: SPACING.md },
});
