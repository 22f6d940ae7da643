import { spawn } from 'node:child_process';
import pWaitFor from 'p-wait-for';
import { isRunning, stopProcess } from './processes.mjs';
import { SetupError } from './SetupError.mjs';

const HEALTH_POLL_INTERVAL_MS = 50;

async function isHealthy(url) {
  const response = await fetch(`${url}/health`).catch(() => null);
  await response?.body.cancel();
  return response?.ok ?? false;
}

/** Runs `ascent serve` and resolves once /health answers 200. `onLog` receives its output. */
export async function startServer({ binary, host = '127.0.0.1', port, env, onLog }) {
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(binary, ['serve'], {
    env: { ...env, LISTEN_ADDRESS: `${host}:${port}` },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  child.stdout.on('data', onLog);
  child.stderr.on('data', onLog);
  await pWaitFor(async () => !isRunning(child) || (await isHealthy(url)), {
    interval: HEALTH_POLL_INTERVAL_MS,
  });
  if (!isRunning(child)) {
    throw new SetupError('The server stopped while starting. Its log gives the cause.');
  }
  return { url, child, stop: () => stopProcess(child) };
}
