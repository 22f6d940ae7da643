import { screen } from '@testing-library/react-native';

import { launchWithDownload, pressWinterIssue, restartApp } from '../support/issueActions';

test('acceptance check 10: a downloaded issue opens in airplane mode under the offline bar', async () => {
  await restartApp(await launchWithDownload(), { isOnline: false });

  await pressWinterIssue();

  expect(screen.getByTestId('pdf-view')).toHaveProp('uri', expect.stringMatching(/^file:.+\.pdf$/));
  expect(screen.getByText('Page 1 of 12')).toBeOnTheScreen();
  expect(screen.getByText(/^Offline, last updated/)).toBeOnTheScreen();
});
