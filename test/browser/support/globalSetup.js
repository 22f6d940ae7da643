// Builds the server and the preview, and fills the two template installations that tests copy.
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import sirv from 'sirv';

import { writeDistrictFiles } from '../../../dev/sample/district/writeDistrictFiles.mjs';
import { seedSampleTower } from '../../../dev/sample/seedSampleTower.mjs';
import { checkPostgres } from '../../../dev/scripts/database.mjs';
import { createEditorClient, signIn } from '../../../dev/scripts/editorClient.mjs';
import { exportBundles } from '../../../dev/scripts/expo.mjs';
import { buildServer, checkGo } from '../../../dev/scripts/go.mjs';
import { DEV_DIRECTORY } from '../../../dev/scripts/paths.mjs';
import { TEST_ADMIN, runAccountCommand } from '../../../dev/scripts/testAdmin.mjs';
import { createInstallation, getInstallation, removeInstallation, withServer } from './installation';
import { PREVIEW_DIRECTORY, RUN_DIRECTORY, SERVER_BINARY, writeRunSettings } from './run';

const TEMPLATES = { empty: getInstallation('empty'), sample: getInstallation('sample') };

const isReused = (part, output) => process.env.REUSE_BUILD?.includes(part) && existsSync(output);

/** Resolves to a token of the test login, which is valid in every copy of the templates. */
async function prepareTemplates() {
  if (!isReused('server', SERVER_BINARY)) {
    await buildServer(SERVER_BINARY);
  }
  await createInstallation(TEMPLATES.empty);
  await runAccountCommand(SERVER_BINARY, 'create-admin', TEMPLATES.empty.databaseUrl);
  const { token } = await withServer(TEMPLATES.empty, {}, ({ url }) => signIn(url, TEST_ADMIN));
  await createInstallation(TEMPLATES.sample, TEMPLATES.empty);
  await withServer(TEMPLATES.sample, {}, ({ url }) => seedSampleTower(createEditorClient(url, token)));
  return token;
}

/** Resolves to the preview's URL. The file server ends with the test runner's process. */
async function servePreview() {
  if (!isReused('preview', PREVIEW_DIRECTORY)) {
    await exportBundles(DEV_DIRECTORY, PREVIEW_DIRECTORY, ['--platform', 'web']);
  }
  const fileServer = createServer(sirv(PREVIEW_DIRECTORY, { single: true, dotfiles: true }));
  await once(fileServer.listen(0, '127.0.0.1').unref(), 'listening');
  return `http://127.0.0.1:${fileServer.address().port}`;
}

async function removeRun() {
  await Promise.all(Object.values(TEMPLATES).map(removeInstallation));
  await rm(RUN_DIRECTORY, { recursive: true, force: true });
}

export default async function setUpRun() {
  await checkGo();
  await checkPostgres();
  await mkdir(RUN_DIRECTORY, { recursive: true });
  const tasks = [prepareTemplates(), servePreview(), writeDistrictFiles(RUN_DIRECTORY)];
  try {
    const [adminToken, previewUrl, dataFiles] = await Promise.all(tasks);
    writeRunSettings({ adminToken, previewUrl, dataFiles });
  } catch (error) {
    await Promise.allSettled(tasks);
    await removeRun();
    throw error;
  }
  return removeRun;
}
