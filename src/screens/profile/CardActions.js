import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { ActionTile, ActionTileRow } from '../../components/ActionTile';
import { useToast } from '../../components/ToastProvider';
import { useAdapters } from '../../hooks/useAdapters';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { loadCardUrl } from '../../store/account/cardLink';
import { WalletTile } from './WalletTile';
import { WatchTile } from './WatchTile';

/** `runWhenPublished(action)` first asks what to publish, if the user has never shared the card. */
export function CardActions({ runWhenPublished }) {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const showToast = useToast();
  const { browser, clipboard } = useAdapters();

  const copy = useAsyncAction(async () => {
    await clipboard.copyText(await dispatch(loadCardUrl()));
    showToast({ message: t('me.linkCopied') });
  });
  const share = useAsyncAction(async () => {
    const url = await dispatch(loadCardUrl());
    // Some desktop browsers have no share sheet; the others reject with AbortError on Cancel.
    await browser.shareText(url).catch((error) => error.name !== 'AbortError' && copy.run());
  });

  return (
    <ActionTileRow>
      <ActionTile
        icon="export-variant"
        label={t('actions.share')}
        isLoading={share.isPending}
        onPress={() => runWhenPublished(share.run)}
      />
      <ActionTile
        icon="link"
        label={t('me.copyLink')}
        isLoading={copy.isPending}
        onPress={() => runWhenPublished(copy.run)}
      />
      <WalletTile runWhenPublished={runWhenPublished} />
      <WatchTile runWhenPublished={runWhenPublished} />
    </ActionTileRow>
  );
}
