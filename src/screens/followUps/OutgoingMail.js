import { getTextDirection } from '@metwell/core/languages';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatters } from '../../hooks/useFormatters';
import { selectOutboxEntry } from '../../store/followUps/followUpSelectors';
import { removeOutboxEntry } from '../../store/followUps/sendThunks';
import { selectIsOffline } from '../../store/sync/syncSelectors';
import { FORM_MAX_WIDTH } from '../../theme/tokens';
import { RecipientRow } from './RecipientRow';
import { useRecipients } from './useRecipients';

function QueueBanner({ followUpId }) {
  const { t } = useTranslation('followUps');
  const dispatch = useDispatch();
  const isOffline = useSelector(selectIsOffline);
  // After an attempt the server may have the mail, so it can no longer be withdrawn.
  const isAttempted = useSelector((state) => selectOutboxEntry(state, followUpId)?.isAttempted);
  const cancel = useAsyncAction(() => dispatch(removeOutboxEntry(followUpId)));

  return (
    <Banner
      tone="warning"
      icon="clock-outline"
      message={isOffline ? t('status.queuedOffline') : t('status.queued')}
      action={!isAttempted && { label: t('send.withdraw'), onPress: cancel.run }}
    />
  );
}

/** A mail that is queued or sent, and so can no longer be edited. */
export function OutgoingMail({ followUp, title }) {
  const { t, i18n } = useTranslation('followUps');
  const { formatDate } = useFormatters();
  const contacts = useRecipients(followUp);
  const align =
    getTextDirection(followUp.locale) === getTextDirection(i18n.language) ? 'start' : 'end';

  return (
    <Screen title={title} maxWidth={FORM_MAX_WIDTH}>
      {followUp.sentAt ? (
        <Banner
          tone="success"
          icon="check"
          message={t('status.sentAt', { time: formatDate(followUp.sentAt, 'dateTime') })}
        />
      ) : (
        <QueueBanner followUpId={followUp.id} />
      )}
      {contacts.map((contact) => (
        <RecipientRow key={contact.id} contact={contact} />
      ))}
      <Card>
        <Text variant="section" align={align} selectable>
          {followUp.subject}
        </Text>
        <Text align={align} selectable>
          {followUp.body}
        </Text>
      </Card>
    </Screen>
  );
}
