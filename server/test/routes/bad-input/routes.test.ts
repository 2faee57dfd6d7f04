import {exchange, send} from '@douz/dev/national/calls';
import {examples} from '@douz/dev/national/examples/examples';
import {expect, test, vi} from 'vitest';
import {runImport} from '../../../src/staff/imports/run-import';
import {startNetwork, validCall} from '../network';
import {departuresFrom} from '../openapi';
import {mutationsOf} from './mutations';
import {expectNoHarm, tryMutations} from './trial';

const world = startNetwork();
vi.setConfig({testTimeout: 180_000});
const routes = Object.keys(examples);

// Each accepted upload would otherwise start a process.
vi.mock('../../../src/staff/imports/import-process', () => ({
  runInOwnProcess: ({job}) => runImport(world.db, job, () => {}),
}));

test.each(routes)(
  '%s takes or refuses bad input cleanly, and still works',
  async route => {
    const {faults, unspoiled} = await tryMutations(world, route, mutationsOf);
    expect(faults).toEqual([]);
    await send(world.url, unspoiled);
  },
);

test('whatever was accepted can be read back', async () => {
  for (const route of routes.filter(each => each.startsWith('GET'))) {
    const answer = await exchange(
      world.url,
      (await validCall(world, route)).call,
    );
    expect(answer.status, route).toBeLessThan(400);
    expect(departuresFrom(world.operations[route], answer), route).toEqual([]);
  }
});

test('every job and import has run, and the books balance', () =>
  expectNoHarm(world));
