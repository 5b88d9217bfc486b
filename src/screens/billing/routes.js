import { SubscriptionScreen } from './SubscriptionScreen';

export const billingRoutes = [
  { name: 'Subscription', component: SubscriptionScreen, path: 'plan' },
];
