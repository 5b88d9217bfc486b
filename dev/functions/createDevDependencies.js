import { createDependencies } from '../../functions/src/createDependencies.js';
import { createDevCompanySiteClient } from '../services/companySites/createDevCompanySiteClient.js';
import { retryClosedTransactions } from './retryClosedTransactions.js';

const getConfig = () => JSON.parse(process.env.METWELL_CONFIG);

/** The production dependencies, configured by `startBackend` to call the fake services. */
export function createDevDependencies({ app } = {}) {
  const dependencies = createDependencies({ app, getConfig });
  retryClosedTransactions(dependencies.firestore);
  return { ...dependencies, companySiteClient: createDevCompanySiteClient(getConfig) };
}
