import { act } from '@testing-library/react-native';

import { advanceTime, launchApp, pressControl } from './launchApp';
import { sampleContent } from './sampleContent';

export const [winterIssue] = sampleContent.issues;

export function launchIssueList(options) {
  return launchApp({ path: 'publications/skyline', ...options });
}

export function pressWinterIssue() {
  return pressControl(/^The Winter Issue/);
}

/** Calls `drive` with the latest transfer of the fake file store, and waits for its effects. */
export async function driveTransfer(app, drive) {
  await act(async () => drive(app.services.fileStore.getTransfer()));
  await advanceTime();
}

export function finishTransfer(app, sizeBytes = winterIssue.sizeBytes) {
  return driveTransfer(app, (transfer) => transfer.finish(sizeBytes));
}

/** Launches the issue list and downloads The Winter Issue, which leaves the reader open. */
export async function launchReader(options) {
  const app = await launchIssueList(options);
  await pressWinterIssue();
  await finishTransfer(app);
  return app;
}

/** Launches the issue list with The Winter Issue downloaded. */
export async function launchWithDownload(options) {
  const app = await launchReader(options);
  await pressControl('Go back');
  return app;
}

/** Closes `app` and launches the issue list with its storage, files and server. */
export async function restartApp(app, options) {
  await app.close();
  const { server, storage, services } = app;
  return launchIssueList({ server, storage, services: { fileStore: services.fileStore }, ...options });
}

export function listFileSizes(app) {
  return [...app.services.fileStore.sizesByName.values()];
}
