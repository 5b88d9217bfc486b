import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { OfflineBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useConfirm } from '../../components/ConfirmProvider';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { isolateLeftToRight, Text } from '../../components/Text';
import { useToast } from '../../components/ToastProvider';
import { useAdapters } from '../../hooks/useAdapters';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { loadCardUrl, replaceCardUrl, selectCardUrl } from '../../store/account/cardLink';
import { publishCardFields, selectCardOwner } from '../../store/account/ownCard';
import { selectIsOffline } from '../../store/sync/syncSelectors';
import { FORM_MAX_WIDTH } from '../../theme/tokens';
import { PublishedFieldSwitches } from './PublishedFieldSwitches';

export function CardSharingScreen() {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const showToast = useToast();
  const { browser } = useAdapters();
  const { card } = useSelector(selectCardOwner);
  const url = useSelector(selectCardUrl);
  const isOffline = useSelector(selectIsOffline);

  const publish = useAsyncAction((fields) => dispatch(publishCardFields(fields)));
  const openPage = useAsyncAction(async () => browser.openUrl(await dispatch(loadCardUrl())));
  const replaceLink = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: t('sharing.replaceTitle'),
      message: t('sharing.replaceMessage'),
      confirmLabel: t('sharing.replaceConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await dispatch(replaceCardUrl());
    showToast({ message: t('sharing.replaced') });
  });

  return (
    <Screen title={t('sharing.title')} maxWidth={FORM_MAX_WIDTH}>
      <OfflineBanner message={t('sharing.offline')} />
      <Text color="textSecondary">{t('publish.message')}</Text>
      <PublishedFieldSwitches value={card.publishedFields ?? []} onChange={publish.run} />
      <SectionHeader title={t('sharing.link')} />
      {url && (
        <Card variant="filled">
          <Text variant="caption">{isolateLeftToRight(url)}</Text>
        </Card>
      )}
      <Button
        variant="outline"
        icon="open-in-new"
        label={t('sharing.open')}
        isDisabled={isOffline}
        isLoading={openPage.isPending}
        onPress={openPage.run}
      />
      <Button
        variant="danger"
        icon="link-off"
        label={t('sharing.replace')}
        isDisabled={isOffline}
        isLoading={replaceLink.isPending}
        onPress={replaceLink.run}
      />
    </Screen>
  );
}
