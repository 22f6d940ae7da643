import { ConsoleDriver } from './ConsoleDriver';
import { test as baseTest } from './fixtures';

export { expect, TEST_ADMIN } from './fixtures';

export const test = baseTest.extend({
  /** A ConsoleDriver of the app, opened at Settings. */
  async signedOutDriver({ page, app }, provide) {
    await app.open({ path: '/settings' });
    await provide(new ConsoleDriver(page, app.t));
  },

  /** A ConsoleDriver at the console's first screen, signed in as the test admin. */
  async driver({ signedOutDriver }, provide) {
    await signedOutDriver.signIn();
    await provide(signedOutDriver);
  },
});
