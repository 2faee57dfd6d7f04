import {beneficiarySchema} from '@douz/domain/contracts/beneficiaries';
import {personalDataSchema} from '@douz/domain/contracts/personal-data';
import {MOST_BENEFICIARIES} from '@douz/domain/rules/people';
import {expect, test} from 'vitest';
import {addMember, addPerson} from '../support/callers';
import {addPlan} from '../support/catalogue';
import {ok, refused} from '../support/client';
import {basketOf, buy, placeOrder} from '../support/purchases';
import {START, startWorld} from '../support/world';

const world = startWorld();

const lina = {
  fullName: 'لينا العلوي',
  birthDate: '2019-09-09',
  relation: 'child',
};
const pathOf = person => `/beneficiaries/${person.id}`;

test('people are added, edited and removed, and the holder is listed first', async () => {
  const member = await addMember(world);
  const added = await ok(member.post('/beneficiaries', lina));
  expect(beneficiarySchema.strict().parse(added)).toMatchObject({
    ...lina,
    accountId: member.id,
    photoUrl: null,
  });

  await ok(member.patch(pathOf(added), {fullName: '  Lina   Alaoui '}));
  expect(await ok(member.get('/beneficiaries'))).toMatchObject([
    {relation: 'self'},
    {...lina, fullName: 'Lina Alaoui'},
  ]);

  expect((await member.delete(pathOf(added))).status).toBe(204);
  expect(await ok(member.get('/beneficiaries'))).toHaveLength(1);
});

test('nobody is born tomorrow', async () => {
  const member = await addMember(world);
  const child = await addPerson(world, member);
  const unborn = {...lina, birthDate: '2027-03-02'};
  const refusal = refused(400, 'invalid_input', {field: 'birthDate'});
  expect(await member.post('/beneficiaries', unborn)).toMatchObject(refusal);
  expect(await member.patch(pathOf(child), unborn)).toMatchObject(refusal);
});

test('the holder is the one `self` person, stays, and stays an adult', async () => {
  const member = await addMember(world);
  const child = await addPerson(world, member);
  const fixed = refused(422, 'holder_is_fixed');
  expect(
    await member.post('/beneficiaries', {...lina, relation: 'self'}),
  ).toMatchObject(fixed);
  expect(await member.patch(pathOf(child), {relation: 'self'})).toMatchObject(
    fixed,
  );
  expect(
    await member.patch(pathOf(member.self), {relation: 'spouse'}),
  ).toMatchObject(fixed);
  expect(await member.delete(pathOf(member.self))).toMatchObject(fixed);
  for (const path of ['/account', pathOf(member.self)]) {
    expect(await member.patch(path, {birthDate: '2015-01-01'})).toMatchObject(
      refused(422, 'under_age'),
    );
  }
});

test('the account and its `self` person stay in step', async () => {
  const member = await addMember(world);
  const first = {fullName: 'Amina Bennani', birthDate: '1987-01-01'};
  expect(await ok(member.patch('/account', first))).toMatchObject(first);
  expect(await ok(member.get('/beneficiaries'))).toMatchObject([first]);

  const second = {fullName: 'Amina Idrissi', birthDate: '1986-02-02'};
  await ok(member.patch(pathOf(member.self), second));
  expect(await ok(member.get('/account'))).toMatchObject(second);
});

test('while an order is unpaid, the person stays, and stays in the band', async () => {
  const member = await addMember(world);
  const child = await addPerson(world, member);
  await ok(placeOrder(member, basketOf(member, await addPlan(world), [child])));

  expect(
    await member.patch(pathOf(child), {birthDate: '2009-03-01'}),
  ).toMatchObject(
    refused(422, 'birth_date_outside_band', {field: 'birthDate'}),
  );
  expect(
    (await member.patch(pathOf(child), {birthDate: '2009-03-02'})).status,
  ).toBe(200);
  expect(await member.delete(pathOf(child))).toMatchObject(
    refused(422, 'beneficiary_subscribed'),
  );

  world.setTime('2027-03-01T10:30:00Z');
  expect((await member.delete(pathOf(child))).status).toBe(204);
});

test('the same holds to the last day of a subscription, and the invoices outlast the person', async () => {
  const member = await addMember(world);
  const child = await addPerson(world, member);
  await buy(world, member, basketOf(member, await addPlan(world), [child]));
  const makeAdult = () =>
    member.patch(pathOf(child), {birthDate: '1990-01-01'});

  world.setTime('2027-03-31T23:59:59Z');
  expect((await makeAdult()).status).toBe(422);
  expect((await member.delete(pathOf(child))).status).toBe(422);

  world.setTime('2027-04-01T00:00:00Z');
  expect((await makeAdult()).status).toBe(200);
  expect((await member.delete(pathOf(child))).status).toBe(204);
  const {orders, invoices} = personalDataSchema.parse(
    await ok(member.get('/account/export')),
  );
  expect([orders.length, invoices.length]).toEqual([1, 2]);
});

test('a new name is noted for the guard, and other edits are not', async () => {
  const member = await addMember(world);
  const child = await addPerson(world, member);
  const noted = () =>
    world.query(
      'select identity_changed_at as at, search_name from beneficiaries where id = $1',
      [child.id],
    );

  await ok(
    member.patch(pathOf(child), {fullName: child.fullName, relation: 'other'}),
  );
  expect(await noted()).toMatchObject([{at: null}]);
  await ok(member.patch(pathOf(child), {fullName: 'Réda Alaoui'}));
  expect(await noted()).toEqual([
    {at: new Date(START), search_name: 'reda alaoui'},
  ]);
});

test('another family’s people look like nobody', async () => {
  const child = await addPerson(world, await addMember(world));
  const stranger = await addMember(world);
  expect(await stranger.patch(pathOf(child), lina)).toMatchObject(
    refused(404, 'not_found'),
  );
  expect(await stranger.delete(pathOf(child))).toMatchObject(
    refused(404, 'not_found'),
  );
});

test('additions made at once do not pass the size of a family', async () => {
  const member = await addMember(world);
  for (let size = 1; size < MOST_BENEFICIARIES - 2; size += 1) {
    await addPerson(world, member);
  }
  const answers = await Promise.all(
    Array.from({length: 5}, () => member.post('/beneficiaries', lina)),
  );
  expect(answers.map(({status}) => status).sort()).toEqual([
    200, 200, 422, 422, 422,
  ]);
});
