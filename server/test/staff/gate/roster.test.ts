import {expect, test} from 'vitest';
import {closures} from '../../../src/catalogue/catalogue.tables';
import {addMember} from '../../support/callers';
import {addPlan} from '../../support/catalogue';
import {ok} from '../../support/client';
import {addSubscriber, openFacility} from '../../support/desk';
import {basketOf, placeOrder} from '../../support/purchases';
import {startWorld} from '../../support/world';
import {scanCard} from './guarding';

const world = startWorld();

test("the roster has today's sessions, with who has paid for them and who came", async () => {
  const {plan, facilityId, guard} = await openFacility(world);
  const freeAccess = await addPlan(world, {facilityId, slotsPerWeek: 0});
  const sara = await addSubscriber(world, plan, {fullName: 'Sara'});
  const omar = await addSubscriber(world, freeAccess, {fullName: 'Omar'});
  await addSubscriber(world, plan, {fullName: 'Aya'});
  await addSubscriber(world, freeAccess, {fullName: 'Nour'});
  const unpaid = await addMember(world);
  await ok(placeOrder(unpaid, {...basketOf(unpaid, plan), method: 'counter'}));
  world.setTime('2027-03-01T17:05:00Z');
  await scanCard(guard, sara);
  await scanCard(guard, omar);

  const [monday] = plan.slotIds;
  expect(await ok(guard.get('/staff/gate/roster'))).toMatchObject({
    closedFor: null,
    sessions: [
      {
        id: monday,
        hours: {start: '17:00', end: '18:00'},
        expected: 2,
        entered: 1,
      },
      {
        id: freeAccess.id,
        hours: null,
        planNames: {en: 'Monthly'},
        expected: 2,
        entered: 1,
      },
    ],
  });
  const attendees = (caller, id) => ok(caller.get(`/staff/gate/roster/${id}`));
  expect(await attendees(guard, monday)).toMatchObject([
    {fullName: 'Aya', enteredAt: null},
    {fullName: 'Sara', enteredAt: '2027-03-01T17:05:00.000Z'},
  ]);
  expect(await attendees(guard, freeAccess.id)).toMatchObject([
    {fullName: 'Omar'},
  ]);
  expect(await attendees((await openFacility(world)).guard, monday)).toEqual(
    [],
  );
});

test('a closure empties it and gives its reason', async () => {
  const {plan, facilityId, guard} = await openFacility(world);
  await addSubscriber(world, plan);
  const reasons = {fr: 'Travaux'};
  await world.db.insert(closures).values({
    facilityId,
    startDate: '2027-03-01',
    endDate: '2027-03-01',
    reasons,
  });
  expect(await ok(guard.get('/staff/gate/roster'))).toEqual({
    closedFor: reasons,
    sessions: [],
  });
});
