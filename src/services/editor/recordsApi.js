import { boolean, number, string, type } from 'superstruct';

import { contentSchemas, localizedTextSchema } from '../../config/contentSchemas';
import { listChangedFields } from '../../utils/editor/recordChanges';
import {
  CONTENT_TAG,
  contentListOptions,
  contentWriteOptions,
  createItemsSchema,
  editorApi,
} from './editorApi';

/** @typedef {import('../apiTypes').components['schemas']['ContentRecord']} ContentRecord */

const recordSchema = type({ id: string(), published: boolean(), version: number() });

const getRecordPath = (contentType, id) => `/content/${contentType}/${id}`;

/** The server sorts a route's steps by `order`, which a move in the form does not update. */
function renumberSteps(values) {
  const steps = values.steps?.map((step, index) => ({ ...step, order: index + 1 }));
  return steps ? { ...values, steps } : values;
}

function createWriteRequest(contentType, values) {
  const target = values.id
    ? { method: 'PUT', url: getRecordPath(contentType, values.id) }
    : { method: 'POST', url: `/content/${contentType}` };
  return { ...target, data: renumberSteps(values), schema: recordSchema };
}

function createPublishRequest(contentType, id, isPublished) {
  const url = `${getRecordPath(contentType, id)}/${isPublished ? 'publish' : 'unpublish'}`;
  return { method: 'POST', url, schema: recordSchema };
}

/**
 * Writes the fields of `values` unless they equal those of `savedRecord`, then applies `values.published`.
 * The result is `{record, publishError?}`, because the second request can fail after the first succeeded.
 *
 * @param {{contentType: string, savedRecord?: ContentRecord, values: ContentRecord}} change
 */
async function saveRecord({ contentType, savedRecord, values }, _api, _options, sendRequest) {
  const needsWrite =
    !values.id || listChangedFields(savedRecord, values).some((field) => field !== 'published');
  const { data: record, error } = needsWrite
    ? await sendRequest(createWriteRequest(contentType, values))
    : { data: savedRecord };
  if (error) {
    return { error };
  }
  if (record.published === values.published) {
    return { data: { record } };
  }
  const result = await sendRequest(createPublishRequest(contentType, record.id, values.published));
  return { data: { record: result.data ?? record, publishError: result.error } };
}

export const {
  useDeleteRecordMutation,
  useGetRecordQuery,
  useLazyGetRecordQuery,
  useLazyListRecordsQuery,
  useLazyListReferrersQuery,
  useListAttentionItemsQuery,
  useListRecordsQuery,
  useListTypeSummariesQuery,
  useSaveRecordMutation,
} = editorApi.injectEndpoints({
  endpoints: (build) => ({
    listTypeSummaries: build.query({
      ...contentListOptions,
      query: () => ({
        url: '/summary',
        schema: createItemsSchema({ type: string(), publishedCount: number(), draftCount: number() }),
      }),
    }),
    listAttentionItems: build.query({
      ...contentListOptions,
      query: () => ({ url: '/attention', schema: createItemsSchema({ code: string() }) }),
    }),
    listRecords: build.query({
      ...contentListOptions,
      query: (contentType) => ({
        url: `/content/${contentType}`,
        schema: type({ items: contentSchemas[contentType] }),
      }),
    }),
    listReferrers: build.query({
      transformResponse: contentListOptions.transformResponse,
      query: ({ contentType, id }) => ({
        url: `${getRecordPath(contentType, id)}/references`,
        schema: createItemsSchema({ recordId: string(), label: localizedTextSchema }),
      }),
    }),
    getRecord: build.query({
      providesTags: [CONTENT_TAG],
      query: ({ contentType, id }) => ({ url: getRecordPath(contentType, id), schema: recordSchema }),
    }),
    saveRecord: build.mutation({ ...contentWriteOptions, queryFn: saveRecord }),
    deleteRecord: build.mutation({
      ...contentWriteOptions,
      query: ({ contentType, id }) => ({ method: 'DELETE', url: getRecordPath(contentType, id) }),
    }),
  }),
});
