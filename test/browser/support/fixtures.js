import { appendFile, mkdtemp } from 'node:fs/promises';
import path from 'node:path';
import { test as baseTest, expect } from '@playwright/test';

import { createEditorClient } from '../../../dev/scripts/editorClient.mjs';
import { startMailServer } from '../../../dev/scripts/mailServer.mjs';
import { AppDriver } from './AppDriver';
import { createInstallation, getInstallation, removeInstallation, withServer } from './installation';
import { RUN_DIRECTORY, readRunSettings } from './run';

export { TEST_ADMIN } from '../../../dev/scripts/testAdmin.mjs';
export { expect };

/** A fixture that runs a server on the test's installation, and saves its log if the test fails. */
async function provideServer({ installation, mail, serverEnv }, provide, testInfo) {
  const { previewUrl, dataFiles, adminToken } = readRunSettings();
  const env = { ALLOWED_ORIGINS: previewUrl, ...dataFiles, ...mail.env, ...serverEnv };
  const logLines = [];
  await withServer(installation, { env, logLines }, ({ url, stop }) =>
    provide({ url, stop, editor: createEditorClient(url, adminToken) }),
  );
  if (testInfo.status !== testInfo.expectedStatus) {
    await appendFile(testInfo.outputPath('server.log'), `${logLines.join('\n')}\n`);
  }
}

export const test = baseTest.extend({
  /** 'sample' or 'empty'. Each test gets its own copy. */
  content: ['sample', { option: true }],

  /** Variables that override the server's, such as `{ GTFS_FILE: '' }`. */
  serverEnv: [{}, { option: true }],

  async installation({ content }, provide, { workerIndex }) {
    const installation = getInstallation(`worker${workerIndex}`);
    await createInstallation(installation, getInstallation(content));
    await provide(installation);
    await removeInstallation(installation);
  },

  /** `messages` lists the `{ to, subject, text }` of each mail that the servers sent. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  async mail({}, provide) {
    const messages = [];
    const directory = await mkdtemp(path.join(RUN_DIRECTORY, 'mail-'));
    const { env, stop } = await startMailServer(directory, (message) => messages.push(message));
    await provide({ env, messages });
    await stop();
  },

  server: provideServer,

  /** A second server on the same database and upload directory. */
  replica: provideServer,

  editor: ({ server }, provide) => provide(server.editor),

  /** An uncaught error in the page fails the test. */
  async app({ page, server }, provide) {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack));
    const app = new AppDriver(page, readRunSettings().previewUrl, server.url);
    await app.install();
    await provide(app);
    expect(pageErrors, 'uncaught errors in the page').toEqual([]);
  },
});
