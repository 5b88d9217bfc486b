import { setGlobalOptions } from 'firebase-functions/options';
import { defineJsonSecret } from 'firebase-functions/params';

import { createDependencies } from './createDependencies.js';
import { createFunctions } from './createFunctions.js';

export function createProductionFunctions() {
  const configSecret = defineJsonSecret('METWELL_CONFIG');
  setGlobalOptions({ secrets: [configSecret], memory: '512MiB', maxInstances: 50 });
  return createFunctions(createDependencies({ getConfig: () => configSecret.value() }));
}
