import {HOUR} from '@douz/domain/rules/time';
import {expect, test} from 'vitest';
import {connectionOf} from '../src/device/memory-device';
import {createPhone} from '../src/device/phone';
import {createMemoryApi} from '../src/memory/api';
import {createLocalGateway} from '../src/memory/local-gateway';
import {newFamily} from './support/families';

async function order(method) {
  const api = createMemoryApi();
  const phone = createPhone();
  const {http, basket} = await newFamily(api.backstage);
  const gateway = createLocalGateway(
    api,
    http.create({adapter: connectionOf(phone, api.adapter)}),
  );
  const {id} = await gateway.createOrder(
    {...basket, method, expectedTotal: 300},
    'key',
  );
  return {api, phone, gateway, id};
}

test.each([
  ['approve', 'paid'],
  ['decline', 'failed'],
])(
  'a card order is created, then pending, then on %s is %s for good',
  async (choice, status) => {
    const {gateway, id} = await order('card');
    expect(await gateway.getStatus(id)).toBe('created');
    expect(await gateway.hostedPageUrl(id)).toContain(id);
    expect(await gateway.getStatus(id)).toBe('pending');

    gateway[choice](id);
    gateway.approve(id);
    gateway.decline(id);
    expect(await gateway.getStatus(id)).toBe(status);
  },
);

test('a counter order has no page, and expires when the clock moves 73 hours', async () => {
  const {api, gateway, id} = await order('counter');
  expect(await gateway.hostedPageUrl(id)).toBeNull();

  api.setClock(api.now() + 73 * HOUR);
  expect(await gateway.getStatus(id)).toBe('expired');
});

test('nothing reaches it in airplane mode', async () => {
  const {phone, gateway, id} = await order('card');
  phone.setState({airplaneMode: true});
  await expect(gateway.hostedPageUrl(id)).rejects.toMatchObject({
    code: 'ERR_NETWORK',
  });

  phone.setState({airplaneMode: false});
  expect(await gateway.getStatus(id)).toBe('created');
});
