import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatters } from '../../hooks/useFormatters';
import { selectEventsById } from '../../store/events/eventCache';
import { saveUnsavedScans, selectDuplicateUnsavedScans } from '../../store/scans/scanLimit';
import { findScanCreation } from '../../sync/scanOperations';
import { useScanLimitSheet } from '../scan/useScanLimitSheet';
import { IssueCard } from './IssueCard';

export function UnsavedScans({ operations }) {
  const { t } = useTranslation('sync');
  const dispatch = useDispatch();
  const { formatDay } = useFormatters();
  const showScanLimitSheet = useScanLimitSheet();
  const eventsById = useSelector(selectEventsById);
  const duplicates = useSelector(selectDuplicateUnsavedScans);
  const save = useAsyncAction(async (selectedOperations) => {
    const unsavedCount = await dispatch(saveUnsavedScans(selectedOperations));
    if (unsavedCount > 0) showScanLimitSheet();
  });

  function renderScan(operation) {
    const { fullName, company, eventId, metAt } = findScanCreation(operation).fields;
    const description = compact([company, eventsById[eventId]?.name, formatDay(metAt)]).join(' · ');
    const duplicateProps = duplicates.includes(operation) && {
      badge: (
        <Badge tone="primary" icon="account-multiple" label={t('scan:batch.statuses.duplicate')} />
      ),
      action: { label: t('scan:duplicate.keepBoth'), onPress: () => save.run([operation]) },
    };
    return (
      <IssueCard
        key={operation.id}
        name={fullName}
        description={description}
        operations={[operation]}
        {...duplicateProps}
      />
    );
  }

  return (
    <>
      <SectionHeader title={t('unsavedScans.title')} />
      <Text variant="caption" color="textSecondary">
        {t('unsavedScans.message')}
      </Text>
      {duplicates.length < operations.length && (
        <Button label={t('unsavedScans.save')} isLoading={save.isPending} onPress={save.run} />
      )}
      {operations.map(renderScan)}
    </>
  );
}
