import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionTile, ActionTileRow } from '../../../components/ActionTile';
import { Card } from '../../../components/Card';
import { useConfirm } from '../../../components/ConfirmProvider';
import { ListRow } from '../../../components/ListRow';
import { OptionSheet } from '../../../components/OptionSheet';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text, isolateLeftToRight } from '../../../components/Text';
import { useToast } from '../../../components/ToastProvider';
import { useAdapters } from '../../../hooks/useAdapters';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useFormatters } from '../../../hooks/useFormatters';
import { useRevokeLinkMutation, useSetLinkExpiryMutation } from '../../../store/events/eventsApi';
import { useExpiryOptions } from './useExpiryOptions';

function LinkActions({ url }) {
  const { t } = useTranslation('events');
  const showToast = useToast();
  const { browser, clipboard } = useAdapters();
  const share = useAsyncAction(() => browser.shareText(url));
  const open = useAsyncAction(() => browser.openUrl(url));
  const copy = useAsyncAction(async () => {
    await clipboard.copyText(url);
    showToast({ message: t('states.copied') });
  });
  return (
    <ActionTileRow>
      <ActionTile icon="export-variant" label={t('actions.share')} onPress={share.run} />
      <ActionTile icon="content-copy" label={t('links.copy')} onPress={copy.run} />
      <ActionTile icon="eye-outline" label={t('links.view')} onPress={open.run} />
    </ActionTileRow>
  );
}

export function LinkCard({ link: { id: linkId, url, period, createdAt, expiresAt } }) {
  const { t } = useTranslation('events');
  const confirm = useConfirm();
  const showToast = useToast();
  const { formatDate, formatDay } = useFormatters();
  const expiryOptions = useExpiryOptions();
  const [isChoosingExpiry, setIsChoosingExpiry] = useState(false);
  const [setLinkExpiry] = useSetLinkExpiryMutation();
  const [revokeLink] = useRevokeLinkMutation();

  const changeExpiry = useAsyncAction((expiryDays) =>
    setLinkExpiry({ linkId, expiryDays }).unwrap(),
  );
  const revoke = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: t('links.revokeTitle'),
      message: t('links.revokeMessage'),
      confirmLabel: t('links.revokeConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await revokeLink({ linkId }).unwrap();
    showToast({ message: t('links.revoked') });
  });

  return (
    <Card>
      <SectionHeader title={t(`share.titles.${period}`)} detail={formatDay(createdAt)} />
      <Text variant="caption" color="textSecondary" numberOfLines={1} ellipsizeMode="middle">
        {isolateLeftToRight(url)}
      </Text>
      <LinkActions url={url} />
      <View>
        <ListRow
          icon="timer-sand"
          title={t('links.expiry')}
          value={expiresAt ? formatDate(expiresAt) : t('links.never')}
          isDisabled={changeExpiry.isPending}
          onPress={() => setIsChoosingExpiry(true)}
        />
        <ListRow
          isDestructive
          icon="link-variant-off"
          title={t('links.revoke')}
          trailing={null}
          isDisabled={revoke.isPending}
          onPress={revoke.run}
        />
      </View>
      <OptionSheet
        isVisible={isChoosingExpiry}
        title={t('links.expiry')}
        options={expiryOptions}
        onSelect={changeExpiry.run}
        onClose={() => setIsChoosingExpiry(false)}
      />
    </Card>
  );
}
