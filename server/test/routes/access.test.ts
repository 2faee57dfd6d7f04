import {subscribe} from 'node:diagnostics_channel';
import {examples} from '@douz/dev/national/examples/examples';
import {failures} from '@douz/domain/failures/refusal';
import {describe, expect, onTestFinished, test, vi} from 'vitest';
import {AccessRule} from '../../src/http/access-rules';
import {NetworkController} from '../../src/network/network.controller';
import {expectBooksToBalance} from '../support/books';
import {
  callAs,
  kindOf,
  namingNoFacility,
  namingOtherFacility,
  roleOf,
  watchedCallAs,
} from './callers';
import {startNetwork, validCall} from './network';
import {departuresFrom, undescribedIn} from './openapi';
import {CALLERS, NOT_API, OTHER_REFUSALS, RULES} from './who-gets-in';

const served = [];
subscribe('fastify.initialization', ({fastify}) =>
  fastify.addHook('onRoute', ({method, url}) => {
    if (method !== 'HEAD') {
      served.push(`${method} ${url.replace(/:(\w+)/g, '{$1}')}`);
    }
  }),
);

const world = startNetwork();
vi.setConfig({testTimeout: 180_000});

function routesOf({routes}) {
  return routes
    .trim()
    .split('\n')
    .flatMap(line => {
      const words = line.trim().split(' ');
      return words.slice(0, -1).map(method => `${method} ${words.at(-1)}`);
    });
}

function refusalOf(caller, route, lets) {
  if (!lets.map(kindOf).includes(kindOf(caller))) {
    return {code: 'unauthenticated'};
  }
  if (!lets.includes(roleOf(caller))) {
    return {code: 'forbidden'};
  }
  return OTHER_REFUSALS[route] ?? {code: 'not_found'};
}

async function expectRefused(caller, example, {code, tells = []}) {
  const {status, text, writes} = await callAs(world, caller, example);
  const [expected, message] = failures[code];
  expect(status, `${caller} got ${text.slice(0, 200)}`).toBe(expected);
  const told = Object.fromEntries(tells.map(key => [key, expect.anything()]));
  expect(JSON.parse(text), caller).toEqual({code, message, ...told});
  expect(writes, caller).toEqual([]);
}

async function expectNoWayRound(caller, example) {
  const own = await watchedCallAs(world, caller, namingOtherFacility(example));
  const none = await watchedCallAs(world, caller, namingNoFacility(example));
  expect([...own.reached, ...none.reached], caller).toEqual([]);
  if (example.call.path.includes('facilityId=')) {
    // A report's totals bear no id, so they are compared.
    expect(none.text, caller).toBe(own.text);
  }
}

function expectServed(caller, route, answer) {
  expect(
    answer.status,
    `${caller} got ${answer.text.slice(0, 200)}`,
  ).toBeLessThan(400);
  expect(departuresFrom(world.operations[route], answer), caller).toEqual([]);
}

describe.each(RULES.map(each => [each.rule, each]))(
  '%s',
  (_rule, {lets, theirOwn = [], ...rule}) => {
    const refused = CALLERS.filter(
      caller => ![...lets, ...theirOwn].includes(caller),
    );

    test.each(routesOf(rule))('%s', async route => {
      // The first to be let in sends the very call that the others were refused.
      let example = await validCall(world, route);
      expect(undescribedIn(world.operations[route], example.call)).toEqual([]);
      const namesFacility = JSON.stringify(example.call).includes(
        example.scene.facilityId,
      );
      for (const caller of refused) {
        await expectRefused(caller, example, refusalOf(caller, route, lets));
        if (namesFacility && lets.includes(roleOf(caller))) {
          await expectNoWayRound(caller, await validCall(world, route));
        }
      }
      for (const caller of lets) {
        example ??= await validCall(world, route);
        const answer = await callAs(world, caller, example);
        expectServed(caller, route, answer);
        expect(answer.text, caller).toContain(example.call.expects ?? '');
        example = undefined;
      }
      for (const caller of theirOwn) {
        const answer = await watchedCallAs(
          world,
          caller,
          await validCall(world, route),
        );
        expectServed(caller, route, answer);
        expect(answer.reached, caller).toEqual([]);
      }
    });
  },
);

test('the books balance after all of that', () => expectBooksToBalance(world));

test('every route served is in OpenAPI, in the table and in the examples', () => {
  const routes = served.filter(route => !NOT_API.includes(route)).sort();
  expect(Object.keys(world.operations).sort()).toEqual(routes);
  expect(RULES.flatMap(routesOf).sort()).toEqual(routes);
  expect(Object.keys(examples).sort()).toEqual(routes);
});

test('OpenAPI names the kind of token that each route takes', () => {
  for (const {lets, ...rule} of RULES) {
    const tokens = lets.includes('nobody') ? {} : {[kindOf(lets[0])]: []};
    for (const route of routesOf(rule)) {
      const {security = []} = world.operations[route];
      expect(Object.assign({}, ...security), route).toEqual(tokens);
    }
  }
});

test('a route that declares no rule refuses everyone', async () => {
  const rule = Reflect.getMetadata(AccessRule.KEY, NetworkController);
  Reflect.deleteMetadata(AccessRule.KEY, NetworkController);
  onTestFinished(() =>
    Reflect.defineMetadata(AccessRule.KEY, rule, NetworkController),
  );
  const example = await validCall(world, 'GET /network');
  for (const caller of CALLERS) {
    await expectRefused(caller, example, {code: 'forbidden'});
  }
});

describe('the walk can see', () => {
  test.each([
    ['member', 'GET /beneficiaries'],
    ['manager', 'GET /staff/team'],
    ['manager', 'POST /staff/gates/{id}/revoke'],
  ])('what the %s reaches by %s', async (caller, route) => {
    const {reached} = await watchedCallAs(
      world,
      caller,
      await validCall(world, route),
    );
    expect(reached).not.toEqual([]);
  });

  test('a field that OpenAPI does not describe', async () => {
    const route = 'GET /subscriptions';
    const answer = await callAs(world, 'member', await validCall(world, route));
    const bytes = answer.text.replace('"plan":{', '"plan":{"margin":1,');
    expect(departuresFrom(world.operations[route], {...answer, bytes})).toEqual(
      [expect.stringContaining('margin')],
    );
  });
});
