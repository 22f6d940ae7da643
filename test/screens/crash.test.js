import { screen } from '@testing-library/react-native';

import { launchApp, pressControl } from '../support/launchApp';

const error = new Error('wake lock failed');

/** Launches the app by a link to a screen that throws. */
function launchIntoCrash() {
  const crashReporter = { reportError: jest.fn(), recordFailedRequest: jest.fn() };
  const activate = () => {
    throw error;
  };
  // React prints every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  return launchApp({ path: 'guide/routes/route-deck', services: { crashReporter, keepAwake: { activate } } });
}

test('a render error is reported', async () => {
  const { services } = await launchIntoCrash();

  expect(services.crashReporter.reportError).toHaveBeenCalledWith(error);
});

test('the app starts again on Home, not on the link that crashed it', async () => {
  await launchIntoCrash();

  await pressControl('Start again');

  expect(await screen.findByRole('heading', { name: 'Harbour Crest' })).toBeVisible();
});
