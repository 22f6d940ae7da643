import { screen } from '@testing-library/react-native';

import {
  launchIssueList,
  launchWithDownload,
  listFileSizes,
  pressWinterIssue,
  restartApp,
  winterIssue,
} from '../support/issueActions';
import { launchApp, pressControl } from '../support/launchApp';

async function deleteWinterIssue(answer = 'Delete') {
  await pressControl('Delete the download of The Winter Issue');
  await pressControl(answer);
}

describe('the lists', () => {
  test('a periodical opens its issues, with date and size', async () => {
    await launchApp({ path: 'publications' });

    await pressControl(/^Skyline/);

    expect(screen.getByRole('button', { name: /^The Winter Issue/ })).toHaveTextContent(
      /January 2027 · 18 MB/,
    );
  });

  test.each([
    ['no periodical', 'publications', { periodicals: [], issues: [] }],
    ['a periodical without issues', 'publications/skyline', { issues: [] }],
  ])('%s shows "Information coming soon"', async (_, path, content) => {
    await launchApp({ path, content });

    expect(screen.getByText('Information coming soon')).toBeOnTheScreen();
  });

  test('an issue list with no cache and no connection shows "Information coming soon"', async () => {
    await launchIssueList({ isOnline: false });

    expect(screen.getByText('Information coming soon')).toBeOnTheScreen();
  });

  test('an unknown periodical is no longer available', async () => {
    await launchApp({ path: 'publications/unknown' });

    expect(screen.getByText('No longer available')).toBeOnTheScreen();
  });

  test('an issue that is not downloaded asks for a connection while offline', async () => {
    const app = await launchIssueList();

    await app.setOnline(false);

    expect(screen.getByText('Connect to download')).toBeOnTheScreen();
  });
});

describe('a downloaded issue', () => {
  test('is deleted after asking', async () => {
    const app = await launchWithDownload();

    await deleteWinterIssue();

    expect(listFileSizes(app)).toEqual([]);
    expect(screen.queryByText('Downloaded')).not.toBeOnTheScreen();
  });

  test('is kept when the deletion is declined', async () => {
    const app = await launchWithDownload();

    await deleteWinterIssue('Cancel');

    expect(listFileSizes(app)).toEqual([winterIssue.sizeBytes]);
  });

  test('stays listed, with a message, when its file cannot be deleted', async () => {
    const app = await launchWithDownload();
    app.services.fileStore.remove.mockRejectedValueOnce(new Error('the file is locked'));

    await deleteWinterIssue();

    expect(screen.getByText(/could not be deleted/)).toBeOnTheScreen();
    expect(screen.getByText('Downloaded')).toBeOnTheScreen();
  });

  test('opens after the documents directory has changed', async () => {
    const app = await launchWithDownload();
    app.services.fileStore.directoryUri = 'file:///updated/';
    await restartApp(app);

    await pressWinterIssue();

    expect(screen.getByTestId('pdf-view')).toHaveProp('uri', expect.stringMatching(/^file:\/\/\/updated\//));
  });

  test('is offered for download again when its file has gone', async () => {
    const app = await launchWithDownload();
    app.services.fileStore.sizesByName.clear();

    await restartApp(app);

    expect(screen.getByText('Download')).toBeOnTheScreen();
  });
});

describe.each([
  ['an issue that an editor deleted', ['issues']],
  ['an issue whose periodical is gone', ['issues', 'periodicals']],
])('%s', (_, emptiedTypes) => {
  async function launchWithWithdrawnIssue() {
    const app = await launchWithDownload();
    emptiedTypes.forEach((type) => app.server.setContent(type, []));
    const restartedApp = await restartApp(app, { path: 'publications' });
    for (const type of emptiedTypes) {
      await restartedApp.publishContent(type, []);
    }
    await pressControl(/^Skyline/);
    return restartedApp;
  }

  test('can still be read', async () => {
    await launchWithWithdrawnIssue();
    expect(screen.getByText('Withdrawn')).toBeOnTheScreen();

    await pressWinterIssue();

    expect(screen.getByText('Page 1 of 12')).toBeOnTheScreen();
  });

  test('can still be deleted', async () => {
    const app = await launchWithWithdrawnIssue();

    await deleteWinterIssue();

    expect(listFileSizes(app)).toEqual([]);
    expect(screen.queryByText('The Winter Issue')).not.toBeOnTheScreen();
  });
});

describe('Settings', () => {
  const launchSettings = async () => restartApp(await launchWithDownload(), { path: 'settings' });

  test('shows the size of the downloads', async () => {
    await launchSettings();

    expect(screen.getByText('1 issue · 18 MB')).toBeOnTheScreen();
  });

  test.each([
    ['Clear downloads', []],
    ['Cancel', [winterIssue.sizeBytes]],
  ])('asks before clearing, and "%s" leaves the files %j', async (answer, expectedSizes) => {
    const app = await launchSettings();
    await pressControl(/^Clear downloaded issues/);

    await pressControl(answer);

    expect(listFileSizes(app)).toEqual(expectedSizes);
  });
});
