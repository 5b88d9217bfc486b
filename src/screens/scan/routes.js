import { BatchReviewScreen } from './BatchReviewScreen';
import { ScanBackScreen } from './ScanBackScreen';
import { ScanReviewScreen } from './ScanReviewScreen';
import { ScanScreen } from './ScanScreen';

export const scanRoutes = [
  { name: 'Scan', component: ScanScreen, path: 'scan' },
  { name: 'ScanReview', component: ScanReviewScreen },
  { name: 'ScanBack', component: ScanBackScreen },
  { name: 'BatchReview', component: BatchReviewScreen, path: 'scan/stack' },
];
