import { CARD_GRADIENTS } from '@metwell/core/card/cardStyles';
import { formatCardSubtitle } from '@metwell/core/card/publishedCard';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Text } from '../../components/Text';
import { useIsTextLarge } from '../../hooks/useTextScale';
import { RADIUS, SPACING } from '../../theme/tokens';

const GRADIENT_START = { x: 0, y: 0 };
const GRADIENT_END = { x: 1, y: 1 };

/** A member's card in their colour and layout. `children` go below the name. */
export function CardFace({ card, children }) {
  const isTextLarge = useIsTextLarge();
  const isCentered = card.layout === 'centered';
  const isBold = card.layout === 'bold';
  const align = isCentered ? 'center' : 'start';
  const subtitle = formatCardSubtitle(card);

  return (
    <LinearGradient
      colors={CARD_GRADIENTS[card.color]}
      start={GRADIENT_START}
      end={GRADIENT_END}
      style={styles.card}
    >
      <View style={[styles.header, isCentered && styles.centeredHeader]}>
        <View style={isCentered ? styles.centeredTexts : styles.texts}>
          <Text variant={isBold && !isTextLarge ? 'display' : 'title'} color="onHero" align={align}>
            {card.name}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="caption" color="onHero" align={align}>
              {subtitle}
            </Text>
          )}
        </View>
        {!isBold && !isTextLarge && <Avatar name={card.name} size={48} />}
      </View>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, padding: 20, borderRadius: RADIUS.panel, overflow: 'hidden' },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  centeredHeader: { flexDirection: 'column-reverse' },
  texts: { flex: 1 },
  centeredTexts: { alignSelf: 'stretch' },
});
