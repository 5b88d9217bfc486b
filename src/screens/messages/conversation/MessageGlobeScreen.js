import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../theme/tokens';
import { GlobeWithControls } from '../../events/globe/GlobeWithControls';
import { useEventText } from '../../events/useEventText';

const MAX_GLOBE_SIZE = 460;

/** A globe from a chat at full size, with its events as a list. */
export function MessageGlobeScreen({ navigation, route }) {
  const { t } = useTranslation('events');
  const { formatSummary } = useEventText();
  const size = Math.min(useWindowDimensions().width - 2 * SPACING.lg, MAX_GLOBE_SIZE);
  const { title, events } = route.params;
  const openStreetMap = (event) => navigation.navigate('StreetMap', { event });

  return (
    <Screen title={title}>
      <GlobeWithControls events={events} size={size} onSelectEvent={openStreetMap} />
      <Text variant="caption" color="textSecondary" align="center">
        {t('globe.hint')}
      </Text>
      <Card variant="list">
        {events.map((event) => (
          <ListRow
            key={event.id}
            icon="map-marker-outline"
            title={event.name}
            subtitle={formatSummary(event)}
            onPress={() => openStreetMap(event)}
          />
        ))}
      </Card>
    </Screen>
  );
}
