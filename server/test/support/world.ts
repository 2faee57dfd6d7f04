import {createScratchDatabase, dropDatabase} from '@douz/dev/database';
import {startStack} from '@douz/dev/server/stack';
import {Pool} from 'pg';
import {afterAll, beforeAll, beforeEach, inject} from 'vitest';
import {Database} from '../../src/database/database';
import {clientOf} from './client';

/** A Monday. Morocco is on UTC then, so times in tests read as they are written. */
export const START = '2027-03-01T10:00:00Z';

/**
 * A real server on its own database, for the tests of one file. It has what
 * `startStack` returns, and each test begins with the clock stopped at START.
 */
export function startWorld(env = {}) {
  const world = Object.create(null);
  beforeAll(async () => {
    const databaseUrl = await createScratchDatabase(inject('templateUrl'));
    const stack = await startStack({
      databaseUrl,
      env: {SCHEDULED_JOBS: 'false', ...env},
    });
    Object.assign(world, stack, {
      databaseUrl,
      db: stack.server.get(Database),
      anyone: clientOf(stack.url),
      query: async (text, values?) =>
        (await stack.server.get(Pool).query(text, values)).rows,
      setTime: iso => stack.clock.freeze(Date.parse(iso)),
    });
    world.setTime(START);
  });
  beforeEach(() => world.setTime(START));
  afterAll(async () => {
    await world.stop();
    await dropDatabase(world.databaseUrl);
  });
  return world;
}
