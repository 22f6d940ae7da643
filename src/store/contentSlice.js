import { createAction, createReducer, nanoid } from '@reduxjs/toolkit';
import { nullable, number, string, type } from 'superstruct';

import { CONTENT_TYPES, contentSchemas } from '../config/contentSchemas';
import { fetchPublishedContent } from '../services/contentApi';

const CACHE_MAX_AGE_MS = 6 * 60 * 60 * 1000;
const EMPTY_CACHE = { items: [], updatedAt: null, etag: null, fetchedAt: null };

const requestStarted = createAction('content/requestStarted');
const requestSucceeded = createAction('content/requestSucceeded');
const requestFailed = createAction('content/requestFailed');

export function createContentCacheSchema(contentType) {
  return type({
    items: contentSchemas[contentType],
    etag: nullable(string()),
    fetchedAt: nullable(number()),
  });
}

export function createContentCacheReducer(contentType) {
  return function reduceContentCache(state = EMPTY_CACHE, action) {
    if (requestSucceeded.match(action) && action.payload.contentType === contentType) {
      return { ...state, ...action.payload.content, fetchedAt: action.payload.fetchedAt };
    }
    return state;
  };
}

/** The state of the latest request for each type. It is not persisted. */
export const contentRequestsReducer = createReducer(
  Object.fromEntries(
    CONTENT_TYPES.map((contentType) => [contentType, { pendingId: null, hasFailed: false }]),
  ),
  (builder) => {
    builder
      .addCase(requestStarted, (state, { payload }) => {
        state[payload.contentType].pendingId = payload.requestId;
      })
      .addCase(requestSucceeded, (state, { payload }) => {
        state[payload.contentType] = { pendingId: null, hasFailed: false };
      })
      .addCase(requestFailed, (state, { payload }) => {
        state[payload.contentType] = { pendingId: null, hasFailed: true };
      });
  },
);

function refreshContentType(contentType) {
  return async (dispatch, getState, { http, clock }) => {
    const requestId = nanoid();
    dispatch(requestStarted({ contentType, requestId }));
    const outcome = await fetchPublishedContent(http, contentType, getState().content[contentType].etag).then(
      (content) => requestSucceeded({ contentType, content, fetchedAt: clock.getTime() }),
      () => requestFailed({ contentType }),
    );
    // A slow response must not overwrite that of a later request.
    if (getState().contentRequests[contentType].pendingId === requestId) {
      dispatch(outcome);
    }
  };
}

/** Refetches `contentTypes`, ignoring any that this release does not know. It never rejects. */
export function refreshContent(contentTypes = CONTENT_TYPES) {
  const knownTypes = CONTENT_TYPES.filter((contentType) => contentTypes.includes(contentType));
  return (dispatch) =>
    Promise.all(knownTypes.map((contentType) => dispatch(refreshContentType(contentType))));
}

/** Refetches each type that is missing, older than six hours or whose last request failed. */
export function refreshStaleContent() {
  return (dispatch, getState, { clock }) => {
    const { content, contentRequests } = getState();
    const staleTypes = CONTENT_TYPES.filter((contentType) => {
      const { pendingId, hasFailed } = contentRequests[contentType];
      const { fetchedAt } = content[contentType];
      // The absolute value covers a device clock that was set back after the fetch.
      const isExpired = fetchedAt === null || Math.abs(clock.getTime() - fetchedAt) > CACHE_MAX_AGE_MS;
      return pendingId === null && (isExpired || hasFailed);
    });
    return dispatch(refreshContent(staleTypes));
  };
}

export const selectContentItems = (state, contentType) => state.content[contentType].items;

/** Returns an input selector for the items of each of `contentTypes`, for createSelector. */
export function createItemSelectors(contentTypes) {
  return contentTypes.map((contentType) => (state) => selectContentItems(state, contentType));
}

/** The server's time of the last change to the type, as an ISO string; null before the first fetch. */
export const selectContentUpdatedAt = (state, contentType) => state.content[contentType].updatedAt;

/** The oldest fetch time among `contentTypes`; null if one was never fetched. */
export function selectOldestFetchTime(state, contentTypes) {
  const fetchTimes = contentTypes.map((contentType) => state.content[contentType].fetchedAt);
  return fetchTimes.includes(null) ? null : Math.min(...fetchTimes);
}

export function selectIsContentOffline(state, contentTypes) {
  return (
    !state.device.isOnline || contentTypes.some((contentType) => state.contentRequests[contentType].hasFailed)
  );
}

/** True while a type has no cache and its first request can still succeed. */
export function selectIsContentLoading(state, contentTypes) {
  return selectOldestFetchTime(state, contentTypes) === null && !selectIsContentOffline(state, contentTypes);
}
