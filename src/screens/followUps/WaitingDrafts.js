import { useNavigation } from '@react-navigation/native';
import union from 'lodash/union';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import {
  selectFailedFollowUps,
  selectQueuedEntries,
  selectWaitingFollowUps,
} from '../../store/followUps/followUpSelectors';
import { FORM_MAX_WIDTH } from '../../theme/tokens';
import { DraftEditor } from './DraftEditor';
import { OutcomeNotice } from './OutcomeNotice';

function Summary({ waitingCount, failedCount, onRestart }) {
  const { t } = useTranslation('followUps');
  const navigation = useNavigation();
  const queuedCount = useSelector(selectQueuedEntries).length;
  const doneAction = { label: t('actions.done'), onPress: () => navigation.goBack() };

  if (waitingCount === 0) {
    const message =
      queuedCount > 0 ? t('summary.queued', { count: queuedCount }) : t('summary.emptyMessage');
    return (
      <EmptyState
        icon="email-check-outline"
        title={t('summary.emptyTitle')}
        message={message}
        action={doneAction}
      />
    );
  }
  return (
    <EmptyState
      icon="email-edit-outline"
      title={t('summary.waiting', { count: waitingCount })}
      message={failedCount > 0 && t('banner.failed', { count: failedCount })}
      action={{ label: t('summary.restart'), onPress: onRestart }}
      secondaryAction={doneAction}
    />
  );
}

/** Steps through the drafts that were waiting when it opened, so that their numbering is stable. */
export function WaitingDrafts() {
  const { t } = useTranslation('followUps');
  const waiting = useSelector(selectWaitingFollowUps);
  const failed = useSelector(selectFailedFollowUps);
  const waitingById = useMemo(() => new Map(waiting.map((draft) => [draft.id, draft])), [waiting]);

  const createRound = () => ({ ids: union(failed, waiting).map(({ id }) => id), passedIds: [] });
  const [{ ids, passedIds, outcome }, setRound] = useState(createRound);
  const index = ids.findIndex((id) => waitingById.has(id) && !passedIds.includes(id));
  const followUp = waitingById.get(ids[index]);
  const title = followUp
    ? t('titles.position', { position: index + 1, total: ids.length })
    : t('titles.list');
  useAnnouncement(title);
  const notice = outcome && !waitingById.has(outcome.followUpId) && <OutcomeNotice {...outcome} />;

  if (!followUp) {
    return (
      <Screen title={title} maxWidth={FORM_MAX_WIDTH}>
        <Summary
          waitingCount={waiting.length}
          failedCount={failed.length}
          onRestart={() => setRound(createRound())}
        />
        {notice}
      </Screen>
    );
  }

  function advance(nextOutcome) {
    // A skipped draft stops waiting without being passed, so Undo returns to it.
    const newIds = nextOutcome?.action ? [] : [followUp.id];
    setRound((round) => ({
      ...round,
      passedIds: [...round.passedIds, ...newIds],
      outcome: nextOutcome && { ...nextOutcome, followUpId: followUp.id },
    }));
  }

  return (
    <DraftEditor
      key={followUp.id}
      followUp={followUp}
      title={title}
      actions={[{ icon: 'chevron-right', label: t('editor.next'), onPress: advance }]}
      notice={notice}
      onFinished={advance}
    />
  );
}
