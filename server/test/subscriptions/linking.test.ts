import {expect, test} from 'vitest';
import {addGate, addMember, addPerson, addStaff} from '../support/callers';
import {addPlan, booked} from '../support/catalogue';
import {ok, refused} from '../support/client';
import {
  basketOf,
  placeOrder,
  registerOnSite,
  tokenOf,
} from '../support/purchases';
import {startWorld} from '../support/world';

const world = startWorld();
const BORN = '2015-04-03';

async function registered(person = {}) {
  const plan = await addPlan(world);
  const cashier = await addStaff(world, 'cashier', plan.facilityId);
  const {reference} = await ok(registerOnSite(cashier, plan, person));
  return {plan, cashier, reference};
}

const link = (member, reference, birthDate = BORN) =>
  member.post('/registrations/link', {reference, birthDate});

test('a linked registration brings its person, its card and its receipt', async () => {
  const {plan, cashier, reference} = await registered();
  const member = await addMember(world);
  const linked = await ok(link(member, ` ${reference.toLowerCase()} `));
  expect(linked).toMatchObject({
    reference,
    source: 'counter_linked',
    status: 'active',
    beneficiaryName: 'Salma Idrissi',
  });
  expect(await ok(link(member, reference))).toEqual(linked);
  expect(await ok(member.get('/subscriptions'))).toEqual([linked]);
  expect(await ok(member.get('/invoices'))).toHaveLength(2);
  expect(await booked(world, plan)).toBe(1);
  expect(await registerOnSite(cashier, plan)).toMatchObject(
    refused(422, 'already_subscribed'),
  );

  world.setTime('2027-03-01T17:00:00Z');
  const gate = await addGate(world, plan.facilityId);
  expect(await gate.scan(await tokenOf(member))).toEqual({result: 'granted'});
});

test('an unknown reference is not found, and only one account gets a known one', async () => {
  const {reference} = await registered();
  const members = [await addMember(world), await addMember(world)];
  expect(await link(members[0], 'REG-00000000')).toMatchObject(
    refused(404, 'reference_not_found'),
  );
  const answers = await Promise.all(
    members.map(member => link(member, reference)),
  );
  expect(answers.map(({status, body}) => [status, body.code]).sort()).toEqual([
    [200, undefined],
    [409, 'already_linked'],
  ]);
});

test("an account's fifth wrong birth date locks it for 15 minutes", async () => {
  const member = await addMember(world);
  const statuses = [];
  for (let tries = 0; tries < 5; tries += 1) {
    statuses.push(
      (await link(member, (await registered()).reference, '2000-01-01')).status,
    );
  }
  expect(statuses).toEqual([422, 422, 422, 422, 423]);

  const {reference} = await registered();
  world.setTime('2027-03-01T10:14:59Z');
  expect(await link(member, reference)).toMatchObject(
    refused(423, 'link_locked', {retryAfterSeconds: 1}),
  );
  world.setTime('2027-03-01T10:15:00Z');
  expect((await link(member, reference)).status).toBe(200);
});

test('many accounts at once get five guesses at a reference in all', async () => {
  const {reference} = await registered();
  const guess = async () =>
    (await link(await addMember(world), reference, '2000-01-01')).status;
  const statuses = await Promise.all(Array.from({length: 8}, guess));
  expect(statuses.sort()).toEqual([422, 422, 422, 422, 423, 423, 423, 423]);
});

test('the person joins a beneficiary of the same name and birth date, and a twin does not', async () => {
  const member = await addMember(world);
  const salma = await addPerson(world, member, {
    fullName: 'SALMA Idrissi',
    birthDate: BORN,
  });
  expect(
    (await ok(link(member, (await registered()).reference))).beneficiaryId,
  ).toBe(salma.id);
  const twin = await registered({fullName: 'Sara Idrissi'});
  expect((await ok(link(member, twin.reference))).beneficiaryId).not.toBe(
    salma.id,
  );
});

test('the app and the counter selling one plan to a linked person at once sell it once', async () => {
  for (let round = 0; round < 5; round += 1) {
    const {plan, cashier, reference} = await registered();
    const member = await addMember(world);
    const {beneficiaryId: id} = await ok(link(member, reference));
    const gym = await addPlan(world, {
      facilityId: plan.facilityId,
      slotsPerWeek: 0,
    });
    const answers = await Promise.all([
      placeOrder(member, {
        ...basketOf(member, gym, [{id}]),
        expectedTotal: 100,
      }),
      registerOnSite(cashier, gym),
    ]);
    expect(answers.map(({status, body}) => body.code ?? status).sort()).toEqual(
      [200, 'already_subscribed'],
    );
  }
});
