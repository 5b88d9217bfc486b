import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useIsTextLarge } from '../../hooks/useTextScale';
import { SPACING } from '../../theme/tokens';
import { SectorIcon } from './SectorIcon';

/** With `onPress` it is a list entry, whose description is cut to two lines or, if highlighted, omitted. */
export function CommunityCard({ community, isHighlighted = false, onPress, style }) {
  const { t } = useTranslation('communities');
  const isTextLarge = useIsTextLarge();
  const { name, description, sector, memberCount } = community;
  const [color, secondaryColor] = isHighlighted
    ? ['onHero', 'onHeroSecondary']
    : ['text', 'textSecondary'];
  const hasDescription = Boolean(description) && !(isHighlighted && onPress);

  return (
    <Card variant={isHighlighted ? 'hero' : 'outlined'} onPress={onPress} style={style}>
      <View style={styles.row}>
        {!isTextLarge && <SectorIcon sector={sector} />}
        <View style={styles.texts}>
          <Text variant={onPress ? 'section' : 'header'} color={color}>
            {name}
          </Text>
          <Text variant="caption" color={secondaryColor}>
            {[t(`sectors.${sector}`), t('memberCount', { count: memberCount })].join(' · ')}
          </Text>
        </View>
        {onPress && <Icon name="chevron-right" size={22} color={secondaryColor} />}
      </View>
      {hasDescription && (
        <Text variant="caption" color={secondaryColor} numberOfLines={onPress && 2}>
          {description}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
