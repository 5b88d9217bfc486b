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

/** Blocked `operations`, which can be discarded. `action` is `{ label, onPress }`, and `badge` sits beside it. */
export function IssueCard({ name, description, operations, badge, action }) {
  const { t } = useTranslation('sync');
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const resolution = useAsyncAction(() => action.onPress());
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
        <View style={styles.footer}>
          {badge}
          <Button
            variant="link"
            label={action.label}
            onPress={resolution.run}
            style={styles.button}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  button: { marginStart: 'auto' },
});
