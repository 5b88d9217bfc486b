import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { VirtualList } from '../../../components/VirtualList';
import { SPACING } from '../../../theme/tokens';
import { useOpenContacts } from '../../contacts/useOpenContacts';
import { useClusterColors } from './useClusterColors';

/** The map's legend and its text equivalent. */
export function ClusterSheet({ clusters, getClusterName, getClusterIcon, onClose }) {
  const { t } = useTranslation('network');
  const getColor = useClusterColors();
  const openContacts = useOpenContacts();

  function handlePress(cluster) {
    onClose();
    openContacts(
      getClusterName(cluster),
      cluster.nodes.map(({ contact }) => contact),
    );
  }

  return (
    <Sheet title={t('map.title')} isScrollable={false} onClose={onClose}>
      <View style={styles.legend}>
        <Badge icon="circle" label={t('map.legend.contact')} />
        <Badge icon="circle-outline" label={t('map.legend.quiet')} />
        <Badge icon="rhombus-outline" label={t('map.legend.bridge')} />
      </View>
      <VirtualList
        keyExtractor={({ key }) => `cluster:${key}`}
        data={clusters}
        renderItem={({ item: cluster }) => (
          <ListRow
            leading={
              <Icon
                name={getClusterIcon(cluster) ?? 'circle-medium'}
                color={getColor(cluster.colorIndex)}
              />
            }
            title={getClusterName(cluster)}
            value={t('contactCount', { count: cluster.nodes.length })}
            onPress={() => handlePress(cluster)}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
