import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CheckMark } from '../../../components/CheckMark';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { useEventText } from '../useEventText';

export function EventChecklist({ period, selection: { events, isShared, setShared } }) {
  const { t } = useTranslation('events');
  const { formatSummary } = useEventText();
  if (events.length === 0)
    return (
      <Text color="textSecondary" align="center">
        {t(`globe.empty.${period}`)}
      </Text>
    );

  const isAllShared = events.every(isShared);
  return (
    <View>
      <SectionHeader
        title={t('share.checklist')}
        action={{
          label: t(isAllShared ? 'share.selectNone' : 'share.selectAll'),
          onPress: () => setShared(events, !isAllShared),
        }}
      />
      {events.map((event) => (
        <ListRow
          key={event.id}
          role="checkbox"
          aria-checked={isShared(event)}
          title={event.name}
          subtitle={[!event.isAttended && t('status.planned'), formatSummary(event)]
            .filter(Boolean)
            .join(' · ')}
          trailing={<CheckMark isChecked={isShared(event)} />}
          onPress={() => setShared([event], !isShared(event))}
        />
      ))}
    </View>
  );
}
