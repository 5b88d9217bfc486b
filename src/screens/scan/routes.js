import { BatchReviewScreen } from './BatchReviewScreen';
import { ScanBackScreen } from './ScanBackScreen';
import { ScanReviewScreen } from './ScanReviewScreen';
import { ScanScreen } from './ScanScreen';

// In landscape, a phone's header and controls would leave almost no viewfinder.
const CAMERA_OPTIONS = { orientation: 'portrait_up' };

export const scanRoutes = [
  { name: 'Scan', component: ScanScreen, path: 'scan', options: CAMERA_OPTIONS },
  { name: 'ScanReview', component: ScanReviewScreen },
  { name: 'ScanBack', component: ScanBackScreen, options: CAMERA_OPTIONS },
  { name: 'BatchReview', component: BatchReviewScreen, path: 'scan/stack' },
];
