import { readDocument } from '../../services/documents';
import { api, createCallableQuery } from '../api';
import { createThunkQuery } from './createThunkQuery';
import { listOwnDevices } from './deviceThunks';
import { refreshMatches } from './memberMatches';

const invalidateOnSuccess = (tag) => (result, error) => (error ? [] : [tag]);

export const {
  useGetMemberProfileQuery,
  useReportMemberMutation,
  useListDevicesQuery,
  useRemoveDeviceMutation,
  useRefreshMatchesMutation,
  useListMemberUpdatesInfiniteQuery,
  useCreateUpdatePostMutation,
  useDeleteUpdateMutation,
} = api.enhanceEndpoints({ addTagTypes: ['Devices', 'MemberUpdates'] }).injectEndpoints({
  endpoints: (build) => ({
    getMemberProfile: build.query({
      query: (userId) => (firebase) => readDocument(firebase, `profiles/${userId}`),
    }),
    reportMember: build.mutation({ query: createCallableQuery('reportMember') }),
    listDevices: build.query({
      queryFn: createThunkQuery(listOwnDevices),
      providesTags: ['Devices'],
    }),
    removeDevice: build.mutation({
      query: createCallableQuery('removeDevice'),
      invalidatesTags: invalidateOnSuccess('Devices'),
    }),
    refreshMatches: build.mutation({ queryFn: createThunkQuery(refreshMatches) }),
    listMemberUpdates: build.infiniteQuery({
      query: ({ pageParam }) => createCallableQuery('listMemberUpdates')({ cursor: pageParam }),
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: ({ nextCursor }) => nextCursor,
      },
      providesTags: ['MemberUpdates'],
    }),
    createUpdatePost: build.mutation({
      query: createCallableQuery('createUpdatePost'),
      invalidatesTags: invalidateOnSuccess('MemberUpdates'),
    }),
    deleteUpdate: build.mutation({
      query: ({ kind, postId }) =>
        kind === 'role'
          ? createCallableQuery('deleteRoleUpdate')({})
          : createCallableQuery('deleteUpdatePost')({ postId }),
      invalidatesTags: invalidateOnSuccess('MemberUpdates'),
    }),
  }),
});
