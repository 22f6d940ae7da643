import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { writeDistrictFiles } from '../sample/district/writeDistrictFiles.mjs';
import { createEditorClient, signIn } from './editorClient.mjs';
import { startServer } from './server.mjs';
import { SetupError } from './SetupError.mjs';
import { TEST_ADMIN, runAccountCommand } from './testAdmin.mjs';

const JWT_SECRET_BYTES = 32;
const SUCCESSFUL_REQUEST_PATTERN = /"msg":"request".*"status":[123]\d\d\b/;

/** Leaves out successful requests, of which the seed alone makes hundreds. */
function printLogLine(line) {
  if (!SUCCESSFUL_REQUEST_PATTERN.test(line)) {
    console.log(`[server] ${line}`);
  }
}

/** Returns OSM_FILE and GTFS_FILE, where set, as absolute paths. npm sets INIT_CWD to the caller's directory. */
export function resolveDataFiles() {
  const names = ['OSM_FILE', 'GTFS_FILE'].filter((name) => process.env[name]);
  return Object.fromEntries(
    names.map((name) => {
      const file = path.resolve(process.env.INIT_CWD ?? '', process.env[name]);
      if (!existsSync(file)) {
        throw new SetupError(
          `${name} names ${file}, which does not exist. Correct it, or unset it to use the sample district.`,
        );
      }
      return [name, file];
    }),
  );
}

/** Starts the server on every interface, so that a phone can reach it. `env` overrides the defaults. */
export async function startDevServer({ binary, databaseUrl, stateDirectory, addresses, env }) {
  const { ports, serverUrl, previewUrl } = addresses;
  return startServer({
    binary,
    env: {
      ...process.env,
      ...(await writeDistrictFiles(stateDirectory)),
      DATABASE_URL: databaseUrl,
      JWT_SECRET: process.env.JWT_SECRET || randomBytes(JWT_SECRET_BYTES).toString('hex'),
      FILES_DIRECTORY: path.join(stateDirectory, 'files'),
      LISTEN_ADDRESS: `:${ports.server}`,
      PUBLIC_URL: serverUrl,
      ALLOWED_ORIGINS: `${previewUrl},http://127.0.0.1:${ports.preview}`,
      ...env,
    },
    onLine: printLogLine,
  });
}

/** Returns a client signed in as the test login. It creates that account, or restores its password. */
export async function connectTestAdmin({ binary, databaseUrl }, serverUrl) {
  await runAccountCommand(binary, 'create-admin', databaseUrl).catch(() =>
    runAccountCommand(binary, 'reset-password', databaseUrl),
  );
  const { token } = await signIn(serverUrl, TEST_ADMIN);
  return createEditorClient(serverUrl, token);
}
