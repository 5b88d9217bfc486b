import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/tokens';
import { Button } from './Button';
import { Text } from './Text';

/** `detail` is a caption at the end; `action` is `{ label, icon?, onPress }`. */
export function SectionHeader({ title, detail, action, style }) {
  return (
    <View style={[styles.header, style]}>
      <Text role="heading" aria-level={2} variant="section" style={styles.title}>
        {title}
      </Text>
      {Boolean(detail) && (
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      )}
      {action && <Button variant="link" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  title: { flexGrow: 1, flexShrink: 1 },
});
