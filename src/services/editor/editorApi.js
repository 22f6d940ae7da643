import { createApi } from '@reduxjs/toolkit/query/react';
import { array, type } from 'superstruct';

import { refreshContent } from '../../store/contentSlice';
import { selectEditorSession, tokenRejected } from '../../store/editorSessionSlice';
import { readResponseBody } from '../httpClient';

export const CONTENT_TAG = 'Content';
export const ACCOUNTS_TAG = 'Accounts';

/**
 * A thunk that sends an axios `config` to a `url` under /editor with the session's token.
 * It resolves to the body, checked against `schema`, or to null without a schema.
 */
export function sendEditorRequest({ url, schema, ...config }) {
  return async (dispatch, getState, { http }) => {
    const token = selectEditorSession(getState())?.token;
    const headers = token ? { Authorization: `Bearer ${token}` } : {};
    try {
      const response = await http.request({ ...config, url: `/editor${url}`, headers });
      return schema ? readResponseBody(response, schema) : null;
    } catch (error) {
      if (error.code === 'unauthorized') {
        dispatch(tokenRejected(token));
      }
      throw error;
    }
  };
}

/** The cache of the console's server data. The other modules of this directory inject its endpoints. */
export const editorApi = createApi({
  reducerPath: 'editorApi',
  baseQuery: (request, { dispatch }) =>
    dispatch(sendEditorRequest(request)).then(
      (data) => ({ data }),
      (error) => ({ error }),
    ),
  tagTypes: [CONTENT_TAG, ACCOUNTS_TAG],
  // Another editor can change anything at any time, so data is cached only while a screen shows it.
  keepUnusedDataFor: 0,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});

export const createItemsSchema = (fields) => type({ items: array(type(fields)) });

/** The endpoint options of a query whose response is `{items}` and depends on the content. */
export const contentListOptions = { providesTags: [CONTENT_TAG], transformResponse: ({ items }) => items };

/** The endpoint options of a content write. It refetches every type, because a write can cascade. */
export const contentWriteOptions = {
  invalidatesTags: [CONTENT_TAG],
  async onQueryStarted(_argument, { dispatch, queryFulfilled }) {
    // A write that timed out may still have been committed.
    await Promise.allSettled([queryFulfilled]);
    dispatch(refreshContent());
  },
};
