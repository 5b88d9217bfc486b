import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { OfflineBanner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { DownloadGate } from '../../../components/DownloadGate';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { ListSkeleton } from '../../../components/Skeleton';
import { selectBlockedSummaries } from '../../../store/messages/conversationSelectors';
import { FORM_MAX_WIDTH } from '../../../theme/tokens';
import { useBlockActions } from '../conversation/useBlockActions';
import { usePeer } from '../conversation/usePeer';
import { PersonRow } from '../PersonRow';
import { RowAction } from './RowAction';

function BlockedMemberRow({ peerId }) {
  const { t } = useTranslation('messages');
  const peer = usePeer(peerId);
  const { unblockPeer } = useBlockActions(peer);
  return (
    <PersonRow
      person={peer}
      trailing={
        <RowAction
          icon="account-check-outline"
          label={t('block.unblock')}
          accessibilityHint={peer.name}
          onPress={unblockPeer}
        />
      }
    />
  );
}

function BlockedMemberList() {
  const { t } = useTranslation('messages');
  const summaries = useSelector(selectBlockedSummaries);

  if (summaries.length === 0) {
    return (
      <EmptyState
        icon="account-cancel-outline"
        title={t('block.emptyTitle')}
        message={t('block.emptyMessage')}
      />
    );
  }
  return (
    <Card variant="list">
      {summaries.map(({ peerId }) => (
        <BlockedMemberRow key={peerId} peerId={peerId} />
      ))}
    </Card>
  );
}

export function BlockedMembersScreen() {
  const { t } = useTranslation('messages');
  return (
    <Screen title={t('block.title')} maxWidth={FORM_MAX_WIDTH}>
      <OfflineBanner message={t('block.offline')} />
      <DownloadGate skeleton={<ListSkeleton rowCount={2} />}>
        <BlockedMemberList />
      </DownloadGate>
    </Screen>
  );
}
