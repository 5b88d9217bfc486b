import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import {
  selectDraftSources,
  selectFailedFollowUps,
  selectQueuedEntries,
  selectWaitingFollowUps,
} from '../../store/followUps/followUpSelectors';
import { SPACING } from '../../theme/tokens';

function selectLatestEventName(state) {
  const [latestDraft] = selectWaitingFollowUps(state);
  return latestDraft && selectDraftSources(state, latestDraft).event?.name;
}

/** The entry to the waiting drafts. It renders nothing when no mail is waiting or queued. */
export function FollowUpsBanner({ style }) {
  const { t } = useTranslation('followUps');
  const navigation = useNavigation();
  const waitingCount = useSelector((state) => selectWaitingFollowUps(state).length);
  const failedCount = useSelector((state) => selectFailedFollowUps(state).length);
  const queuedCount = useSelector((state) => selectQueuedEntries(state).length);
  const eventName = useSelector(selectLatestEventName);

  if (waitingCount === 0) {
    const message = t('summary.queued', { count: queuedCount });
    return queuedCount > 0 && <Banner icon="clock-outline" message={message} style={style} />;
  }

  const origin = eventName ? t('banner.latestEvent', { event: eventName }) : t('banner.hint');
  return (
    <Card
      variant="hero"
      onPress={() => navigation.navigate('FollowUps')}
      style={[styles.card, style]}
    >
      <Icon name="email-arrow-right-outline" color="onHero" />
      <View style={styles.texts}>
        <Text variant="section" color="onHero">
          {t('banner.ready', { count: waitingCount })}
        </Text>
        <Text variant="caption" color="onHeroSecondary">
          {failedCount > 0 ? t('banner.failed', { count: failedCount }) : origin}
        </Text>
      </View>
      <Icon name="chevron-right" color="onHero" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
