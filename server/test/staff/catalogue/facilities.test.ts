import {expect, test} from 'vitest';
import {addStaff} from '../../support/callers';
import {addPlan, addPromotion} from '../../support/catalogue';
import {ok, refused} from '../../support/client';
import {startWorld} from '../../support/world';
import {actionsOf, FACILITIES, managedFacility, subscriberOf} from './support';

const world = startWorld();
const ACTIVITIES = '/staff/catalogue/activities';

const details = (name, values = {}) => ({
  names: {fr: name, ar: 'مسبح الزيتون', en: ' '},
  cityNames: {fr: 'Meknès'},
  phone: '05 35 52 14 78',
  lat: 33.89,
  lng: -5.55,
  ...values,
});
const monday = (open, close) => ({weekday: 1, open, close});

test('an administrator builds a facility from nothing, and a family subscribes', async () => {
  const admin = await addStaff(world, 'admin');
  const activity = await ok(
    admin.post(ACTIVITIES, {names: {fr: 'Aquagym'}, icon: 'swimming'}),
  );
  const {id} = await ok(admin.post(FACILITIES, details(' Piscine  Zitoune')));
  const path = `${FACILITIES}/${id}`;
  await ok(
    admin.put(`${path}/hours`, {
      openingHours: [monday('15:00', '22:00'), monday('08:00', '12:00')],
    }),
  );
  const plan = await ok(
    admin.post(`${path}/plans`, {
      activityId: activity.id,
      names: {fr: 'Mensuel'},
      durationMonths: 1,
      slotsPerWeek: 1,
      priceBands: [{minAge: 0, maxAge: 120, price: 149.5}],
      slotIds: [],
    }),
  );
  const [slot] = await ok(
    admin.post(`${path}/slots`, {
      slots: [
        {
          activityId: activity.id,
          weekday: 1,
          start: '17:30',
          end: '18:30',
          capacity: 12,
          planIds: [plan.id],
        },
      ],
    }),
  );
  await subscriberOf(world, {...plan, slotIds: [slot.id]});

  const offer = await ok(world.anyone.get(`/facilities/${id}`));
  expect(offer.names).toEqual({fr: 'Piscine Zitoune', ar: 'مسبح الزيتون'});
  expect(offer).toMatchObject({
    phone: '+212535521478',
    openingHours: [monday('08:00', '12:00'), monday('15:00', '22:00')],
    plans: [{priceBands: [{price: 149.5}], slots: [{capacity: 12, booked: 1}]}],
  });
  expect(await ok(admin.get(FACILITIES))).toContainEqual(
    expect.objectContaining({
      id,
      activityIds: [activity.id],
      planCount: 1,
      slotCount: 1,
      closedToday: false,
    }),
  );
  expect(await actionsOf(world, admin)).toEqual([
    'activity_added',
    'facility_added',
    'hours_changed',
    'plan_added',
    'slot_added',
  ]);
});

test('a name is used once in a city', async () => {
  const admin = await addStaff(world, 'admin');
  const answers = await Promise.all(
    ['Stade Étoile', 'stade etoile'].map(name =>
      admin.post(FACILITIES, details(name)),
    ),
  );

  expect(answers.map(({body}) => body.code).sort()).toEqual([
    'name_taken',
    undefined,
  ]);
  await ok(
    admin.post(FACILITIES, details('Stade Étoile', {cityNames: {fr: 'Oujda'}})),
  );
});

test('hours must be in order, apart, and still hold every slot', async () => {
  const {manager, path, read} = await managedFacility(world, {
    times: [{weekday: 1, start: '17:00', end: '18:00'}],
  });
  const set = (...openingHours) => manager.put(`${path}/hours`, {openingHours});

  expect(await set(monday('18:00', '08:00'))).toMatchObject(
    refused(400, 'invalid_input', {field: 'openingHours.0.close'}),
  );
  expect(
    await set(monday('08:00', '19:00'), monday('19:00', '22:00')),
  ).toMatchObject(
    refused(422, 'hours_overlap', {field: 'openingHours.1.open'}),
  );
  expect(await set(monday('08:00', '17:59'))).toMatchObject(
    refused(422, 'hours_exclude_slots'),
  );
  expect((await read()).openingHours).toHaveLength(7);
  await ok(set(monday('17:00', '18:00')));
  expect(await actionsOf(world, manager)).toEqual(['hours_changed']);
});

