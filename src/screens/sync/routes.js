import { SyncIssuesScreen } from './SyncIssuesScreen';

export const syncRoutes = [{ name: 'SyncIssues', component: SyncIssuesScreen, path: 'waiting' }];
