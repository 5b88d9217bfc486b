import { api, createCallableQuery } from '../api';
import { selectContactSyncState } from '../sync/syncSelectors';

/** The function reads the contact on the server, so a lookup waits for the upload. */
export const selectIsContactUploaded = (state, contactId) =>
  ['synced', 'conflict'].includes(selectContactSyncState(state, contactId));

export const { useLookUpCompanyQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    // The argument's `lookupKey` only separates the cache entries of an edited contact.
    lookUpCompany: build.query({
      query: ({ contactId }) => createCallableQuery('lookUpCompanies')({ contactIds: [contactId] }),
      transformResponse: ({ companyInfo }) => companyInfo[0] ?? null,
      keepUnusedDataFor: 0,
    }),
  }),
});
