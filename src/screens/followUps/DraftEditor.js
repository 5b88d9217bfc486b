import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Banner, ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { useAdapters } from '../../hooks/useAdapters';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsShortLayout } from '../../hooks/useIsShortLayout';
import { useIsTextLarge } from '../../hooks/useTextScale';
import { saveFollowUp } from '../../store/followUps/draftThunks';
import { selectOutboxEntry } from '../../store/followUps/followUpSelectors';
import { markFollowUpSent } from '../../store/followUps/sendThunks';
import { selectRecord } from '../../store/recordSelectors';
import { FORM_MAX_WIDTH } from '../../theme/tokens';
import { DraftFields } from './DraftFields';
import { DraftSettings } from './DraftSettings';
import { DraftTools } from './DraftTools';
import { RecipientRow } from './RecipientRow';
import { SendActions } from './SendActions';
import { useDraft } from './useDraft';
import { useDraftRewriting } from './useDraftRewriting';
import { useRecipients } from './useRecipients';

function DeliveryErrorBanner({ followUpId, onMarkSent }) {
  const { t } = useTranslation('followUps');
  const error = useSelector((state) => selectOutboxEntry(state, followUpId)?.error);
  const getErrorMessage = useErrorMessage();
  if (!error) return null;
  if (error.reason !== 'deliveryUnknown') {
    const message = `${t('status.failed')}\n${getErrorMessage(error)}`;
    return <Banner tone="error" icon="email-alert-outline" message={message} />;
  }

  const action = { label: t('send.markSent'), onPress: onMarkSent };
  return <Banner tone="warning" message={t('errors.deliveryUnknown')} action={action} />;
}

/**
 * Edits, sends or skips one draft, then calls `onFinished({ message, action? })`, where `action`
 * undoes a skip. `notice` tells of the previous draft. Other props go to `Screen`.
 */
export function DraftEditor({ followUp, notice, onFinished, ...screenProps }) {
  const { t } = useTranslation('followUps');
  const dispatch = useDispatch();
  const { haptics } = useAdapters();
  const isShortLayout = useIsShortLayout();
  // With large text on a phone, a footer with both buttons would hide much of the mail.
  const hasInlineActions = useIsTextLarge() && isShortLayout;
  const { draft, saveError, editText, saveDraft } = useDraft(followUp);
  const rewriting = useDraftRewriting({ draft, saveDraft });
  const contacts = useRecipients(draft);
  const meeting = useSelector((state) => selectRecord(state, 'interactions', draft.interactionId));

  function finishSending(message) {
    haptics.signalSuccess();
    onFinished({ message });
  }

  const retrySave = useAsyncAction(saveDraft);
  const markSent = useAsyncAction(async () => {
    await dispatch(markFollowUpSent(draft.id));
    finishSending(t('send.markedSent', { name: contacts[0].fullName }));
  });
  const undoSkip = useAsyncAction(() =>
    dispatch(saveFollowUp({ ...draft, status: 'skipped' }, { status: 'draft' })),
  );
  const skip = useAsyncAction(async () => {
    await saveDraft({ status: 'skipped' });
    onFinished({
      message: t('editor.skipped', { name: contacts[0].fullName }),
      action: { label: t('actions.undo'), onPress: undoSkip.run },
    });
  });

  const skipButton = <Button variant="link" label={t('editor.skip')} onPress={skip.run} />;
  const sendActions = (
    <SendActions
      draft={draft}
      contacts={contacts}
      notice={!isShortLayout && notice}
      saveDraft={saveDraft}
      onSent={markSent.run}
      onQueued={finishSending}
    />
  );

  return (
    <Screen maxWidth={FORM_MAX_WIDTH} footer={!hasInlineActions && sendActions} {...screenProps}>
      {isShortLayout && notice}
      <DeliveryErrorBanner followUpId={draft.id} onMarkSent={markSent.run} />
      <ErrorBanner error={saveError} onRetry={retrySave.run} />
      {contacts.map((contact, index) => (
        <RecipientRow
          key={contact.id}
          contact={contact}
          trailing={index === 0 && !hasInlineActions && skipButton}
        />
      ))}
      <DraftSettings draft={draft} onChange={rewriting.changeSettings} />
      <DraftTools draft={draft} contact={contacts[0]} meeting={meeting} rewriting={rewriting} />
      <DraftFields draft={draft} isReadOnly={rewriting.isRewriting} onEdit={editText} />
      {hasInlineActions && sendActions}
      {hasInlineActions && skipButton}
    </Screen>
  );
}
