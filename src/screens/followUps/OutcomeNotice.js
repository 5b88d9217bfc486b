import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { SPACING } from '../../theme/tokens';

/** The result of the last action. A toast would cover the recipient and expire too early. */
export function OutcomeNotice({ message, action }) {
  useAnnouncement(message);
  return (
    <View role="status" style={styles.notice}>
      <Icon name="check-circle" size={18} color="success" />
      <Text variant="caption" color="textSecondary" style={styles.message}>
        {message}
      </Text>
      {action && <Button variant="link" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
  },
  message: { flexGrow: 1, flexBasis: '40%' },
});
