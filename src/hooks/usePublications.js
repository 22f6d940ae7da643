import { createSelector } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';

import { selectContentItems } from '../store/contentSlice';
import { selectDownloads } from '../store/downloadsSlice';
import { groupByPeriodical, listIssueEntries } from '../utils/publications';

export const PUBLICATION_CONTENT_TYPES = ['periodicals', 'issues'];

const selectIssueEntries = createSelector(
  [(state) => selectContentItems(state, 'issues'), selectDownloads],
  listIssueEntries,
);

const selectPeriodicals = createSelector(
  [(state) => selectContentItems(state, 'periodicals'), selectIssueEntries],
  groupByPeriodical,
);

/** Returns every periodical that is published or has a download, with its issue entries. */
export function usePeriodicals() {
  return useSelector(selectPeriodicals);
}

/** Returns the entry of an issue that is published or downloaded, or undefined. */
export function useIssueEntry(issueId) {
  return useSelector(selectIssueEntries).find(({ issue }) => issue.id === issueId);
}
