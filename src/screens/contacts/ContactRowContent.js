import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useIsTextLarge } from '../../hooks/useTextScale';
import { SPACING } from '../../theme/tokens';
import { describeContact } from './describeContact';

/** A contact's avatar, name, `badge` and description, for a parent that lays them out as a row. */
export function ContactRowContent({ contact, badge }) {
  const description = describeContact(contact);
  const lineCount = useIsTextLarge() ? undefined : 2;
  return (
    <>
      <Avatar name={contact.fullName} />
      <View style={styles.texts}>
        <View style={styles.firstLine}>
          <View style={styles.nameLine}>
            <Text variant="row" numberOfLines={lineCount} style={styles.name}>
              {contact.fullName}
            </Text>
            {contact.priority && <Icon name="star" size={15} color="warning" />}
          </View>
          {badge}
        </View>
        {description !== '' && (
          <Text variant="caption" color="textSecondary" numberOfLines={lineCount}>
            {description}
          </Text>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: 1 },
  // The badge moves below a name that leaves it no room.
  firstLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    minHeight: 23,
  },
  nameLine: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  name: { flexShrink: 1 },
});
