import { createSlice } from '@reduxjs/toolkit';
import { number, record, string, type } from 'superstruct';

import { localizedTextSchema } from '../config/contentSchemas';

export const downloadsSchema = type({
  byIssueId: record(
    string(),
    type({
      issue: type({ id: string(), periodicalId: string(), title: localizedTextSchema, sizeBytes: number() }),
      fileName: string(),
      lastPage: number(),
    }),
  ),
});

/** A download keeps a copy of its issue and its periodical's title, so that it outlives both records. */
const downloadsSlice = createSlice({
  name: 'downloads',
  initialState: { byIssueId: {} },
  reducers: {
    downloadAdded(state, { payload: download }) {
      state.byIssueId[download.issue.id] = { ...download, lastPage: 1 };
    },
    downloadRemoved(state, { payload: issueId }) {
      delete state.byIssueId[issueId];
    },
    pageViewed(state, { payload: { issueId, page } }) {
      if (state.byIssueId[issueId]) {
        state.byIssueId[issueId].lastPage = page;
      }
    },
  },
  selectors: {
    selectDownloads: (state) => state.byIssueId,
    selectDownload: (state, issueId) => state.byIssueId[issueId],
  },
});

/** The downloads in progress, by issue id. They are not persisted. */
const transfersSlice = createSlice({
  name: 'transfers',
  initialState: {},
  reducers: {
    transferProgressed(state, { payload: { issueId, fileName, receivedBytes } }) {
      state[issueId] = { fileName, receivedBytes };
    },
    transferEnded(state, { payload: issueId }) {
      delete state[issueId];
    },
  },
  selectors: {
    selectTransfers: (state) => state,
    selectTransfer: (state, issueId) => state[issueId],
  },
});

export const downloadsReducer = downloadsSlice.reducer;
export const { downloadAdded, downloadRemoved, pageViewed } = downloadsSlice.actions;
export const { selectDownloads, selectDownload } = downloadsSlice.selectors;

export const transfersReducer = transfersSlice.reducer;
export const { transferProgressed, transferEnded } = transfersSlice.actions;
export const { selectTransfers, selectTransfer } = transfersSlice.selectors;
