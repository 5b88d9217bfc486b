import { CRM_NAMES } from '@metwell/core/crm/providers';
import { useNavigation } from '@react-navigation/native';
import { subDays } from 'date-fns/subDays';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Banner } from '../../components/Banner';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { retryExports } from '../../store/crm/crmThunks';
import { selectFailedExports } from '../../store/crm/selectors';
import { selectRecordsById } from '../../store/recordSelectors';
import { usePaidAction } from '../billing/useUpgradeSheet';

// Older failures stay on their contacts and under the "Not in CRM" filter.
const MAX_AGE_DAYS = 3;

/** Offers to retry one CRM's recent failures. Renders nothing without any. */
export function CrmFailuresBanner({ style }) {
  const { t } = useTranslation('crm');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const runPaidAction = usePaidAction('crm');
  const linksById = useSelector((state) => selectRecordsById(state, 'crmLinks'));
  const earliestTime = subDays(useCurrentTime(), MAX_AGE_DAYS).toISOString();
  const recentFailures = useSelector(selectFailedExports).filter(
    ({ requestedAt }) => requestedAt > earliestTime,
  );
  const provider = recentFailures[0]?.provider;
  const failures = recentFailures.filter((failure) => failure.provider === provider);

  const retry = useAsyncAction(async () => {
    navigation.navigate('CrmExport', {
      contactIds: failures.map(({ contactId }) => contactId),
      provider,
    });
    if (linksById[provider].status === 'connected') await dispatch(retryExports(failures));
  });
  if (failures.length === 0) return null;

  return (
    <Banner
      tone="error"
      icon="cloud-alert"
      message={t('export.failedCount', { count: failures.length, crm: CRM_NAMES[provider] })}
      action={{ label: t('export.retryFailed'), onPress: () => runPaidAction(retry.run) }}
      style={style}
    />
  );
}
