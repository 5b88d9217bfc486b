import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { OfflineBanner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { DownloadGate } from '../../components/DownloadGate';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ListSkeleton } from '../../components/Skeleton';
import { SyncRefreshControl } from '../../components/SyncRefreshControl';
import { Text } from '../../components/Text';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useFormatters } from '../../hooks/useFormatters';
import { removeMemberCard } from '../../store/account/memberCards';
import {
  selectCardReplies,
  selectUnresolvedMemberCards,
} from '../../store/account/receivedCardSelectors';
import { FORM_MAX_WIDTH, SPACING } from '../../theme/tokens';
import { ReplyCard } from './ReplyCard';

function UnresolvedMemberCard({ entry: { id, meeting, isUnavailable } }) {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const { formatDate } = useFormatters();
  const dismiss = useAsyncAction(() => dispatch(removeMemberCard(id)));
  const details = [formatDate(meeting.metAt), meeting.topic, meeting.nextStep, meeting.notes];

  return (
    <Card variant="filled">
      <ListRow
        icon={isUnavailable ? 'link-off' : 'qrcode'}
        title={t('received.scannedCode')}
        subtitle={isUnavailable ? t('errors.linkUnavailable') : t('memberCard.queued')}
        trailing={
          isUnavailable && (
            <IconButton
              icon="close"
              color="textSecondary"
              label={t('received.dismiss')}
              onPress={dismiss.run}
            />
          )
        }
      />
      <Text variant="caption" color="textSecondary">
        {details.filter(Boolean).join(' · ')}
      </Text>
    </Card>
  );
}

function renderItem({ item }) {
  return item.meeting ? <UnresolvedMemberCard entry={item} /> : <ReplyCard reply={item} />;
}

export function ReceivedCardsScreen({ navigation }) {
  const { t } = useTranslation('account');
  const paddingBottom = useBottomInset();
  const items = [...useSelector(selectUnresolvedMemberCards), ...useSelector(selectCardReplies)];

  const emptyState = (
    <EmptyState
      title={t('received.emptyTitle')}
      message={t('received.emptyMessage')}
      action={{
        label: t('received.showCard'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Me' }, { pop: true }),
      }}
    />
  );

  return (
    <Screen title={t('received.title')} isScrollable={false} maxWidth={FORM_MAX_WIDTH}>
      <OfflineBanner message={t('received.offline')} style={styles.banner} />
      <FlatList
        data={items}
        renderItem={renderItem}
        refreshControl={<SyncRefreshControl />}
        contentContainerStyle={[styles.list, { paddingBottom }]}
        ListEmptyComponent={
          <DownloadGate skeleton={<ListSkeleton rowCount={3} cardHeight={180} />}>
            {emptyState}
          </DownloadGate>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.lg, marginTop: SPACING.lg },
  list: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg },
});
