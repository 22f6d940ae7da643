import { screen } from '@testing-library/react-native';

import { TEST_API_URL } from '../support/createTestServices';
import {
  driveTransfer,
  finishTransfer,
  launchIssueList,
  launchWithDownload,
  listFileSizes,
  pressWinterIssue,
  restartApp,
  winterIssue,
} from '../support/issueActions';
import { advanceTime, pressControl } from '../support/launchApp';

const FAILURE_MESSAGE = '“The Winter Issue” could not be downloaded.';
const replacedIssue = { ...winterIssue, pdfUrl: '/files/corrected.pdf', sizeBytes: 19_000_000 };

async function launchPartialDownload() {
  const app = await launchIssueList();
  await pressWinterIssue();
  await driveTransfer(app, (transfer) => transfer.receiveBytes(9_000_000));
  return app;
}

describe('a download', () => {
  test('shows its progress', async () => {
    await launchPartialDownload();

    expect(screen.getByText('9.0 MB of 18 MB')).toBeOnTheScreen();
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 50 });
  });

  test('opens the reader when it completes', async () => {
    const app = await launchPartialDownload();

    await finishTransfer(app);

    expect(screen.getByText('Page 1 of 12')).toBeOnTheScreen();
  });

  test('offers the issue in a toast when it completes after the user has left', async () => {
    const app = await launchPartialDownload();
    await pressControl('Go back');
    await finishTransfer(app);
    expect(screen.queryByTestId('pdf-view')).not.toBeOnTheScreen();

    await pressControl('Read');

    expect(screen.getByText('Page 1 of 12')).toBeOnTheScreen();
  });

  test('keeps no file and offers no retry when it is cancelled', async () => {
    const app = await launchPartialDownload();

    await pressControl('Cancel downloading The Winter Issue');

    expect(listFileSizes(app)).toEqual([]);
    expect(screen.getByText('Download')).toBeOnTheScreen();
    expect(screen.queryByText(FAILURE_MESSAGE)).not.toBeOnTheScreen();
  });

  test('continues for as long as it makes progress', async () => {
    const app = await launchPartialDownload();
    await advanceTime(14_000);
    await driveTransfer(app, (transfer) => transfer.receiveBytes(10_000_000));

    await advanceTime(14_000);

    expect(screen.getByText('10 MB of 18 MB')).toBeOnTheScreen();
  });

  test('does not start offline', async () => {
    const app = await launchIssueList();
    await app.setOnline(false);

    await pressWinterIssue();

    expect(screen.getByText('Connect to the internet to download this issue.')).toBeOnTheScreen();
    expect(app.services.fileStore.transfers).toEqual([]);
  });
});

describe('a failed download', () => {
  test.each([
    ['answers 404', (app) => driveTransfer(app, (transfer) => transfer.fail(new Error('status 404')))],
    ['ends early', (app) => finishTransfer(app, 9_500_000)],
    ['makes no progress for 15 seconds', () => advanceTime(15_000)],
  ])('shows a retry toast and keeps no file when the PDF %s', async (_, causeFailure) => {
    const app = await launchPartialDownload();

    await causeFailure(app);

    expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(listFileSizes(app)).toEqual([]);
  });

  test('is retried with the PDF that is published now', async () => {
    const app = await launchPartialDownload();
    app.server.setContent('issues', [replacedIssue]);
    await driveTransfer(app, (transfer) => transfer.fail(new Error('status 404')));

    await pressControl('Retry');

    expect(app.services.fileStore.getTransfer().url).toBe(`${TEST_API_URL}/files/corrected.pdf`);
  });

  test('leaves no file after the app was killed part-way', async () => {
    const app = await launchPartialDownload();
    expect(listFileSizes(app)).toEqual([9_000_000]);

    await restartApp(app);

    expect(listFileSizes(app)).toEqual([]);
    expect(screen.getByText('Download')).toBeOnTheScreen();
  });
});

describe('the warning about data use', () => {
  const launchWithSize = (sizeBytes, isMetered) =>
    launchIssueList({ content: { issues: [{ ...winterIssue, sizeBytes }] }, isMetered });

  test.each([
    ['50 MB on a metered connection', 50_000_000, true],
    ['62 MB on an unmetered connection', 62_000_000, false],
  ])('is not shown for %s', async (_, sizeBytes, isMetered) => {
    const app = await launchWithSize(sizeBytes, isMetered);

    await pressWinterIssue();

    expect(app.services.fileStore.transfers).toHaveLength(1);
  });

  test.each([
    ['Download anyway', 1],
    ['Not now', 0],
  ])('above 50 MB on a metered connection, "%s" starts %i downloads', async (answer, expectedCount) => {
    const app = await launchWithSize(50_000_001, true);
    await pressWinterIssue();

    await pressControl(answer);

    expect(app.services.fileStore.transfers).toHaveLength(expectedCount);
  });
});

describe('a replaced PDF', () => {
  async function launchUpdate() {
    const app = await launchWithDownload();
    await app.publishContent('issues', [replacedIssue]);
    await pressControl('Get the new version');
    return app;
  }

  test('is offered again and takes the place of the old file', async () => {
    const app = await launchUpdate();

    await finishTransfer(app, replacedIssue.sizeBytes);

    expect(listFileSizes(app)).toEqual([replacedIssue.sizeBytes]);
  });

  test('leaves the old file in place when its download fails', async () => {
    const app = await launchUpdate();

    await finishTransfer(app, 1000);

    expect(listFileSizes(app)).toEqual([winterIssue.sizeBytes]);
    expect(screen.getByText('Downloaded')).toBeOnTheScreen();
  });
});
