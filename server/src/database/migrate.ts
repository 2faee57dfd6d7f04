import {fileURLToPath} from 'node:url';
import {migrate} from 'drizzle-orm/node-postgres/migrator';
import {Logger, runMigrations} from 'graphile-worker';
import {Client} from 'pg';
import {databaseOn} from './database';

const migrationsFolder = fileURLToPath(
  new URL('../../migrations', import.meta.url),
);

/** Processes that start together take turns, so each migration runs once. */
export async function migrateDatabase(connectionString: string): Promise<void> {
  const client = new Client({connectionString, connectionTimeoutMillis: 5000});
  await client.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('douz migrations'))");
    await runMigrations({connectionString, logger: new Logger(() => () => {})});
    await migrate(databaseOn(client), {migrationsFolder});
  } finally {
    await client.end();
  }
}
