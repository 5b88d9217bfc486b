import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { useConfirm } from '../../../components/ConfirmProvider';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useFormatters } from '../../../hooks/useFormatters';
import { removeOutgoingMessage, retryFailedMessages } from '../../../store/messages/outbox';
import { SPACING } from '../../../theme/tokens';

const STATE_ICONS = { sending: 'clock-outline', sent: 'check' };

function FailureStatus({ message }) {
  const { t } = useTranslation('messages');
  const confirm = useConfirm();
  const getErrorMessage = useErrorMessage();
  const { run: runThunk } = useAsyncAction(useDispatch());

  async function handleDelete() {
    const question = {
      title: t('thread.deleteTitle'),
      confirmLabel: t('actions.delete'),
      isDestructive: true,
    };
    if (await confirm(question)) await runThunk(removeOutgoingMessage(message.id));
  }

  return (
    <View role="alert">
      <View style={styles.failure}>
        <Badge tone="error" icon="alert-circle-outline" label={t('thread.failed')} />
        <Button variant="link" label={t('actions.delete')} onPress={handleDelete} />
        <Button
          variant="link"
          label={t('actions.retry')}
          onPress={() => runThunk(retryFailedMessages(message.peerId))}
        />
      </View>
      <Text variant="small" weight={500} color="textSecondary" align="end">
        {getErrorMessage({ reason: message.errorReason })}
      </Text>
    </View>
  );
}

/** The line below a group of messages: its time and, for the user's own, its delivery state. */
export function MessageStatus({ message, isOwn }) {
  const { t } = useTranslation('messages');
  const { formatDate } = useFormatters();
  if (message.state === 'failed') return <FailureStatus message={message} />;
  const time = formatDate(message.sentAt, 'time');

  return (
    <View style={styles.status}>
      {isOwn && <Icon name={STATE_ICONS[message.state]} size={14} color="textSecondary" />}
      <Text variant="small" weight={500} color="textSecondary">
        {isOwn ? t(`thread.${message.state}`, { time }) : time}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, padding: SPACING.xs },
  failure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
  },
});
