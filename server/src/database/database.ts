import {Socket} from 'node:net';
import {SECOND} from '@douz/domain/rules/time';
import {
  drizzle,
  NodePgDatabase,
  type NodePgQueryResultHKT,
} from 'drizzle-orm/node-postgres';
import type {PgDatabase} from 'drizzle-orm/pg-core';
import {Client, Pool, type PoolClient, type PoolConfig} from 'pg';

export {NodePgDatabase as Database};

/** The database or a transaction. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;
export type Transaction = Parameters<
  Parameters<NodePgDatabase['transaction']>[0]
>[0];

/** Under the app's 15 s timeout, so that a caller hears 503 and not nothing. */
export const LONGEST_SILENCE = 10 * SECOND;

export function openPool(url: string, config: PoolConfig = {}): Pool {
  const pool = new Pool({
    connectionString: url,
    application_name: 'douz',
    // Compiling a report's query takes longer than it saves.
    options: '-c jit=off',
    keepAlive: true,
    keepAliveInitialDelayMillis: 30 * SECOND,
    // Prepared statements live as long as their connection.
    idleTimeoutMillis: 60 * SECOND,
    connectionTimeoutMillis: 5 * SECOND,
    lock_timeout: 5 * SECOND,
    statement_timeout: 8 * SECOND,
    // Frees the locks of a process that vanished without closing its connection.
    idle_in_transaction_session_timeout: 30 * SECOND,
    ...config,
  });
  // A lost connection fails its own query. Unheard, it would end the process.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  return pool;
}

function socketOf(client: PoolClient): Socket | undefined {
  const stream = client instanceof Client && client.connection.stream;
  return stream instanceof Socket ? stream : undefined;
}

/**
 * Drops a connection that hangs while in use. pg's `query_timeout` would hand
 * it to the next caller with its transaction still open.
 */
export function droppingSilent(pool: Pool, after = LONGEST_SILENCE): Pool {
  return pool
    .on('connect', client => {
      const socket = socketOf(client);
      socket?.on('timeout', () => socket.destroy());
    })
    .on('acquire', client => socketOf(client)?.setTimeout(after))
    .on('release', (_error, client) => socketOf(client)?.setTimeout(0));
}

const byConnection = new WeakMap<PoolClient, NodePgDatabase>();

export function databaseOn(client: Pool | PoolClient | Client): NodePgDatabase {
  const db = drizzle({client, casing: 'snake_case'});
  if (client instanceof Pool) {
    // Drizzle never releases a connection whose BEGIN fails, so a few outages
    // would empty the pool for good.
    db.transaction = async (work, config) => {
      const connection = await client.connect();
      try {
        const own = byConnection.get(connection) ?? databaseOn(connection);
        byConnection.set(connection, own);
        return await own.transaction(work, config);
      } finally {
        connection.release();
      }
    };
  }
  return db;
}
