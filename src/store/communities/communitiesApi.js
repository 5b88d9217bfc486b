import {
  readCommunity,
  readCommunityPage,
  readJoinedCommunities,
  readMemberPage,
  readPostPage,
  readReportPage,
} from '../../services/communityService';
import { api, createCallableQuery } from '../api';

const MEMBERSHIP_TAGS = ['CommunityMembership'];
const POST_TAGS = ['CommunityPost'];

function defineEndpoints(build) {
  const defineQuery = (read) =>
    build.query({ query: (id) => (firebase) => read(firebase, id), providesTags: MEMBERSHIP_TAGS });

  const definePagedQuery = (readPage, providesTags) =>
    build.infiniteQuery({
      query:
        ({ queryArg, pageParam }) =>
        (firebase) =>
          readPage(firebase, queryArg, pageParam),
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      providesTags,
    });

  // A refusal can mean that the cache is out of date. A lost connection says nothing about it.
  const defineMutation = (name, tags) =>
    build.mutation({
      query: createCallableQuery(name),
      invalidatesTags: (result, error) => (error?.reason === 'unreachable' ? [] : tags),
    });

  return {
    getCommunity: defineQuery(readCommunity),
    getJoinedCommunities: defineQuery(readJoinedCommunities),
    listCommunities: definePagedQuery(readCommunityPage, MEMBERSHIP_TAGS),
    listCommunityMembers: definePagedQuery(readMemberPage, MEMBERSHIP_TAGS),
    listCommunityPosts: definePagedQuery(readPostPage, POST_TAGS),
    listCommunityReports: definePagedQuery(readReportPage, POST_TAGS),
    createCommunity: defineMutation('createCommunity', MEMBERSHIP_TAGS),
    joinCommunity: defineMutation('joinCommunity', MEMBERSHIP_TAGS),
    leaveCommunity: defineMutation('leaveCommunity', MEMBERSHIP_TAGS),
    banCommunityMember: defineMutation('banCommunityMember', MEMBERSHIP_TAGS),
    createCommunityPost: defineMutation('createCommunityPost', POST_TAGS),
    deleteCommunityPost: defineMutation('deleteCommunityPost', POST_TAGS),
    removeCommunityPost: defineMutation('removeCommunityPost', POST_TAGS),
    reportCommunityPost: defineMutation('reportCommunityPost', POST_TAGS),
    dismissCommunityReport: defineMutation('dismissCommunityReport', POST_TAGS),
  };
}

export const {
  useGetCommunityQuery,
  useGetJoinedCommunitiesQuery,
  useListCommunitiesInfiniteQuery,
  useListCommunityMembersInfiniteQuery,
  useListCommunityPostsInfiniteQuery,
  useListCommunityReportsInfiniteQuery,
  useCreateCommunityMutation,
  useJoinCommunityMutation,
  useLeaveCommunityMutation,
  useBanCommunityMemberMutation,
  useCreateCommunityPostMutation,
  useDeleteCommunityPostMutation,
  useRemoveCommunityPostMutation,
  useReportCommunityPostMutation,
  useDismissCommunityReportMutation,
} = api
  .enhanceEndpoints({ addTagTypes: [...MEMBERSHIP_TAGS, ...POST_TAGS] })
  .injectEndpoints({ endpoints: defineEndpoints });
