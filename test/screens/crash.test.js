import { screen } from '@testing-library/react-native';

import { launchApp, pressControl } from '../support/launchApp';

test('a render error is reported, and the app can start again', async () => {
  const error = new Error('wake lock failed');
  const crashReporter = { reportError: jest.fn(), recordFailedRequest: jest.fn() };
  const activate = () => {
    throw error;
  };
  // React prints every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await launchApp({ path: 'routes', services: { crashReporter, keepAwake: { activate } } });

  await pressControl(/Sky Deck/);
  expect(crashReporter.reportError).toHaveBeenCalledWith(error);

  await pressControl('Start again');
  expect(await screen.findByRole('heading', { name: 'Route' })).toBeVisible();
});
