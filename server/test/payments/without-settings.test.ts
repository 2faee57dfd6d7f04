import {expect, test} from 'vitest';
import {addMember} from '../support/callers';
import {addPlan} from '../support/catalogue';
import {ok, refused} from '../support/client';
import {basketOf, placeOrder} from '../support/purchases';
import {startWorld} from '../support/world';

const world = startWorld({
  CMI_GATEWAY_URL: undefined,
  CMI_CLIENT_ID: undefined,
  CMI_STORE_KEY: undefined,
});

test('a processor without settings is neither offered nor faked', async () => {
  const member = await addMember(world);
  const basket = basketOf(member, await addPlan(world));
  expect((await ok(world.anyone.get('/network'))).processors).toEqual([
    'fatourati',
  ]);
  expect(await placeOrder(member, basket)).toMatchObject(
    refused(422, 'method_unavailable'),
  );
  expect(
    await ok(
      world.anyone.post('/pay/cmi/callback', new URLSearchParams({oid: '1'})),
    ),
  ).toBe('FAILURE');
  expect(
    (await placeOrder(member, {...basket, method: 'counter'})).status,
  ).toBe(200);
});
