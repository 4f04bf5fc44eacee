import pg from 'pg';

import {ConfigError} from '../src/config.js';

const DEFAULT_DATABASE_URL = 'postgres://preen:preen@127.0.0.1:5432/preen_dev';
const CONNECTION_TIMEOUT_MS = 5000;

/** Returns DATABASE_URL or its default, for `databaseName` if one is given. */
export function getDatabaseUrl(databaseName) {
  const databaseUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  return databaseName
    ? Object.assign(new URL(databaseUrl), {pathname: databaseName}).href
    : databaseUrl;
}

/** Calls `callback(client, databaseName)` on the server's maintenance database. */
async function administerDatabase(databaseUrl, callback) {
  const url = new URL(databaseUrl);
  const databaseName = decodeURIComponent(url.pathname.slice(1));
  url.pathname = 'postgres';
  const client = new pg.Client({
    connectionString: url.href,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return await callback(client, databaseName);
  } catch (error) {
    throw new ConfigError(
      `Cannot use PostgreSQL at ${url.host} (${error.message || error.code}): start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/preen_dev for a role with CREATEDB.`,
    );
  } finally {
    await client.end();
  }
}

/** Returns true if it created the database. */
export function createDatabaseIfMissing(
  databaseUrl,
  {templateName = 'template0'} = {},
) {
  return administerDatabase(databaseUrl, async (client, databaseName) => {
    const {rowCount} = await client.query(
      'select from pg_database where datname = $1',
      [databaseName],
    );
    if (rowCount === 0) {
      await client.query(
        `create database ${pg.escapeIdentifier(databaseName)} template ${pg.escapeIdentifier(templateName)} encoding 'UTF8'`,
      );
    }
    return rowCount === 0;
  });
}

/** Drops every database whose name starts with `namePrefix`. */
export function dropDatabases(namePrefix) {
  return administerDatabase(getDatabaseUrl(), async client => {
    const {rows} = await client.query(
      'select datname from pg_database where starts_with(datname, $1)',
      [namePrefix],
    );
    for (const {datname} of rows) {
      // WITH (FORCE) fails for a non-superuser while autovacuum is connected.
      await client.query(
        'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
        [datname],
      );
      await client.query(`drop database ${pg.escapeIdentifier(datname)}`);
    }
  });
}
