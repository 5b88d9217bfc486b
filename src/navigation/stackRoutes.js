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

const ROUTES_BY_TAB = {
  Connect: [...contactsRoutes, ...followUpsRoutes, ...networkRoutes, ...scanRoutes, ...syncRoutes],
  Events: eventsRoutes,
  Messages: [...communitiesRoutes, ...messagesRoutes],
  Me: [...billingRoutes, ...crmRoutes, ...profileRoutes],
};

/**
 * The screens above the tabs, each `{ name, component, path?, options?, tabName }`. A link opens
 * its screen over the tab `tabName`.
 */
export const STACK_ROUTES = Object.entries(ROUTES_BY_TAB).flatMap(([tabName, routes]) =>
  routes.map((route) => ({ ...route, tabName })),
);
