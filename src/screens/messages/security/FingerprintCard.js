import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Card } from '../../../components/Card';
import { DIRECTION_STYLES } from '../../../components/directionStyles';
import { Text } from '../../../components/Text';
import { formatFingerprintCode } from '../../../domain/encryption/fingerprint';
import { useIsNarrowLayout } from '../../../hooks/useIsNarrowLayout';
import { useIsTextLarge } from '../../../hooks/useTextScale';
import { LIGHT_COLORS, SPACING } from '../../../theme/tokens';
import { CodeFrame } from '../../profile/CardCode';

const CODE_SIZE = 176;

export function FingerprintCard({ fingerprint, peerName }) {
  const { t } = useTranslation('messages');
  const isNarrow = useIsNarrowLayout();
  const groupStyle = [styles.group, useIsTextLarge() && styles.wideGroup];

  return (
    <Card variant="hero" style={styles.card}>
      <CodeFrame accessible role="img" aria-label={t('fingerprint.codeLabel', { name: peerName })}>
        <QRCode
          value={formatFingerprintCode(fingerprint)}
          size={CODE_SIZE}
          color={LIGHT_COLORS.navy}
        />
      </CodeFrame>
      {/* Both members must see the groups in one order, whatever their languages. */}
      <View dir="ltr" style={styles.digits}>
        {fingerprint.split(' ').map((group, index) => (
          <Text
            key={index}
            variant={isNarrow ? 'section' : 'header'}
            weight={600}
            color="onHero"
            align="center"
            style={groupStyle}
          >
            {group}
          </Text>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: SPACING.lg,
    paddingVertical: SPACING.xl,
    paddingHorizontal: SPACING.sm,
  },
  digits: {
    ...DIRECTION_STYLES.ltr,
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.xs,
    width: '100%',
    maxWidth: 320,
  },
  group: { width: '25%', fontVariant: ['tabular-nums'] },
  wideGroup: { width: '50%' },
});
