// Runs the Go tests. Arguments replace the default package pattern.
import { spawnSync } from 'node:child_process';
import { checkPostgres, getDatabaseUrl } from './database.mjs';
import { GO_ENVIRONMENT, checkGo } from './go.mjs';
import { SERVER_DIRECTORY } from './paths.mjs';
import { runScript } from './SetupError.mjs';

// Go's default of 10 minutes is short for the race detector on a slow CI machine.
const PACKAGE_TIMEOUT = '30m';

await runScript(async () => {
  await checkGo();
  await checkPostgres();
  const raceFlags = GO_ENVIRONMENT.CGO_ENABLED === '1' ? ['-race'] : [];
  const testArguments = process.argv.length > 2 ? process.argv.slice(2) : ['./...'];
  const { status } = spawnSync('go', ['test', '-timeout', PACKAGE_TIMEOUT, ...raceFlags, ...testArguments], {
    cwd: SERVER_DIRECTORY,
    // The tests create databases of their own, and the development database may not exist yet.
    env: { ...process.env, ...GO_ENVIRONMENT, DATABASE_URL: getDatabaseUrl('postgres') },
    stdio: 'inherit',
  });
  process.exitCode = status ?? 1;
});
