import { CrmExportScreen } from './CrmExportScreen';
import { IntegrationsScreen } from './IntegrationsScreen';

export const crmRoutes = [
  { name: 'CrmExport', component: CrmExportScreen },
  { name: 'Integrations', component: IntegrationsScreen, path: 'integrations' },
];
