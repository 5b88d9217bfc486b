import { createDependencies } from '../../functions/src/createDependencies.js';
import { createDevCompanySiteClient } from '../services/companySites/createDevCompanySiteClient.js';

const getConfig = () => JSON.parse(process.env.METWELL_CONFIG);

/** The production dependencies, configured by `startBackend` to call the fake services. */
export function createDevDependencies({ app } = {}) {
  return {
    ...createDependencies({ app, getConfig }),
    companySiteClient: createDevCompanySiteClient(getConfig),
  };
}
