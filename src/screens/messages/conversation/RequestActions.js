import { formatCardSubtitle } from '@metwell/core/card/publishedCard';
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
  const role = formatCardSubtitle(peer);

  return (
    <>
      <View>
        {Boolean(role) && (
          <Text variant="label" align="center" numberOfLines={2}>
            {role}
          </Text>
        )}
        <Text variant="caption" color="textSecondary" align="center">
          {t('requests.notice', { name: peer.name })}
        </Text>
      </View>
      <Button
        label={t('requests.accept')}
        isLoading={acceptance.isPending}
        onPress={acceptance.run}
      />
      <View style={styles.actions}>
        <Button
          variant="outline"
          label={t('block.action')}
          onPress={onBlock}
          style={styles.action}
        />
        <Button
          variant="danger"
          label={t('report.action')}
          onPress={onReport}
          style={styles.action}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1, minWidth: '45%' },
});
