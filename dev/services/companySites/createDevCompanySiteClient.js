import { createCompanySiteClient } from '../../../functions/src/integrations/createCompanySiteClient.js';

/** The production client with every request routed to the fake sites, so that none leaves the machine. */
export function createDevCompanySiteClient(getConfig) {
  return createCompanySiteClient({
    agentOptions: { allowPrivateIPAddress: true },
    routeUrl: ({ hostname, pathname }) =>
      new URL(`${getConfig().companySites.baseUrl}/${hostname}${pathname}`),
  });
}