test('a manager works at their own facility alone', async () => {
  const own = await managedFacility(world);
  const other = await managedFacility(world);
  const {manager} = own;

  expect(await ok(manager.get(FACILITIES))).toMatchObject([
    {id: own.plan.facilityId, planCount: 1, slotCount: 6},
  ]);
  await ok(manager.put(own.path, details('Piscine Hamria')));
  for (const attempt of [
    manager.get(other.path),
    manager.put(other.path, details('Ailleurs')),
    manager.post(`${other.path}/plans`, other.planDraft),
    manager.put(`${own.path}/plans/${other.plan.id}`, own.planDraft),
    manager.delete(`${own.path}/slots/${other.slotDraft.id}`),
  ]) {
    expect(await attempt).toMatchObject(refused(404, 'not_found'));
  }
  for (const attempt of [
    manager.post(FACILITIES, details('Annexe')),
    manager.delete(own.path),
    manager.post(ACTIVITIES, {names: {fr: 'Padel'}, icon: 'tennis'}),
  ]) {
    expect(await attempt).toMatchObject(refused(403, 'forbidden'));
  }
});

test('a facility without a history is deleted, and leaves its promotions', async () => {
  const admin = await addStaff(world, 'admin');
  const plan = await addPlan(world);
  const promotion = await addPromotion(world, plan);
  const path = `${FACILITIES}/${plan.facilityId}`;

  expect(await ok(admin.delete(path))).toEqual({outcome: 'deleted'});
  expect((await admin.get(path)).status).toBe(404);
  expect(await ok(admin.get('/staff/catalogue/promotions'))).toMatchObject([
    {id: promotion.id, facilityIds: []},
  ]);
});

test('one that has sold is archived: hidden from the list, with its cards intact', async () => {
  const admin = await addStaff(world, 'admin');
  const plan = await addPlan(world);
  const path = `${FACILITIES}/${plan.facilityId}`;
  await ok(admin.put(path, details('Piscine Agdal')));
  const member = await subscriberOf(world, plan);
  const isListed = async () =>
    (await ok(world.anyone.get('/facilities'))).some(
      ({id}) => id === plan.facilityId,
    );

  expect(await ok(admin.delete(path))).toEqual({outcome: 'archived'});
  expect(await isListed()).toBe(false);
  expect(await ok(member.get('/subscriptions'))).toMatchObject([
    {status: 'active'},
  ]);
  await ok(admin.post(`${path}/restore`));
  expect(await isListed()).toBe(true);
  expect(await actionsOf(world, admin)).toEqual([
    'facility_changed',
    'facility_archived',
    'facility_restored',
  ]);
});

test('an activity can be renamed, and deleted only while nothing uses it', async () => {
  const admin = await addStaff(world, 'admin');
  const {activityId} = await addPlan(world);
  const {id} = await ok(
    admin.post(ACTIVITIES, {names: {fr: 'Judo'}, icon: 'other'}),
  );
  const rename = fr =>
    admin.put(`${ACTIVITIES}/${id}`, {names: {fr}, icon: 'martial-arts'});

  expect(await rename('NATATION')).toMatchObject(refused(422, 'name_taken'));
  await ok(rename('Karaté'));
  expect(await ok(admin.get(ACTIVITIES))).toContainEqual({
    id,
    names: {fr: 'Karaté'},
    icon: 'martial-arts',
    inUse: false,
  });
  expect(await admin.delete(`${ACTIVITIES}/${activityId}`)).toMatchObject(
    refused(422, 'activity_in_use'),
  );
  expect(await ok(admin.delete(`${ACTIVITIES}/${id}`))).toEqual({
    outcome: 'deleted',
  });
  expect(await actionsOf(world, admin)).toEqual([
    'activity_added',
    'activity_changed',
    'activity_deleted',
  ]);
});
