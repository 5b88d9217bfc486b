import { normalizeCompanyName } from '../text/normalizeCompanyName.js';

/** Returns a memoized function from a company name to its comparison key, `''` for no company. */
export function createCompanyKeyGetter() {
  const keysByName = new Map();
  return function getCompanyKey(name) {
    if (!keysByName.has(name)) keysByName.set(name, normalizeCompanyName(name));
    return keysByName.get(name);
  };
}
