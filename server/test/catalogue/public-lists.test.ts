import {facilityOfferSchema} from '@douz/domain/contracts/catalogue';
import {expect, test} from 'vitest';
import {closures} from '../../src/catalogue/catalogue.tables';
import {addPlan} from '../support/catalogue';
import {ok, refused} from '../support/client';
import {startWorld} from '../support/world';

const world = startWorld();
const listed = async id =>
  (await ok(world.anyone.get('/facilities'))).find(
    facility => facility.id === id,
  );

test('a facility shows its plans and their slots to anyone', async () => {
  const plan = await addPlan(world);
  const offer = await ok(world.anyone.get(`/facilities/${plan.facilityId}`));
  expect(facilityOfferSchema.parse(offer)).toEqual(offer);
  expect(offer).toMatchObject({
    name: 'Piscine Al Amal',
    city: 'Fès',
    activityIds: [plan.activityId],
    plans: [{name: 'Mensuel', slotsPerWeek: 2}],
  });
  expect(offer.plans[0].slots[0]).toMatchObject({
    planId: plan.id,
    weekday: 1,
    start: '17:00',
    capacity: 20,
    booked: 0,
  });
  expect(await ok(world.anyone.get('/activities'))).toMatchObject([
    {name: 'Natation'},
  ]);
});

test('the list is downloaded again only when the catalogue has changed', async () => {
  const {headers} = await world.anyone.get('/facilities');
  const again = async () =>
    (
      await world.anyone.get('/facilities', {
        'if-none-match': headers.get('etag'),
      })
    ).status;
  expect(headers.get('content-encoding')).toBe('gzip');
  expect(await again()).toBe(304);
  await addPlan(world);
  expect(await again()).toBe(200);
});

test('a closure is listed until it is over, and an archived facility not at all', async () => {
  const {facilityId} = await addPlan(world);
  await world.db.insert(closures).values({
    facilityId,
    startDate: '2027-03-01',
    endDate: '2027-03-01',
    reasons: {fr: 'Travaux'},
  });
  expect((await listed(facilityId)).closures).toHaveLength(1);
  world.setTime('2027-03-02T00:00:00Z');
  expect((await listed(facilityId)).closures).toEqual([]);

  await world.query(
    "update facilities set archived_at = '2027-03-02' where id = $1",
    [facilityId],
  );
  expect(await listed(facilityId)).toBeUndefined();
  expect(await world.anyone.get(`/facilities/${facilityId}`)).toMatchObject(
    refused(404, 'not_found'),
  );
});
