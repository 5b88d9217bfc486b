import { createCompanyKeyGetter } from '@metwell/core/network/createCompanyKeyGetter';

/** The app's one cache of company keys, shared by duplicates, groups, filters and the network. */
export const getCompanyKey = createCompanyKeyGetter();
