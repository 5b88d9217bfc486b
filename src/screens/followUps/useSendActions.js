import { mailContentSchema } from '@metwell/core/drafts/draftSchemas';
import uniq from 'lodash/uniq';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { useConfirm } from '../../components/ConfirmProvider';
import { useToast } from '../../components/ToastProvider';
import { useAdapters } from '../../hooks/useAdapters';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { queueMail } from '../../store/followUps/sendThunks';
import { selectIsOffline } from '../../store/sync/syncSelectors';
import { AddEmailSheet } from './AddEmailSheet';
import { OutcomeNotice } from './OutcomeNotice';
import { SendSheet } from './SendSheet';

/**
 * The ways to send `draft`. Each one stores the text first, so the record holds what was sent.
 * Returns the props of two `Button`s, the notice that follows a copy, and the sheets to render.
 */
export function useSendActions({ draft, contacts, saveDraft, onSent, onQueued }) {
  const { t } = useTranslation('followUps');
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const showToast = useToast();
  const { clipboard, mailComposer } = useAdapters();
  const isOffline = useSelector(selectIsOffline);
  const [openSheet, setOpenSheet] = useState(null);
  const [isCopied, setIsCopied] = useState(false);
  const closeSheet = () => setOpenSheet(null);

  const { subject, body } = draft;
  const recipients = uniq(contacts.map(({ emails }) => emails[0]));
  const contactWithoutEmail = contacts.find(({ emails }) => emails.length === 0);
  const isDisabled = !mailContentSchema.safeParse(draft).success;

  const confirmSent = () =>
    confirm({
      title: t('send.didSendTitle'),
      message: t('send.didSendMessage'),
      confirmLabel: t('send.didSend'),
      cancelLabel: t('send.didNotSend'),
    });

  const openMailApp = useAsyncAction(async () => {
    await saveDraft();
    const outcome = await mailComposer.composeMail({ recipients, subject, body });
    if (outcome === 'unavailable') showToast({ tone: 'warning', message: t('send.noMailApp') });
    if (outcome === 'cancelled') showToast({ tone: 'warning', message: t('send.cancelled') });
    if (outcome === 'sent' || (outcome === 'unknown' && (await confirmSent()))) await onSent();
  });

  const copyText = useAsyncAction(async () => {
    await clipboard.copyText(body);
    await saveDraft();
    setIsCopied(true);
  });

  async function sendWithService({ shouldCopySender }) {
    await saveDraft();
    await dispatch(
      queueMail({ followUpId: draft.id, recipients, subject, body, shouldCopySender }),
    );
    closeSheet();
    const name = contacts[0].fullName;
    onQueued(isOffline ? t('send.queued', { name }) : t('send.onItsWay', { name }));
  }

  if (contactWithoutEmail) {
    return {
      mainAction: {
        icon: 'email-plus-outline',
        label: t('send.addEmail'),
        onPress: () => setOpenSheet('addEmail'),
      },
      secondaryAction: { icon: 'content-copy', label: t('send.copyText'), onPress: copyText.run },
      copyNotice: isCopied && (
        <OutcomeNotice
          message={t('states.copied')}
          action={{ label: t('send.markSent'), onPress: onSent }}
        />
      ),
      sheets: openSheet === 'addEmail' && (
        <AddEmailSheet contact={contactWithoutEmail} onClose={closeSheet} />
      ),
    };
  }
  return {
    mainAction: {
      icon: 'send',
      label: t('send.openMailApp'),
      isDisabled,
      onPress: openMailApp.run,
    },
    secondaryAction: {
      label: t('send.withService'),
      isDisabled,
      onPress: () => setOpenSheet('send'),
    },
    sheets: openSheet === 'send' && (
      <SendSheet
        recipients={recipients}
        isEdited={draft.isEdited}
        onSend={sendWithService}
        onClose={closeSheet}
      />
    ),
  };
}
