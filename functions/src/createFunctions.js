import mapValues from 'lodash/mapValues.js';

import * as account from './handlers/account/index.js';
import * as billing from './handlers/billing/index.js';
import * as communities from './handlers/communities/index.js';
import * as company from './handlers/company/index.js';
import * as contacts from './handlers/contacts/index.js';
import * as events from './handlers/events/index.js';
import * as followUps from './handlers/followUps/index.js';
import * as integrations from './handlers/integrations/index.js';
import * as messages from './handlers/messages/index.js';
import * as reports from './handlers/reports/index.js';
import * as scans from './handlers/scans/index.js';
import * as signIn from './handlers/signIn/index.js';
import { site } from './handlers/site.js';

const FUNCTION_FACTORIES = {
  ...account,
  ...billing,
  ...communities,
  ...company,
  ...contacts,
  ...events,
  ...followUps,
  ...integrations,
  ...messages,
  ...reports,
  ...scans,
  ...signIn,
  site,
};

/** Returns every Cloud Function by name, bound to `dependencies`. */
export function createFunctions(dependencies) {
  return mapValues(FUNCTION_FACTORIES, (createFunction) => createFunction(dependencies));
}
