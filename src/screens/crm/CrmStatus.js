import { CRM_NAMES } from '@metwell/core/crm/providers';
import { useSelector } from 'react-redux';

import { Card } from '../../components/Card';
import { selectContactExports } from '../../store/crm/selectors';
import { ExportRow } from './ExportRow';
import { ProviderIcon } from './ProviderIcon';
import { useSendToCrm } from './useSendToCrm';

/** The contact's last export to each CRM. Renders nothing before the first. */
export function CrmStatus({ contact }) {
  const crmExports = useSelector((state) => selectContactExports(state, contact.id));
  const sendToCrm = useSendToCrm();
  if (crmExports.length === 0) return null;

  return (
    <Card variant="list">
      {crmExports.map((crmExport) => (
        <ExportRow
          key={crmExport.id}
          crmExport={crmExport}
          leading={<ProviderIcon provider={crmExport.provider} />}
          title={CRM_NAMES[crmExport.provider]}
          onPress={() => sendToCrm([contact.id], crmExport.provider)}
        />
      ))}
    </Card>
  );
}
