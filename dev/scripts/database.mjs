import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';
import { SetupError } from './SetupError.mjs';

const DEBIAN_SOCKET_DIRECTORY = '/var/run/postgresql';
const MAINTENANCE_DATABASE = 'postgres';
const CONNECTION_TIMEOUT_MS = 15_000;
const AUTHORIZATION_ERROR_CLASS = '28';
const INSUFFICIENT_PRIVILEGE = '42501';

/** Debian admits a local user through its socket; Homebrew and Postgres.app admit one through localhost. */
function getDefaultDatabaseUrl() {
  const host = existsSync(DEBIAN_SOCKET_DIRECTORY) ? DEBIAN_SOCKET_DIRECTORY : 'localhost';
  return `postgres:///ascent_dev?${new URLSearchParams({ host, user: userInfo().username })}`;
}

/** Returns DATABASE_URL or the local default. `databaseName` replaces the database that it names. */
export function getDatabaseUrl(databaseName) {
  const url = URL.parse(process.env.DATABASE_URL || getDefaultDatabaseUrl());
  if (!url?.protocol.startsWith('postgres') || url.pathname.length < 2) {
    throw new SetupError('DATABASE_URL must have the form postgres://user:password@host:5432/database.');
  }
  if (databaseName) {
    url.pathname = `/${databaseName}`;
  }
  return url.href;
}

export const getDatabaseName = () => decodeURIComponent(new URL(getDatabaseUrl()).pathname.slice(1));

function describeFailure(error, { host, port, user }) {
  if (error.code === INSUFFICIENT_PRIVILEGE) {
    return `PostgreSQL's role "${user}" cannot create databases. As a superuser, run: ALTER ROLE "${user}" CREATEDB;`;
  }
  if (error.code?.startsWith(AUTHORIZATION_ERROR_CLASS)) {
    return `PostgreSQL refused the sign-in (${error.message}). Set DATABASE_URL, or create the role: sudo -u postgres createuser --createdb ${user}`;
  }
  if (error instanceof pg.DatabaseError) {
    return `PostgreSQL reported: ${error.message}`;
  }
  return `PostgreSQL cannot be reached at ${host}:${port} (${error.code ?? error.message}). Install and start it (Debian: sudo service postgresql start; macOS: brew services start postgresql@17), or set DATABASE_URL.`;
}

async function runMaintenanceQuery(text, values) {
  const client = new pg.Client({
    connectionString: getDatabaseUrl(MAINTENANCE_DATABASE),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return await client.query(text, values);
  } catch (error) {
    throw new SetupError(describeFailure(error, client));
  } finally {
    await client.end();
  }
}

export const checkPostgres = () => runMaintenanceQuery('SELECT 1');

export function createDatabase(name, template = 'template1') {
  return runMaintenanceQuery(
    `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE ${pg.escapeIdentifier(template)}`,
  );
}

export async function createDatabaseIfMissing(name) {
  const { rowCount } = await runMaintenanceQuery('SELECT 1 FROM pg_database WHERE datname = $1', [name]);
  if (rowCount === 0) {
    await createDatabase(name);
  }
}

export const dropDatabase = (name) =>
  runMaintenanceQuery(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)}`);
