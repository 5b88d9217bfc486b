import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { openConversation } from '../../../store/messages/outbox';
import { SPACING } from '../../../theme/tokens';

/** Replaces the composer until the user accepts a request. */
export function RequestActions({ peer, onBlock, onReport }) {
  const { t } = useTranslation('messages');
  const dispatch = useDispatch();
  const acceptance = useAsyncAction(() => dispatch(openConversation(peer.id)));

  return (
    <>
      <Text variant="caption" color="textSecondary" align="center">
        {t('requests.notice', { name: peer.name })}
      </Text>
      <Button
        label={t('requests.accept')}
        isLoading={acceptance.isPending}
        onPress={acceptance.run}
      />
      <View style={styles.actions}>
        <Button variant="link" icon="cancel" label={t('block.action')} onPress={onBlock} />
        <Button variant="link" icon="flag-outline" label={t('report.action')} onPress={onReport} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    columnGap: SPACING.lg,
  },
});
