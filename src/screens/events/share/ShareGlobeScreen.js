import { DEFAULT_LINK_EXPIRY_DAYS } from '@metwell/core/events/globeEvents';
import { MAX_VIDEO_STOPS } from '@metwell/core/events/sharing/videoTimeline';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '../../../components/Banner';
import { Screen } from '../../../components/Screen';
import { SelectField } from '../../../components/SelectField';
import { Text } from '../../../components/Text';
import { FORM_MAX_WIDTH } from '../../../theme/tokens';
import { PeriodChips } from '../globe/PeriodChips';
import { EventChecklist } from './EventChecklist';
import { FormatPicker } from './FormatPicker';
import { ShareButton } from './ShareButton';
import { SharePreview } from './SharePreview';
import { useExpiryOptions } from './useExpiryOptions';
import { useSharedEvents } from './useSharedEvents';

export function ShareGlobeScreen({ navigation, route }) {
  const { t } = useTranslation('events');
  const expiryOptions = useExpiryOptions();
  const [period, setPeriod] = useState(route.params.period);
  const [format, setFormat] = useState('picture');
  const [expiryDays, setExpiryDays] = useState(DEFAULT_LINK_EXPIRY_DAYS);
  const selection = useSharedEvents(period, format);
  const isLink = format === 'link';

  // The key drops the previous format's error, whose Retry would otherwise share in the new format.
  const footer = (
    <ShareButton
      key={format}
      format={format}
      period={period}
      selection={selection}
      expiryDays={expiryDays}
    />
  );

  return (
    <Screen
      title={t('share.title')}
      leading="close"
      actions={[
        {
          icon: 'link-variant',
          label: t('links.title'),
          onPress: () => navigation.navigate('SharedLinks'),
        },
      ]}
      maxWidth={FORM_MAX_WIDTH}
      footer={footer}
    >
      <OfflineBanner message={t('globe.offline')} />
      <FormatPicker value={format} onChange={setFormat} />
      <SharePreview events={selection.sharedEvents} period={period} format={format} />
      <PeriodChips value={period} onChange={setPeriod} />
      <Text variant="caption" color="textSecondary">
        {t(isLink ? 'share.linkPrivacy' : 'share.filePrivacy')}
      </Text>
      {format === 'video' && selection.sharedEvents.length > MAX_VIDEO_STOPS && (
        <Text variant="caption" color="textSecondary">
          {t('share.videoLimit', { total: MAX_VIDEO_STOPS })}
        </Text>
      )}
      {isLink && (
        <SelectField
          label={t('links.expiry')}
          options={expiryOptions}
          value={expiryDays}
          onChange={setExpiryDays}
        />
      )}
      <EventChecklist period={period} selection={selection} />
    </Screen>
  );
}
