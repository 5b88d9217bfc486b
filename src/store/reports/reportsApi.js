import { api } from '../api';

export const { useGetReportPreviewQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    /** `{ report, model }` of a report that is stored on this device, or null. */
    getReportPreview: build.query({
      keepUnusedDataFor: 0,
      queryFn: async (id, { extra: { adapters, session } }) => ({
        data: await adapters.reportFiles.readPreview(session.userId, { id }),
      }),
    }),
  }),
});
