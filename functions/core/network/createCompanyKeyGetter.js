import memoize from 'lodash/memoize.js';

import { normalizeCompanyName } from '../text/normalizeCompanyName.js';

/** Returns a memoized function from a company name to its comparison key, `''` for no company. */
export function createCompanyKeyGetter() {
  return memoize((company) => (company ? normalizeCompanyName(company) : ''));
}
