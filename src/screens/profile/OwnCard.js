import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { selectIsCardPublished, selectPublishedCard } from '../../store/account/ownCard';
import { selectIsOffline } from '../../store/sync/syncSelectors';
import { RADIUS, SPACING } from '../../theme/tokens';
import { CardCode, CodeFrame } from './CardCode';
import { CardFace } from './CardFace';
import { LargeCodeSheet } from './LargeCodeSheet';
import { useCardUrl } from './useCardUrl';

const LINK_CODE_SIZE = 192;
// A vCard has more modules than a link, so its code is drawn larger.
const VCARD_CODE_SIZE = 240;
const SKELETON_SIZE = LINK_CODE_SIZE - SPACING.xxl;

/** The user's card with its code: the link's, or the vCard's while the link is out of reach. */
export function OwnCard({ onPublish }) {
  const { t } = useTranslation('account');
  const card = useSelector(selectPublishedCard);
  const isPublished = useSelector(selectIsCardPublished);
  const { url, error, refresh } = useCardUrl();
  const isVcard = useSelector(selectIsOffline) || Boolean(error);
  const [isEnlarged, setIsEnlarged] = useState(false);

  function renderCode() {
    if (!isPublished) {
      return (
        <CodeFrame size={LINK_CODE_SIZE}>
          <Icon name="qrcode" size={96} />
          <Button label={t('code.create')} onPress={onPublish} />
        </CodeFrame>
      );
    }
    if (!url && !isVcard) {
      return (
        <CodeFrame size={LINK_CODE_SIZE}>
          <Skeleton>
            <SkeletonBlock width={SKELETON_SIZE} height={SKELETON_SIZE} radius={RADIUS.badge} />
          </Skeleton>
        </CodeFrame>
      );
    }
    return (
      <Touchable aria-label={t('code.enlarge')} onPress={() => setIsEnlarged(true)}>
        <CardCode
          card={card}
          url={isVcard ? null : url}
          size={isVcard ? VCARD_CODE_SIZE : LINK_CODE_SIZE}
        />
      </Touchable>
    );
  }

  return (
    <>
      <CardFace card={card}>
        {renderCode()}
        {isPublished && (
          <Text variant="small" weight={500} color="onHero" align="center">
            {isVcard ? t('code.vcardCaption') : t('code.linkCaption')}
          </Text>
        )}
      </CardFace>
      <ErrorBanner error={error} onRetry={refresh} />
      {isEnlarged && (
        <LargeCodeSheet
          card={card}
          url={url}
          isVcardPreferred={isVcard}
          onClose={() => setIsEnlarged(false)}
        />
      )}
    </>
  );
}
