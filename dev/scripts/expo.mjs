import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { DEV_DIRECTORY, EXPO_CLI, ROOT_DIRECTORY } from './paths.mjs';
import { runCommand, startProcess } from './processes.mjs';

const READY_LOG_PATTERN = /Waiting on /;
const RELEASE_FLAGS = ['--platform', 'ios', '--platform', 'android', '--source-maps'];
// Expo ships Hermes's compiler for Linux on x64 only.
const CAN_COMPILE_BYTECODE = process.platform !== 'linux' || process.arch === 'x64';

async function startExpo(name, projectDirectory, args, env) {
  let isReady = false;
  const expo = startProcess(process.execPath, [EXPO_CLI, 'start', ...args], {
    cwd: projectDirectory,
    env: { ...process.env, ...env },
    onLine(line) {
      isReady ||= READY_LOG_PATTERN.test(line);
      console.log(`[${name}] ${line}`);
    },
  });
  await expo.waitUntilReady(() => isReady, `Expo (${name})`);
  return expo;
}

/** Serves the production entry, with the real native modules, to a development build. */
export function startPhoneBundler({ host, ports, serverUrl }) {
  return startExpo('phone', ROOT_DIRECTORY, ['--dev-client', '--port', ports.phone], {
    REACT_NATIVE_PACKAGER_HOSTNAME: host,
    EXPO_PUBLIC_API_URL: serverUrl,
  });
}

/** Serves the development entry, with its stand-ins, to a browser. */
export function startPreviewBundler({ ports }) {
  return startExpo('preview', DEV_DIRECTORY, ['--web', '--localhost', '--port', ports.preview], {
    BROWSER: 'none',
    EXPO_PUBLIC_API_URL: `http://localhost:${ports.server}`,
  });
}

/** Runs `expo export` for the project in `projectDirectory`. */
export function exportBundles(projectDirectory, outputDirectory, args, env) {
  return runCommand(process.execPath, [EXPO_CLI, 'export', '--output-dir', outputDirectory, ...args], {
    cwd: projectDirectory,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
}

/** Exports the iOS and Android bundles, and resolves to each platform's `{ bundle, assets }`. */
export async function exportReleaseBundles(outputDirectory) {
  const flags = [...RELEASE_FLAGS, ...(CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode'])];
  await exportBundles(ROOT_DIRECTORY, outputDirectory, flags, {
    EXPO_PUBLIC_API_URL: 'https://ascent.example',
  });
  return JSON.parse(await readFile(path.join(outputDirectory, 'metadata.json'), 'utf8')).fileMetadata;
}
