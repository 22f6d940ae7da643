import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { promisify } from 'node:util';

const execFileAsync = promisify(execFile);

/** Runs a command to its end, with `input` on standard input. A failure's message includes its output. */
export async function runCommand(command, args, { cwd, env, input } = {}) {
  const execution = execFileAsync(command, args, { cwd, env: { ...process.env, ...env } });
  execution.child.stdin.end(input);
  try {
    await execution;
  } catch (error) {
    error.message += error.stdout;
    throw error;
  }
}

export const isRunning = (child) => child.exitCode === null && child.signalCode === null;

export async function stopProcess(child) {
  if (isRunning(child)) {
    child.kill('SIGTERM');
    await once(child, 'exit');
  }
}
