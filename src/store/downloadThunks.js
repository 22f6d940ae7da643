import { nanoid } from '@reduxjs/toolkit';

import { downloadFile } from '../services/downloadFile';
import { refreshContent, selectContentItems } from './contentSlice';
import { selectHasReadFailed } from './deviceSlice';
import {
  downloadAdded,
  downloadRemoved,
  selectDownload,
  selectDownloads,
  selectTransfer,
  selectTransfers,
  transferEnded,
  transferProgressed,
} from './downloadsSlice';

const abortControllersByFileName = new Map();

/** Records a finished download in place of any earlier copy of the issue. */
function storeDownload(issue, fileName) {
  return (dispatch, getState, { clock, crashReporter, fileStore }) => {
    const previousDownload = selectDownload(getState(), issue.id);
    const periodical = selectContentItems(getState(), 'periodicals').find(
      ({ id }) => id === issue.periodicalId,
    );
    const downloadedAt = new Date(clock.getTime()).toISOString();
    dispatch(downloadAdded({ issue, periodicalTitle: periodical?.title, fileName, downloadedAt }));
    if (previousDownload) {
      fileStore.remove(previousDownload.fileName).catch(crashReporter.reportError);
    }
  };
}

/** Resolves to `completed`, `cancelled` or `failed`; to `ignored` if the issue is already downloading. */
export function downloadIssue(issue) {
  return async (dispatch, getState, { apiUrl, fileStore }) => {
    if (selectTransfer(getState(), issue.id)) {
      return 'ignored';
    }
    const fileName = `${nanoid()}.pdf`;
    const controller = new AbortController();
    const reportProgress = (receivedBytes) =>
      dispatch(transferProgressed({ issueId: issue.id, fileName, receivedBytes }));
    abortControllersByFileName.set(fileName, controller);
    reportProgress(0);
    try {
      await downloadFile(fileStore, {
        url: apiUrl + issue.pdfUrl,
        fileName,
        sizeBytes: issue.sizeBytes,
        signal: controller.signal,
        onProgress: reportProgress,
      });
      dispatch(storeDownload(issue, fileName));
      return 'completed';
    } catch {
      if (controller.signal.aborted) {
        return 'cancelled';
      }
      // The cached record may name a PDF that an editor has replaced; a retry needs the current one.
      dispatch(refreshContent(['issues']));
      return 'failed';
    } finally {
      abortControllersByFileName.delete(fileName);
      dispatch(transferEnded(issue.id));
    }
  };
}

export function cancelDownload(issueId) {
  return (dispatch, getState) => {
    abortControllersByFileName.get(selectTransfer(getState(), issueId)?.fileName)?.abort();
  };
}

/** Rejects, and keeps the record, if the file cannot be deleted. */
export function deleteDownload(issueId) {
  return async (dispatch, getState, { fileStore }) => {
    await fileStore.remove(selectDownload(getState(), issueId).fileName);
    dispatch(downloadRemoved(issueId));
  };
}

export function clearDownloads() {
  return (dispatch, getState) => {
    Object.keys(selectTransfers(getState())).forEach((issueId) => dispatch(cancelDownload(issueId)));
    const issueIds = Object.keys(selectDownloads(getState()));
    return Promise.all(issueIds.map((issueId) => dispatch(deleteDownload(issueId))));
  };
}

/** Deletes each file that has no record, such as a partial one, and each record that has no file. */
export function reconcileDownloads() {
  return async (dispatch, getState, { fileStore }) => {
    if (selectHasReadFailed(getState())) {
      return;
    }
    const downloads = Object.values(selectDownloads(getState()));
    const fileNames = await fileStore.listNames();
    downloads
      .filter((download) => !fileNames.includes(download.fileName))
      .forEach((download) => dispatch(downloadRemoved(download.issue.id)));
    const orphanNames = fileNames.filter((name) => !downloads.some(({ fileName }) => fileName === name));
    await Promise.all(orphanNames.map((name) => fileStore.remove(name)));
  };
}
