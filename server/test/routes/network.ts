import {nextScene, prepareCall} from '@douz/dev/national/examples/example';
import {examples} from '@douz/dev/national/examples/examples';
import {seedNetwork} from '@douz/dev/national/seed';
import {LOOPBACK} from '@douz/dev/server/loopback';
import {Pool} from 'pg';
import {afterAll, beforeAll, vi} from 'vitest';
import {SETTINGS} from '../../src/settings/settings';
import {NetworkClock} from '../../src/time/network-clock';
import {ok} from '../support/client';
import {startWorld} from '../support/world';
import {operationsOf} from './openapi';
import {recordWrites} from './writes';

const FACILITIES = 2;

/** A world that holds the generated network, and knows its own OpenAPI operations. */
export function startNetwork() {
  const world = startWorld({TRUSTED_PROXIES: LOOPBACK});
  beforeAll(async () => {
    const {url, server, databaseUrl} = world;
    const pool = new Pool({connectionString: databaseUrl});
    const [settings, clock] = [server.get(SETTINGS), server.get(NetworkClock)];
    world.deployment = {url, settings, clock, pool, facilities: FACILITIES};
    await seedNetwork(databaseUrl, pool, FACILITIES, clock.today());
    await recordWrites(world);
    world.operations = operationsOf(
      await ok(world.anyone.get('/openapi.json')),
    );
  });
  afterAll(() => world.deployment.pool.end());
  return world;
}

/** A call that would succeed, and the scene that it was made for. */
export async function validCall(world, route) {
  const scene = nextScene(world.deployment);
  return {scene, call: await prepareCall(scene, route, examples[route])};
}

export function importsDone(world) {
  const running = () =>
    world.query("select from imports where status = 'running'");
  return vi.waitUntil(async () => (await running()).length === 0, 90_000);
}
