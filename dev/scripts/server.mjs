import { startProcess } from './processes.mjs';

const LISTENING_LOG_PATTERN = /"msg":"listening".*"address":"[^"]*:(\d+)"/;

async function isHealthy(url) {
  const response = await fetch(`${url}/health`).catch(() => null);
  await response?.body.cancel();
  return response?.ok ?? false;
}

/**
 * Runs `ascent serve` with exactly the variables in `env`, and resolves once /health answers 200.
 * `commandPrefix` is a command that executes it, such as taskset with its arguments.
 */
export async function startServer({ binary, env, onLine, commandPrefix = [] }) {
  let url = null;
  const [command, ...args] = [...commandPrefix, binary, 'serve'];
  const server = startProcess(command, args, {
    env,
    onLine(line) {
      const port = line.match(LISTENING_LOG_PATTERN)?.[1];
      url = port ? `http://127.0.0.1:${port}` : url;
      onLine(line);
    },
  });
  await server.waitUntilReady(() => url !== null && isHealthy(url), 'The server');
  return { ...server, url };
}
