import { array, nullable, number, string, type } from 'superstruct';

import { CONTENT_TAG, contentWriteOptions, editorApi } from './editorApi';

const entrySchema = type({ id: number(), type: string(), action: string(), snapshot: type({}) });
const pageSchema = type({ items: array(entrySchema), nextBefore: nullable(number()) });

export const { useGetPreviousSnapshotQuery, useListHistoryInfiniteQuery, useRestoreHistoryEntryMutation } =
  editorApi.injectEndpoints({
    endpoints: (build) => ({
      listHistory: build.infiniteQuery({
        providesTags: [CONTENT_TAG],
        infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (lastPage) => lastPage.nextBefore },
        query: ({ queryArg: { contentType, recordId }, pageParam }) => ({
          url: '/history',
          params: { type: contentType, recordId, before: pageParam },
          schema: pageSchema,
        }),
      }),
      getPreviousSnapshot: build.query({
        query: ({ recordId, before }) => ({
          url: '/history',
          params: { recordId, before, limit: 1 },
          schema: pageSchema,
        }),
        transformResponse: ({ items }) => items[0]?.snapshot ?? null,
      }),
      restoreHistoryEntry: build.mutation({
        ...contentWriteOptions,
        query: (id) => ({ method: 'POST', url: `/history/${id}/restore`, schema: type({ id: string() }) }),
      }),
    }),
  });
