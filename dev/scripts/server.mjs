import pWaitFor from 'p-wait-for';
import { startProcess } from './processes.mjs';
import { SetupError } from './SetupError.mjs';

const HEALTH_POLL_INTERVAL_MS = 50;
const LISTENING_LOG_PATTERN = /"msg":"listening".*"address":"[^"]*:(\d+)"/;

async function isHealthy(url) {
  const response = await fetch(`${url}/health`).catch(() => null);
  await response?.body.cancel();
  return response?.ok ?? false;
}

/** Runs `ascent serve` with exactly the variables in `env`, and resolves once /health answers 200. */
export async function startServer({ binary, env, onLine }) {
  let url = null;
  const server = startProcess(binary, ['serve'], {
    env,
    onLine(line) {
      const port = line.match(LISTENING_LOG_PATTERN)?.[1];
      url = port ? `http://127.0.0.1:${port}` : url;
      onLine(line);
    },
  });
  const hasFinishedStarting = async () => !server.isRunning() || (url !== null && (await isHealthy(url)));
  await pWaitFor(hasFinishedStarting, { interval: HEALTH_POLL_INTERVAL_MS });
  if (!server.isRunning()) {
    await server.exit;
    throw new SetupError('The server stopped while starting. Its log gives the cause.');
  }
  return { ...server, url };
}
