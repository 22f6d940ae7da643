import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import pWaitFor from 'p-wait-for';
import { SetupError } from './SetupError.mjs';

const POLL_INTERVAL_MS = 50;
const MAX_OUTPUT_BYTES = 16 * 1024 * 1024;

const execFileAsync = promisify(execFile);
const startedProcesses = new Set();

/** Runs a command with `input` on standard input. Resolves to its output, which a failure's message includes. */
export async function runCommand(command, args, { cwd, env, input } = {}) {
  const execution = execFileAsync(command, args, {
    cwd,
    env: { ...process.env, ...env },
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  execution.child.stdin.end(input);
  try {
    return (await execution).stdout;
  } catch (error) {
    error.message += error.stdout;
    throw error;
  }
}

/** Starts a long-running command. `onLine` receives each line of its output. */
export function startProcess(command, args, { cwd, env, onLine }) {
  const child = spawn(command, args, { cwd, env, stdio: ['ignore', 'pipe', 'pipe'] });
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', onLine);
  }
  const exit = once(child, 'close');
  const hasExited = () => child.exitCode !== null || child.signalCode !== null;
  const startedProcess = {
    pid: child.pid,
    exit,
    async waitUntilReady(isReady, label) {
      await pWaitFor(() => hasExited() || isReady(), { interval: POLL_INTERVAL_MS });
      if (hasExited()) {
        await exit;
        throw new SetupError(`${label} stopped while starting. Its log gives the cause.`);
      }
    },
    async stop() {
      child.kill('SIGTERM');
      await exit;
    },
  };
  startedProcesses.add(startedProcess);
  return startedProcess;
}

/** Stops everything that startProcess started, including what starts during the call. */
export async function stopAllProcesses() {
  for (const startedProcess of startedProcesses) {
    await startedProcess.stop();
  }
}
