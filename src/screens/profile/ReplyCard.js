import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useToast } from '../../components/ToastProvider';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useUndoableSave } from '../../hooks/useUndoableSave';
import { acceptCardReply, selectMatchingContact } from '../../store/account/receivedCards';
import { deleteRecord } from '../../sync/changes';
import { PersonRow } from '../messages/PersonRow';
import { CardAddresses } from './CardAddresses';

/** A reply is unverified, so it changes an existing contact only if the user chooses to merge. */
export function ReplyCard({ reply }) {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const saveWithUndo = useUndoableSave();
  const { formatDate } = useFormatters();
  const duplicate = useSelector((state) => selectMatchingContact(state, { card: reply }));

  const dismiss = useAsyncAction(() =>
    saveWithUndo([deleteRecord('cardReplies', reply)], t('received.dismissed')),
  );
  const accept = useAsyncAction(async (duplicateId) => {
    const contactId = await dispatch(acceptCardReply(reply, duplicateId));
    showToast({
      message: t('received.added', { name: reply.fullName }),
      action: {
        label: t('received.view'),
        onPress: () => navigation.navigate('ContactDetail', { contactId }),
      },
    });
  });

  return (
    <Card>
      <PersonRow
        person={{ ...reply, name: reply.fullName }}
        trailing={
          <IconButton
            icon="close"
            color="textSecondary"
            label={t('received.dismiss')}
            onPress={dismiss.run}
          />
        }
        style={styles.header}
      />
      <CardAddresses card={reply} color="text" />
      <Text variant="caption" color="textSecondary">
        {[formatDate(reply.createdAt), reply.note].filter(Boolean).join(' · ')}
      </Text>
      {duplicate ? (
        <>
          <Button
            variant="outline"
            label={t('received.merge', { name: duplicate.fullName })}
            onPress={() => accept.run(duplicate.id)}
          />
          <Button variant="link" label={t('received.keepBoth')} onPress={accept.run} />
        </>
      ) : (
        <Button
          variant="outline"
          icon="account-plus"
          label={t('received.accept')}
          onPress={accept.run}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ header: { paddingVertical: 0 } });
