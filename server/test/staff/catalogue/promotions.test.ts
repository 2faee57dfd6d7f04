import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {addMember, addStaff} from '../../support/callers';
import {addPlan, addPromotion} from '../../support/catalogue';
import {ok, refused} from '../../support/client';
import {basketOf, placeOrder} from '../../support/purchases';
import {startWorld} from '../../support/world';
import {actionsOf, managedFacility} from './support';

const world = startWorld();
const PROMOTIONS = '/staff/catalogue/promotions';

const draftFor = (facilityIds, values = {}) => ({
  titles: {fr: 'Rentrée'},
  percentOff: 25,
  code: ' rentree25 ',
  facilityIds,
  validFrom: '2027-03-01',
  validTo: '2027-03-31',
  ...values,
});

test('an order keeps its discount whatever then happens to the promotion', async () => {
  const {manager, plan} = await managedFacility(world);
  const draft = draftFor([plan.facilityId]);
  const {id} = await ok(manager.post(PROMOTIONS, draft));
  const order = member =>
    placeOrder(member, {...basketOf(member, plan), promoCode: 'Rentree25'});
  const first = await addMember(world);
  const placed = await ok(order(first));

  await ok(manager.put(`${PROMOTIONS}/${id}`, {...draft, percentOff: 5}));
  expect(await ok(manager.delete(`${PROMOTIONS}/${id}`))).toEqual({
    outcome: 'archived',
  });
  expect(await ok(manager.get(PROMOTIONS))).toMatchObject([
    {id, code: 'RENTREE25', archived: true, sold: true},
  ]);
  expect((await ok(first.get(`/orders/${placed.id}`))).total).toBe(150);

  const second = await addMember(world);
  expect(await order(second)).toMatchObject(refused(422, 'promo_code_invalid'));
  await ok(manager.post(`${PROMOTIONS}/${id}/restore`));
  expect((await ok(order(second))).total).toBe(190);
  expect(await actionsOf(world, manager)).toEqual([
    'promotion_added',
    'promotion_changed',
    'promotion_archived',
    'promotion_restored',
  ]);
});

test('an empty code is no code, and an unused promotion is deleted', async () => {
  const {manager, plan} = await managedFacility(world);
  const {id} = await ok(
    manager.post(PROMOTIONS, draftFor([plan.facilityId], {code: ''})),
  );

  expect(await ok(world.anyone.get('/promotions'))).toContainEqual(
    expect.objectContaining({id, needsCode: false}),
  );
  expect(await ok(manager.delete(`${PROMOTIONS}/${id}`))).toEqual({
    outcome: 'deleted',
  });
  expect(await ok(manager.get(PROMOTIONS))).toEqual([]);
});

test('a manager sees a shared promotion, and changes only their facility’s own', async () => {
  const {manager, plan} = await managedFacility(world);
  const other = await addPlan(world);
  const both = [plan.facilityId, other.facilityId];
  const shared = await addPromotion(world, plan, {facilityIds: both});
  const foreign = await addPromotion(world, other);

  expect(await ok(manager.get(PROMOTIONS))).toMatchObject([{id: shared.id}]);
  expect(await manager.post(PROMOTIONS, draftFor(both))).toMatchObject(
    refused(403, 'forbidden'),
  );
  expect(
    await manager.put(
      `${PROMOTIONS}/${shared.id}`,
      draftFor([plan.facilityId]),
    ),
  ).toMatchObject(refused(403, 'forbidden'));
  expect(await manager.delete(`${PROMOTIONS}/${foreign.id}`)).toMatchObject(
    refused(404, 'not_found'),
  );
});

test.each([
  [{percentOff: 101}, 'percentOff'],
  [{validTo: '2027-02-28'}, 'validTo'],
  [{facilityIds: [randomUUID()]}, 'facilityIds'],
  [{titles: {fr: ' '}}, 'titles.fr'],
])('bad input %# names its field', async (values, field) => {
  const admin = await addStaff(world, 'admin');
  const {facilityId} = await addPlan(world);
  expect(
    await admin.post(PROMOTIONS, draftFor([facilityId], values)),
  ).toMatchObject(refused(400, 'invalid_input', {field}));
});
