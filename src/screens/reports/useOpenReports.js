import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { selectRecords } from '../../store/recordSelectors';
import { usePaidAction } from '../billing/useUpgradeSheet';

/** A free user gets the upgrade sheet, unless they have reports from an earlier subscription. */
export function useOpenReports() {
  const navigation = useNavigation();
  const runPaidAction = usePaidAction('reports');
  const hasReports = useSelector((state) => selectRecords(state, 'reports').length > 0);
  const openReports = () => navigation.navigate('Reports');
  return hasReports ? openReports : () => runPaidAction(openReports);
}
