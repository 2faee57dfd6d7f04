import {expect, test} from 'vitest';
import {picture, uploadOf} from '../../beneficiaries/pictures';
import {addStaff} from '../../support/callers';
import {ok} from '../../support/client';
import {addSubscriber, openFacility} from '../../support/desk';
import {startWorld} from '../../support/world';
import {scanCard, sessionsOf} from './guarding';

const world = startWorld();

test('the guard is shown whose card it is, but no birth date, contact or amount', async () => {
  const {plan, guard} = await openFacility(world);
  const member = await addSubscriber(world, plan);
  expect(await scanCard(guard, member)).toMatchObject({
    reason: 'outside_slot',
    entrant: {slots: [{weekday: 1}, {weekday: 2}]},
  });

  world.setTime('2027-03-01T16:45:00Z');
  const verdict = await scanCard(guard, member, 'once');
  expect(verdict).toMatchObject({
    result: 'granted',
    entrant: {fullName: 'Amina Alaoui', age: 38, lastEntryAt: null},
  });
  expect(JSON.stringify(verdict)).not.toMatch(/1988-04-12|\+212|REG-|price/);
  expect(await scanCard(guard, member, 'once')).toEqual(verdict);
  expect(await scanCard(guard, member)).toMatchObject({
    reason: 'already_entered',
    entrant: {lastEntryAt: '2027-03-01T16:45:00.000Z'},
  });
  expect(await sessionsOf(member)).toBe(1);
});

test("another facility's member, and a code that is no card, show no one", async () => {
  const [{guard}, {plan}] = [
    await openFacility(world),
    await openFacility(world),
  ];
  expect(await scanCard(guard, await addSubscriber(world, plan))).toEqual({
    result: 'denied',
    reason: 'wrong_facility',
    entrant: null,
  });
  expect(
    await ok(guard.post('/staff/gate/scans', {scanId: 'a', token: 'menu'})),
  ).toEqual({result: 'denied', reason: 'invalid_token', entrant: null});
  expect(await ok(guard.post('/staff/gate/lookup', {text: 'amina'}))).toEqual({
    entrants: [],
    hasMore: false,
  });
});

test("the guard is told once of the holder's change of name or photo, and never of the counter's", async () => {
  const {plan, facilityId} = await openFacility(world, {slotsPerWeek: 0});
  const member = await addSubscriber(world, plan);
  const {id} = member.self;
  const photo = await uploadOf(picture().jpeg());
  const days = [
    [false, () => member.get('/account')],
    [
      true,
      () => member.patch(`/beneficiaries/${id}`, {fullName: 'Nadia Tazi'}),
    ],
    [false, () => member.get('/account')],
    [true, () => member.put(`/beneficiaries/${id}/photo`, photo)],
    [
      false,
      manager =>
        manager.patch(`/staff/members/${id}`, {fullName: 'Nadya Tazi'}),
    ],
    [false, manager => manager.put(`/staff/members/${id}/photo`, photo)],
  ];
  for (const [day, [identityChanged, change]] of days.entries()) {
    world.setTime(`2027-03-0${day + 1}T11:00:00Z`);
    const manager = await addStaff(world, 'manager', facilityId);
    await ok(change(manager));
    expect(await scanCard(manager, member)).toMatchObject({
      result: 'granted',
      entrant: {identityChanged},
    });
  }
});
