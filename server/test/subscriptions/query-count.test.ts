import {Pool} from 'pg';
import {expect, test, vi} from 'vitest';
import {addMember, addPerson} from '../support/callers';
import {addPlan} from '../support/catalogue';
import {ok} from '../support/client';
import {awaitDelivery} from '@douz/dev/inbox/delivery';
import {basketOf, buy} from '../support/purchases';
import {startWorld} from '../support/world';

const world = startWorld();
const HOME_AND_REGISTRATIONS = [
  '/account',
  '/beneficiaries',
  '/orders',
  '/subscriptions',
  '/access-tokens',
  '/invoices',
];

async function queriesForFamilyOf(size) {
  const member = await addMember(world);
  const people = await Promise.all(
    Array.from({length: size}, () => addPerson(world, member)),
  );
  await buy(
    world,
    member,
    basketOf(member, await addPlan(world, {capacity: size}), people),
  );
  expect(await ok(member.get('/subscriptions'))).toHaveLength(size);
  await awaitDelivery(world.server);

  const query = vi.spyOn(world.server.get(Pool), 'query');
  await Promise.all(HOME_AND_REGISTRATIONS.map(path => ok(member.get(path))));
  const count = query.mock.calls.length;
  query.mockRestore();
  return count;
}

test('each read is one query after the session, for one subscription as for fifty', async () => {
  expect(await queriesForFamilyOf(1)).toBe(HOME_AND_REGISTRATIONS.length * 2);
  expect(await queriesForFamilyOf(50)).toBe(HOME_AND_REGISTRATIONS.length * 2);
});
