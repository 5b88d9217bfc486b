import { ReportPreviewScreen } from '../reports/ReportPreviewScreen';
import { ReportsScreen } from '../reports/ReportsScreen';
import { NetworkMapScreen } from './NetworkMapScreen';

export const networkRoutes = [
  {
    name: 'NetworkMap',
    component: NetworkMapScreen,
    path: 'map',
    options: { fullScreenGestureEnabled: false },
  },
  { name: 'Reports', component: ReportsScreen, path: 'reports' },
  { name: 'ReportPreview', component: ReportPreviewScreen, path: 'reports/:reportId' },
];
