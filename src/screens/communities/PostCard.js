import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { SPACING } from '../../theme/tokens';
import { LinkedText } from '../messages/LinkedText';
import { PersonRow } from '../messages/PersonRow';

export function PostCard({ post, onOpenMenu, children }) {
  const { t } = useTranslation('communities');
  const { formatDate, formatDay } = useFormatters();
  if (post.removed) return <Banner icon="shield-outline" message={t('post.removed')} />;

  const timeText = [formatDay(post.createdAt), formatDate(post.createdAt, 'time')].join(' · ');
  const menuButton = onOpenMenu && (
    <IconButton
      icon="dots-horizontal"
      color="textSecondary"
      label={t('post.options', { name: post.author.name })}
      onPress={onOpenMenu}
    />
  );
  return (
    <Card>
      <PersonRow person={post.author} trailing={menuButton} style={styles.author} />
      <LinkedText text={post.text} />
      <Text variant="small" weight={500} color="textSecondary">
        {timeText}
      </Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  author: { paddingVertical: 0, marginTop: -SPACING.xs, marginEnd: -SPACING.sm },
});
