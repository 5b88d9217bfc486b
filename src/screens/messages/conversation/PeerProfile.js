import { formatCardSubtitle } from '@metwell/core/card/publishedCard';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../theme/tokens';

/** Introduces the sender of a request, above their first message. */
export function PeerProfile({ peer }) {
  const subtitle = formatCardSubtitle(peer);
  return (
    <View style={styles.profile}>
      <Avatar name={peer.name} size={72} />
      <Text variant="header" align="center" style={styles.name}>
        {peer.name}
      </Text>
      {Boolean(subtitle) && (
        <Text variant="caption" color="textSecondary" align="center">
          {subtitle}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  profile: { alignItems: 'center', paddingVertical: SPACING.lg },
  name: { marginTop: SPACING.sm },
});
