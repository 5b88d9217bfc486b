import { billingRoutes } from '../screens/billing/routes';
import { communitiesRoutes } from '../screens/communities/routes';
import { contactsRoutes } from '../screens/contacts/routes';
import { crmRoutes } from '../screens/crm/routes';
import { eventsRoutes } from '../screens/events/routes';
import { followUpsRoutes } from '../screens/followUps/routes';
import { messagesRoutes } from '../screens/messages/routes';
import { networkRoutes } from '../screens/network/routes';
import { profileRoutes } from '../screens/profile/routes';
import { scanRoutes } from '../screens/scan/routes';
import { syncRoutes } from '../screens/sync/routes';

/** The screens above the tabs, each `{ name, component, path?, options? }`. */
export const STACK_ROUTES = [
  ...billingRoutes,
  ...communitiesRoutes,
  ...contactsRoutes,
  ...crmRoutes,
  ...eventsRoutes,
  ...followUpsRoutes,
  ...messagesRoutes,
  ...networkRoutes,
  ...profileRoutes,
  ...scanRoutes,
  ...syncRoutes,
];
