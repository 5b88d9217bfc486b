import { formatLinkLabel } from '@metwell/core/card/publishedCard';
import { formatPhoneNumber } from '@metwell/core/phoneNumbers';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { formatAddress, Text } from '../../components/Text';
import { useIsTextLarge } from '../../hooks/useTextScale';
import { SPACING } from '../../theme/tokens';

/** The e-mail address, phone number and links of a card or a reply. */
export function CardAddresses({ card: { email, phone, links = [], layout }, color = 'onHero' }) {
  const isTextLarge = useIsTextLarge();
  const addresses = [
    { icon: 'email-outline', text: email },
    { icon: 'phone-outline', text: formatPhoneNumber(phone) },
    ...links.map((link) => ({ icon: 'link-variant', text: formatLinkLabel(link) })),
  ].filter(({ text }) => text);
  if (addresses.length === 0) return null;

  return (
    <View style={styles.list}>
      {addresses.map(({ icon, text }, index) => (
        <View key={index} style={[styles.row, layout === 'centered' && styles.centeredRow]}>
          {!isTextLarge && <Icon name={icon} size={16} color={color} />}
          <Text variant="caption" color={color} style={styles.text}>
            {formatAddress(text)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  centeredRow: { justifyContent: 'center' },
  text: { flexShrink: 1, minWidth: 0 },
});
