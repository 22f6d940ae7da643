import { SERVER_DIRECTORY } from './paths.mjs';
import { runCommand } from './processes.mjs';
import { SetupError } from './SetupError.mjs';

// With cgo on, the OpenStreetMap reader needs pkg-config and zlib's headers.
export const GO_ENVIRONMENT = { CGO_ENABLED: process.env.CGO_ENABLED || '0' };

export async function checkGo() {
  try {
    await runCommand('go', ['version']);
  } catch {
    throw new SetupError('Go was not found on PATH. Install Go 1.26 or later from https://go.dev/dl/.');
  }
}

/** Builds server/cmd/`name`. */
export function buildCommand(name, binary) {
  return runCommand('go', ['build', '-o', binary, `./cmd/${name}`], {
    cwd: SERVER_DIRECTORY,
    env: GO_ENVIRONMENT,
  });
}

export const buildServer = (binary) => buildCommand('ascent', binary);
