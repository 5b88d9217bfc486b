import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Banner, ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Columns, useColumnsMaxWidth } from '../../components/Columns';
import { Screen } from '../../components/Screen';
import { useAdapters } from '../../hooks/useAdapters';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useHasSidePanel } from '../../hooks/useHasSidePanel';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useIsShortLayout } from '../../hooks/useIsShortLayout';
import { useIsTextLarge } from '../../hooks/useTextScale';
import { saveFollowUp } from '../../store/followUps/draftThunks';
import { selectOutboxEntry } from '../../store/followUps/followUpSelectors';
import { markFollowUpSent } from '../../store/followUps/sendThunks';
import { selectRecord } from '../../store/recordSelectors';
import { CompanyCard } from '../company/CompanyCard';
import { PrivateNoteCard } from '../contacts/detail/ContactDetailsCard';
import { DraftFields } from './DraftFields';
import { DraftSettings } from './DraftSettings';
import { DraftTools } from './DraftTools';
import { RecipientRow } from './RecipientRow';
import { useDraft } from './useDraft';
import { useDraftRewriting } from './useDraftRewriting';
import { useRecipients } from './useRecipients';
import { useSendActions } from './useSendActions';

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
  const isTextLarge = useIsTextLarge();
  const isKeyboardVisible = useIsKeyboardVisible();
  const hasSidePanel = useHasSidePanel();
  const maxWidth = useColumnsMaxWidth();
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

  const { mainAction, secondaryAction, copyNotice, sheets } = useSendActions({
    draft,
    contacts,
    saveDraft,
    onSent: markSent.run,
    onQueued: finishSending,
  });

  // The text comes first, and the footer keeps only the main button.
  const isCompact = isShortLayout && !hasSidePanel;
  const skipButton = <Button variant="link" label={t('editor.skip')} onPress={skip.run} />;
  const secondaryButton = <Button variant="outline" {...secondaryAction} />;
  const rewritingControls = (
    <>
      <DraftSettings draft={draft} onChange={rewriting.changeSettings} />
      <DraftTools draft={draft} contact={contacts[0]} meeting={meeting} rewriting={rewriting} />
    </>
  );
  const side = (
    <>
      {contacts.map((contact, index) => (
        <RecipientRow
          key={contact.id}
          contact={contact}
          trailing={index === 0 && !isTextLarge && skipButton}
        />
      ))}
      {!isCompact && rewritingControls}
      {hasSidePanel && contacts.length === 1 && (
        <>
          <CompanyCard contact={contacts[0]} />
          <PrivateNoteCard notes={contacts[0].notes} />
        </>
      )}
    </>
  );
  const footer = isKeyboardVisible ? (
    <Button variant="outline" label={t('actions.done')} onPress={Keyboard.dismiss} />
  ) : (
    <>
      {copyNotice || (!isCompact && notice)}
      <Button {...mainAction} />
      {!isCompact && secondaryButton}
    </>
  );

  return (
    <Screen maxWidth={maxWidth} footer={<Columns>{footer}</Columns>} {...screenProps}>
      {isCompact && notice}
      <DeliveryErrorBanner followUpId={draft.id} onMarkSent={markSent.run} />
      <ErrorBanner error={saveError} onRetry={retrySave.run} />
      <Columns side={side}>
        <DraftFields draft={draft} isReadOnly={rewriting.isRewriting} onEdit={editText} />
        {isCompact && rewritingControls}
        {isCompact && secondaryButton}
        {isTextLarge && skipButton}
      </Columns>
      {sheets}
    </Screen>
  );
}
