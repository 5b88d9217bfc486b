import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Banner, OfflineBanner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { useActiveTier } from '../../hooks/useActiveTier';
import { selectIsCardPublished } from '../../store/account/ownCard';
import { selectReceivedCardCount } from '../../store/account/receivedCardSelectors';
import { FORM_MAX_WIDTH } from '../../theme/tokens';
import { LanguageRow } from '../settings/LanguageRow';
import { CardActions } from './CardActions';
import { OwnCard } from './OwnCard';
import { PublishSheet } from './PublishSheet';

export function MeScreen({ navigation }) {
  const { t } = useTranslation('account');
  const tier = useActiveTier();
  const isPublished = useSelector(selectIsCardPublished);
  const receivedCardCount = useSelector(selectReceivedCardCount);
  const [publishRequest, setPublishRequest] = useState(null);

  function runWhenPublished(action) {
    if (isPublished) action();
    else setPublishRequest({ onPublished: action });
  }

  const sharingAction = {
    icon: 'eye',
    label: t('sharing.title'),
    onPress: () => navigation.navigate('CardSharing'),
  };
  const editAction = {
    icon: 'pencil',
    label: t('editor.title'),
    onPress: () => navigation.navigate('CardEditor'),
  };

  return (
    <Screen
      title={t('me.title')}
      maxWidth={FORM_MAX_WIDTH}
      leading={{
        icon: 'cog',
        label: t('settings.title'),
        onPress: () => navigation.navigate('Settings'),
      }}
      actions={isPublished ? [sharingAction, editAction] : [editAction]}
    >
      {receivedCardCount > 0 && (
        <Banner
          tone="accent"
          icon="card-account-details-outline"
          message={t('received.waiting', { count: receivedCardCount })}
          action={{
            label: t('received.review'),
            onPress: () => navigation.navigate('ReceivedCards'),
          }}
        />
      )}
      <OwnCard onPublish={() => setPublishRequest({})} />
      <OfflineBanner message={t('me.offline')} />
      <CardActions runWhenPublished={runWhenPublished} />
      <Card variant="list">
        <ListRow
          icon="seal-variant"
          title={t('me.plan')}
          value={t(`tiers.${tier}`)}
          onPress={() => navigation.navigate('Subscription')}
        />
        <ListRow
          icon="cloud-sync"
          title={t('me.integrations')}
          onPress={() => navigation.navigate('Integrations')}
        />
        <LanguageRow />
        <ListRow
          icon="shield"
          title={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </Card>
      {publishRequest && (
        <PublishSheet {...publishRequest} onClose={() => setPublishRequest(null)} />
      )}
    </Screen>
  );
}
