import {
  drizzle,
  NodePgDatabase,
  type NodePgQueryResultHKT,
} from 'drizzle-orm/node-postgres';
import type {PgDatabase} from 'drizzle-orm/pg-core';
import {Pool, type Client} from 'pg';

export {NodePgDatabase as Database};

/** The database or a transaction. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;
export type Transaction = Parameters<
  Parameters<NodePgDatabase['transaction']>[0]
>[0];

export function openPool(url: string): Pool {
  const pool = new Pool({
    connectionString: url,
    connectionTimeoutMillis: 5000,
    lock_timeout: 5000,
  });
  // A lost connection fails its own query. Unheard, it would end the process.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  return pool;
}

export function databaseOn(client: Pool | Client): NodePgDatabase {
  return drizzle({client, casing: 'snake_case'});
}
