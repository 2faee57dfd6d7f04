import {
  activitySchema,
  facilityOfferSchema,
  facilitySchema,
  promotionSchema,
} from '@douz/domain/contracts/catalogue';
import {
  networkSchema,
  SERVER_TIME_HEADER,
} from '@douz/domain/contracts/network';
import {seatsLeft} from '@douz/domain/rules/slots';
import {wallClockAt} from '@douz/domain/rules/time';
import {expect, test} from 'vitest';
import {sampleId} from '../../src/sample/ids';
import {PROMO_CODE, sampleNetwork} from '../../src/sample/network';
import {samplePlan} from '../../src/sample/plans';
import {facilityIds} from '../../src/sample/venues';
import {read, refusal} from '../support/answers';
import {onEachBackend} from '../support/backends';

const network = sampleNetwork('2027-03-01');
const sorted = rows => rows.toSorted((a, b) => a.id.localeCompare(b.id));

onEachBackend(backend => {
  test('tells its time, in every answer, and the zone', async () => {
    const {serverTime, zone} = await read(
      networkSchema,
      backend.http.get('/network'),
    );
    const {headers} = await backend.http.get('/health');

    expect(serverTime).toMatch(/^2027-03-01T10:0/);
    expect(headers[SERVER_TIME_HEADER]).toMatch(/^2027-03-01T10:0/);
    expect(wallClockAt(Date.parse('2027-01-31T23:30Z'), zone).time).toBe(
      '23:30',
    );
  });

  test('lists the activities and facilities as they were loaded', async () => {
    const activities = await read(
      activitySchema.array(),
      backend.http.get('/activities'),
    );
    const facilities = await read(
      facilitySchema.array(),
      backend.http.get('/facilities'),
    );
    const inAnyOrder = facility => ({
      ...facility,
      activityIds: new Set(facility.activityIds),
    });

    expect(sorted(activities)).toEqual(network.activities);
    expect(sorted(facilities).map(inAnyOrder)).toEqual(
      network.facilities.map(inAnyOrder),
    );
  });

  test('counts the seats of on-site members in every plan that shares a slot', async () => {
    const {plans} = await read(
      facilityOfferSchema,
      backend.http.get(`/facilities/${facilityIds.family}`),
    );
    const monthly = plans.find(
      ({id}) => id === samplePlan(facilityIds.family).id,
    );

    expect(monthly.slots.map(seatsLeft).slice(-3)).toEqual([15, 1, 0]);
  });

  test('drops a closure once it is over', async () => {
    await backend.goTo('2027-03-11T00:00:00Z');
    const {data} = await backend.http.get(`/facilities/${facilityIds.closed}`);

    expect(data.closures).toEqual([]);
  });

  test('lists the running promotions, and never their codes', async () => {
    await backend.goTo('2027-04-01T10:00:00Z');
    const answer = await backend.http.get('/promotions');

    expect(sorted(await read(promotionSchema.array(), answer))).toMatchObject([
      {percentOff: 10, needsCode: false},
      {percentOff: 25, needsCode: true},
    ]);
    expect(JSON.stringify(answer.data)).not.toContain(PROMO_CODE);
  });

  test('answers 404 for an unknown facility', async () => {
    expect(
      await refusal(
        backend.http.get(`/facilities/${sampleId('facility', 999)}`),
      ),
    ).toMatchObject({status: 404, code: 'not_found'});
  });
});
