import { useNavigation } from '@react-navigation/native';

import { usePaidAction } from '../billing/useUpgradeSheet';

/** Returns `sendToCrm(contactIds, provider?)`, which opens the export, for a free user after an upgrade. */
export function useSendToCrm() {
  const navigation = useNavigation();
  const runPaidAction = usePaidAction('crm');
  return (contactIds, provider) =>
    runPaidAction(() => navigation.navigate('CrmExport', { contactIds, provider }));
}
