import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListSkeleton, SkeletonBlock } from '../../../components/Skeleton';
import { SPACING } from '../../../theme/tokens';
import { NetworkStates } from '../NetworkStates';

export function MapStates({ children }) {
  const { t } = useTranslation('network');
  return (
    <NetworkStates
      emptyState={{ icon: 'orbit', title: t('map.emptyTitle'), message: t('map.emptyMessage') }}
      skeleton={
        <>
          <SkeletonBlock width={260} height={260} style={styles.disc} />
          <ListSkeleton rowCount={3} />
        </>
      }
    >
      {children}
    </NetworkStates>
  );
}

const styles = StyleSheet.create({ disc: { alignSelf: 'center', marginVertical: SPACING.xxl } });
