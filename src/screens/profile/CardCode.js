import { CARD_GRADIENTS } from '@metwell/core/card/cardStyles';
import { formatCompactVcard } from '@metwell/core/card/publishedCard';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { ThemeProvider } from '../../theme/ThemeProvider';
import { LIGHT_COLORS, RADIUS, SPACING } from '../../theme/tokens';

// The rest of the frame is the quiet zone that scanners need.
const CODE_SIZE_RATIO = 0.82;

/** The white square of a code. It is light in both themes, because scanners expect dark on light. */
export function CodeFrame({ size, children, ...props }) {
  return (
    <View style={[styles.frame, { minWidth: size, minHeight: size }]} {...props}>
      <ThemeProvider isDark={false}>{children}</ThemeProvider>
    </View>
  );
}

/** The QR code of `url`, or without a `url` of the card's vCard. */
export function CardCode({ card, url, size }) {
  const { t } = useTranslation('account');
  return (
    <CodeFrame
      size={size}
      accessible
      role="img"
      aria-label={url ? t('code.linkLabel') : t('code.vcardLabel')}
    >
      <QRCode
        value={url ?? formatCompactVcard(card)}
        size={size * CODE_SIZE_RATIO}
        color={CARD_GRADIENTS[card.color][0]}
        ecl="L"
      />
    </CodeFrame>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: LIGHT_COLORS.surface,
  },
});
