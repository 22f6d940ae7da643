// `npm run dev`: starts the server, a mail stand-in and Expo for a phone and for the browser preview.
import { mkdir } from 'node:fs/promises';
import { homedir } from 'node:os';
import path from 'node:path';
import { chooseAddresses, printAddresses } from './addresses.mjs';
import { createDatabaseIfMissing, getDatabaseName, getDatabaseUrl } from './database.mjs';
import { connectTestAdmin, resolveDataFiles, startDevServer } from './devServer.mjs';
import { startPhoneBundler, startPreviewBundler } from './expo.mjs';
import { buildServer, checkGo } from './go.mjs';
import { startMailServer } from './mailServer.mjs';
import { DEV_DIRECTORY } from './paths.mjs';
import { stopAllProcesses } from './processes.mjs';
import { seedOnce } from './seedOnce.mjs';
import { SetupError, runScript } from './SetupError.mjs';

const EMPTY_FLAG = '--empty';

// Uploads belong to their database, which every clone on this machine shares.
const STATE_ROOT = path.join(process.env.XDG_STATE_HOME || path.join(homedir(), '.local/state'), 'ascent');

function parseArguments() {
  const unknownArgument = process.argv.slice(2).find((argument) => argument !== EMPTY_FLAG);
  if (unknownArgument) {
    throw new SetupError(`Unknown argument ${unknownArgument}. Usage: npm run dev [-- ${EMPTY_FLAG}]`);
  }
  return { isEmpty: process.argv.includes(EMPTY_FLAG) };
}

function printMail({ to, subject, text }) {
  console.log(`To: ${to.join(', ')}\nSubject: ${subject}\n\n${text}`.replace(/^/gm, '[mail] '));
}

async function prepareInstallation(databaseName) {
  await checkGo();
  await createDatabaseIfMissing(databaseName);
  const stateDirectory = path.join(STATE_ROOT, databaseName);
  await mkdir(path.join(stateDirectory, 'files'), { recursive: true });
  console.log('Building the server...');
  const binary = path.join(DEV_DIRECTORY, '.state/ascent');
  await buildServer(binary);
  return { binary, databaseUrl: getDatabaseUrl(databaseName), stateDirectory };
}

/** Runs until the server or a bundler exits, which is an error. */
async function runEnvironment() {
  const { isEmpty } = parseArguments();
  const dataFiles = resolveDataFiles();
  const installation = await prepareInstallation(getDatabaseName() + (isEmpty ? '_empty' : ''));
  const addresses = await chooseAddresses();
  const mail = await startMailServer(installation.stateDirectory, printMail);
  const server = await startDevServer({ ...installation, addresses, env: { ...mail.env, ...dataFiles } });
  const editor = await connectTestAdmin(installation, server.url);
  if (!isEmpty) {
    await seedOnce(editor, installation.stateDirectory);
  }
  const bundlers = await Promise.all([startPhoneBundler(addresses), startPreviewBundler(addresses)]);
  await printAddresses(addresses);
  await Promise.race([server, ...bundlers].map(({ exit }) => exit));
  throw new SetupError(
    'The server or Expo stopped, so the rest was stopped too. The log above gives the cause.',
  );
}

const stopSignal = new Promise((resolve) => {
  ['SIGINT', 'SIGTERM', 'SIGHUP'].forEach((signal) => process.on(signal, resolve));
});
await runScript(() => Promise.race([stopSignal, runEnvironment()]));
await stopAllProcesses();
process.exit();
