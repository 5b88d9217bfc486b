import { api, createCallableQuery } from '../api';
import { cacheEvents } from './eventCache';
import { cacheMemberAttendees } from './knownAttendees';

const RENDER_TIMEOUT_MS = 180_000;
const LINK_TAGS = ['GlobeLinks'];

async function cacheEventDetail({ eventId }, { dispatch, queryFulfilled }) {
  // The screen reports a failed request through the query's own state.
  const result = await queryFulfilled.catch(() => null);
  if (!result?.data.event) return;
  await dispatch(cacheEvents([result.data.event]));
  await dispatch(cacheMemberAttendees([{ id: eventId, contactIds: result.data.memberContactIds }]));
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
    getEventDetail: build.query({
      query: createCallableQuery('getEventDetail'),
      onQueryStarted: cacheEventDetail,
    }),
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
