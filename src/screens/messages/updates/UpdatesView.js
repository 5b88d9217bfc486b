import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { OfflineBanner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { PagedList } from '../../../components/PagedList';
import { useListMemberUpdatesInfiniteQuery } from '../../../store/messages/membersApi';
import { SPACING } from '../../../theme/tokens';
import { UpdateCard } from './UpdateCard';

const SKELETON_HEIGHT = 132;

export function UpdatesView() {
  const { t } = useTranslation('messages');
  const navigation = useNavigation();
  const query = useListMemberUpdatesInfiniteQuery(undefined, {
    refetchOnFocus: true,
    refetchOnReconnect: true,
  });
  const { data, error, refetch } = query;
  const composeAction = {
    label: t('updates.compose'),
    icon: 'pencil-outline',
    onPress: () => navigation.navigate('NewUpdate'),
  };

  useFocusEffect(
    useCallback(() => {
      refetch();
    }, [refetch]),
  );

  return (
    <PagedList
      query={query}
      skeletonHeight={SKELETON_HEIGHT}
      offlineMessage={t('updates.unavailable')}
      renderItem={(update) => <UpdateCard update={update} />}
      header={
        data?.pages[0].items.length > 0 && (
          <>
            {!error && <OfflineBanner message={t('updates.offline')} />}
            <Button variant="outline" {...composeAction} style={styles.compose} />
          </>
        )
      }
      emptyState={
        <EmptyState
          isIllustrationOptional
          icon="bullhorn-outline"
          title={t('updates.emptyTitle')}
          message={t('updates.emptyMessage')}
          action={composeAction}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ compose: { marginVertical: SPACING.xs } });
