import {randomUUID} from 'node:crypto';
import {toCentimes} from '@douz/domain/rules/money';
import {SettlementService} from '../../src/payments/settlement.service';
import {ok} from './client';

/** The plan's first slots, for the holder unless others are named. */
export function basketOf(member, plan, people = [member.self]) {
  return {
    planId: plan.id,
    slotIds: plan.slotIds,
    beneficiaryIds: people.map(person => person.id),
  };
}

/** Orders by card at the quoted total, unless the request says otherwise. */
export async function placeOrder(member, request, key = randomUUID()) {
  const expectedTotal =
    request.expectedTotal ??
    (await member.post('/orders/quote', request)).body.total ??
    0;
  return member.post(
    '/orders',
    {method: 'card', ...request, expectedTotal},
    {'idempotency-key': key},
  );
}

/** Settles an order as CMI's callback would. */
export function settle(world, order) {
  return world.server.get(SettlementService).receive(order.id, {
    tender: 'cmi',
    externalId: randomUUID(),
    amount: toCentimes(order.total),
  });
}

/** A paid order. */
export async function buy(world, member, request) {
  const order = await ok(placeOrder(member, request));
  await settle(world, order);
  return ok(member.get(`/orders/${order.id}`));
}

/** The token that the member's phone would show now. */
export async function tokenOf(member, subscriptionId?) {
  const {passes} = await ok(member.get('/access-tokens?count=1'));
  return passes.find(
    pass => !subscriptionId || pass.subscriptionId === subscriptionId,
  ).token;
}

/** A registration paid in cash at the counter. */
export function registerOnSite(cashier, plan, person = {}, key = randomUUID()) {
  const request = {
    planId: plan.id,
    slotIds: plan.slotIds,
    fullName: 'Salma Idrissi',
    birthDate: '2015-04-03',
    ...person,
  };
  return cashier.post('/staff/registrations', request, {
    'idempotency-key': key,
  });
}
