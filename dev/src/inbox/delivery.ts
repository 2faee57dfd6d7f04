import {setTimeout as sleep} from 'node:timers/promises';
import {Pool} from 'pg';
import type {Stack} from '../server/stack';

const BETWEEN_LOOKS_MS = 20;

const OUTSTANDING = `
  select from graphile_worker.jobs
  where locked_at is not null or (run_at <= now() and attempts < max_attempts)
  limit 1`;

/** Waits for the server to finish the jobs that are due. False if it took too long. */
export async function awaitDelivery(
  server: Stack['server'],
  patienceMs = 3000,
): Promise<boolean> {
  const deadline = Date.now() + patienceMs;
  while ((await server.get(Pool).query(OUTSTANDING)).rowCount) {
    if (Date.now() > deadline) {
      return false;
    }
    await sleep(BETWEEN_LOOKS_MS);
  }
  return true;
}
