import { api, createCallableQuery } from '../api';
import { cacheEvents } from './eventCache';
import { cacheMemberAttendees } from './knownAttendees';

const RENDER_TIMEOUT_MS = 180_000;
const LINK_TAGS = ['GlobeLinks'];

/** Screens read the event from the device's cache, so a failure to store it fails the query. */
async function downloadEventDetail({ eventId }, { dispatch }, extraOptions, baseQuery) {
  const result = await baseQuery(createCallableQuery('getEventDetail')({ eventId }));
  if (!result.data?.event) return result;
  try {
    await dispatch(cacheEvents([result.data.event]));
    await dispatch(
      cacheMemberAttendees([{ id: eventId, contactIds: result.data.memberContactIds }]),
    );
    return result;
  } catch (error) {
    if (!error.reason) throw error;
    return { error: { reason: error.reason } };
  }
}

export const {
  useGetEventDetailQuery,
  useRenderGlobeMutation,
  useListGlobeLinksQuery,
  useCreateGlobeLinkMutation,
  useSetLinkExpiryMutation,
  useRevokeLinkMutation,
} = api.enhanceEndpoints({ addTagTypes: LINK_TAGS }).injectEndpoints({
  endpoints: (build) => ({
    getEventDetail: build.query({ queryFn: downloadEventDetail }),
    renderGlobe: build.mutation({
      query: createCallableQuery('renderGlobe', { timeoutMs: RENDER_TIMEOUT_MS }),
    }),
    listGlobeLinks: build.query({
      query: createCallableQuery('listGlobeLinks'),
      providesTags: LINK_TAGS,
    }),
    createGlobeLink: build.mutation({
      query: createCallableQuery('createGlobeLink'),
      invalidatesTags: LINK_TAGS,
    }),
    setLinkExpiry: build.mutation({
      query: createCallableQuery('setLinkExpiry'),
      invalidatesTags: LINK_TAGS,
    }),
    revokeLink: build.mutation({
      query: createCallableQuery('revokeLink'),
      invalidatesTags: LINK_TAGS,
    }),
  }),
});
