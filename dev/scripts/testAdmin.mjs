import { runCommand } from './processes.mjs';

export const TEST_ADMIN = { email: 'admin@example.com', password: 'harbour-crest-118' };

/** Runs the server's `create-admin` or `reset-password` subcommand for the test login. */
export function runAccountCommand(binary, subcommand, databaseUrl) {
  return runCommand(binary, [subcommand, '--email', TEST_ADMIN.email], {
    env: { DATABASE_URL: databaseUrl },
    input: `${TEST_ADMIN.password}\n`,
  });
}
