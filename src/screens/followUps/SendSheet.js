import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';

import { Banner, OfflineBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { Sheet } from '../../components/Sheet';
import { SwitchRow } from '../../components/SwitchRow';
import { formatAddress, Text } from '../../components/Text';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import {
  selectMailAllowance,
  selectShouldCopySender,
} from '../../store/followUps/followUpSelectors';
import { selectUser } from '../../store/session/sessionSlice';

/** The confirmation before the sending service takes a mail. */
export function SendSheet({ recipients, isEdited, onSend, onClose }) {
  const { t } = useTranslation('followUps');
  const currentTime = useCurrentTime();
  const { email } = useSelector(selectUser);
  const { limit, remainingCount } = useSelector(
    (state) => selectMailAllowance(state, currentTime),
    shallowEqual,
  );
  const [shouldCopySender, setShouldCopySender] = useState(useSelector(selectShouldCopySender));
  const send = useAsyncAction(() => onSend({ shouldCopySender }));
  const allowanceText = t('send.allowance', { count: remainingCount, limit });
  const isLimitReached = remainingCount === 0;

  return (
    <Sheet
      title={t('send.withService')}
      onClose={onClose}
      footer={
        <Button
          icon="send"
          label={t('send.confirm')}
          isDisabled={isLimitReached}
          isLoading={send.isPending}
          onPress={send.run}
        />
      }
    >
      <Card variant="list">
        <ListRow
          icon="email-outline"
          title={t('send.to')}
          subtitle={recipients.map(formatAddress).join('\n')}
        />
        <ListRow icon="reply-outline" title={t('send.replyTo')} subtitle={formatAddress(email)} />
        <SwitchRow
          icon="content-copy"
          title={t('send.copyMe')}
          value={shouldCopySender}
          onChange={setShouldCopySender}
        />
      </Card>
      {isLimitReached ? (
        <Banner
          tone="warning"
          icon="clock-outline"
          message={t('errors.mailLimitReached', { limit })}
        />
      ) : (
        <>
          <ProgressBar fraction={remainingCount / limit} label={allowanceText} />
          <Text aria-hidden variant="caption" color="textSecondary">
            {allowanceText}
          </Text>
          <OfflineBanner message={isEdited ? t('send.offline') : t('status.queuedOffline')} />
        </>
      )}
    </Sheet>
  );
}
