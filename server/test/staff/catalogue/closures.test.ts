import {expect, test} from 'vitest';
import {addGate, addMember, addPerson} from '../../support/callers';
import {addPlan} from '../../support/catalogue';
import {ok, refused} from '../../support/client';
import {mailsTo} from '../../support/inbox';
import {basketOf, buy, tokenOf} from '../../support/purchases';
import {startWorld} from '../../support/world';
import {actionsOf, FACILITIES, managedFacility, subscriberOf} from './support';

const world = startWorld();

const closure = (startDate, endDate = startDate) => ({
  startDate,
  endDate,
  reasons: {fr: 'Vidange du bassin', ar: 'تفريغ الحوض'},
});

async function closureMails({email}) {
  const mails = await mailsTo(world, email);
  return mails.filter(({subject}) => /closure|fermeture|إغلاق/i.test(subject));
}

test('a closure moves the next session and shuts the gate, until it is lifted', async () => {
  const {manager, path, plan} = await managedFacility(world);
  const member = await subscriberOf(world, plan);
  const gate = await addGate(world, plan.facilityId);
  const {id} = await ok(
    manager.post(`${path}/closures`, closure('2027-03-01')),
  );

  expect(
    (await ok(world.anyone.get(`/facilities/${plan.facilityId}`))).closures,
  ).toEqual([{id, ...closure('2027-03-01')}]);
  expect(await ok(manager.get(FACILITIES))).toMatchObject([
    {closedToday: true},
  ]);
  expect(await ok(member.get('/subscriptions'))).toMatchObject([
    {nextSession: '2027-03-02T17:00:00.000Z'},
  ]);
  expect(await closureMails(member)).toHaveLength(1);
  world.setTime('2027-03-01T17:00:00Z');
  expect(await gate.scan(await tokenOf(member))).toMatchObject({
    result: 'denied',
  });

  expect(await ok(manager.delete(`${path}/closures/${id}`))).toEqual({
    id,
    familiesTold: 1,
  });
  expect(await gate.scan(await tokenOf(member))).toMatchObject({
    result: 'granted',
  });
  expect((await closureMails(member)).map(mail => mail.subject)).toEqual([
    'Temporary closure: Al Amal Pool',
    'Closure lifted: Al Amal Pool',
  ]);
  expect(await actionsOf(world, manager)).toEqual([
    'closure_added',
    'closure_lifted',
  ]);
});

test('each family that loses a session is told once, in its language', async () => {
  const {manager, path, plan} = await managedFacility(world);
  const family = await addMember(world, {language: 'ar'});
  await buy(
    world,
    family,
    basketOf(family, plan, [family.self, await addPerson(world, family)]),
  );
  const freeAccess = await subscriberOf(
    world,
    await addPlan(world, {facilityId: plan.facilityId, slotsPerWeek: 0}),
    {language: 'fr'},
  );
  const otherDays = await subscriberOf(world, {
    ...plan,
    slotIds: plan.slots.slice(4).map(({id}) => id),
  });
  const elsewhere = await subscriberOf(world, await addPlan(world));

  const notice = await ok(
    manager.post(`${path}/closures`, closure('2027-03-09', '2027-03-10')),
  );
  const afterTheirEnd = await ok(
    manager.post(`${path}/closures`, closure('2027-04-01', '2027-04-30')),
  );

  expect([notice.familiesTold, afterTheirEnd.familiesTold]).toEqual([2, 0]);
  expect(await closureMails(family)).toMatchObject([
    {
      subject: 'إغلاق مؤقت: مسبح الأمل',
      text: expect.stringContaining('تفريغ الحوض'),
    },
  ]);
  expect(await closureMails(freeAccess)).toMatchObject([
    {
      text: expect.stringContaining(
        'fermé du mardi 9 mars au mercredi 10 mars inclus',
      ),
    },
  ]);
  expect(await closureMails(otherDays)).toEqual([]);
  expect(await closureMails(elsewhere)).toEqual([]);
});

test.each([
  [closure('2027-02-20', '2027-02-28'), 422, 'closure_over'],
  [closure('2027-03-12', '2027-03-20'), 422, 'closures_overlap'],
  [closure('2027-03-20', '2027-03-19'), 400, 'invalid_input'],
])('the closure %j is refused', async (draft, status, code) => {
  const {manager, path, read} = await managedFacility(world);
  await ok(
    manager.post(`${path}/closures`, closure('2027-03-10', '2027-03-12')),
  );

  expect(await manager.post(`${path}/closures`, draft)).toMatchObject(
    refused(status, code),
  );
  expect((await read()).closures).toHaveLength(1);
});
