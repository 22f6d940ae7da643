// An installation is a database and its upload directory. Any number of servers can share one.
import { cp, mkdir, rm } from 'node:fs/promises';
import path from 'node:path';

import { createDatabase, dropDatabase, getDatabaseUrl } from '../../../dev/scripts/database.mjs';
import { startServer } from '../../../dev/scripts/server.mjs';
import { RUN_DIRECTORY, RUN_NAME, SERVER_BINARY } from './run';

const JWT_SECRET = 'a-secret-that-signs-only-test-tokens';

export function getInstallation(name) {
  const databaseName = `${RUN_NAME}_${name}`;
  return {
    databaseName,
    databaseUrl: getDatabaseUrl(databaseName),
    filesDirectory: path.join(RUN_DIRECTORY, 'files', name),
  };
}

/** Creates an installation, as a copy of `template` if one is given. No server may be running on `template`. */
export async function createInstallation(installation, template) {
  await createDatabase(installation.databaseName, template?.databaseName);
  await mkdir(installation.filesDirectory, { recursive: true });
  if (template) {
    await cp(template.filesDirectory, installation.filesDirectory, { recursive: true });
  }
}

export async function removeInstallation({ databaseName, filesDirectory }) {
  await dropDatabase(databaseName);
  await rm(filesDirectory, { recursive: true, force: true });
}

/** Runs `callback` with a server on `installation`, then stops the server. Its log is appended to `logLines`. */
export async function withServer(installation, { env, logLines = [] }, callback) {
  const server = await startServer({
    binary: SERVER_BINARY,
    env: {
      ...process.env,
      DATABASE_URL: installation.databaseUrl,
      FILES_DIRECTORY: installation.filesDirectory,
      JWT_SECRET,
      LISTEN_ADDRESS: '127.0.0.1:0',
      ...env,
    },
    onLine: (line) => logLines.push(line),
  }).catch((error) => {
    throw new Error([error.message, ...logLines].join('\n'));
  });
  try {
    return await callback(server);
  } finally {
    await server.stop();
  }
}
