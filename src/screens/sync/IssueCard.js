import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useConfirm } from '../../components/ConfirmProvider';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { discardOperations } from '../../store/sync/syncThunks';

/** Blocked `operations`, which can be discarded. `action` is `{ label, createThunk }`. */
export function IssueCard({ name, description, operations, action }) {
  const { t } = useTranslation('sync');
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const resolution = useAsyncAction(() => dispatch(action.createThunk()));
  const removal = useAsyncAction(async () => {
    const question = {
      title: t('removal.title'),
      message: t('removal.message'),
      confirmLabel: t('actions.discard'),
      isDestructive: true,
    };
    if (await confirm(question)) await dispatch(discardOperations(operations));
  });

  return (
    <Card variant="list">
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={description}
        trailing={
          <IconButton
            icon="trash-can-outline"
            color="textSecondary"
            label={t('removal.label', { name })}
            onPress={removal.run}
          />
        }
      />
      {action && (
        <View style={styles.action}>
          <Button variant="link" label={action.label} onPress={resolution.run} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ action: { alignItems: 'flex-end' } });
