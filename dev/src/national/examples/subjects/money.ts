import {randomUUID} from 'node:crypto';
import {plusDays} from '@douz/domain/rules/calendar';
import {atFacility, calledBy, type Examples, type Scene} from '../example';
import {registerOnSite} from '../purchases';
import {insertRow} from '../rows';

export const monthUpTo = (today: string) => ({
  startDate: plusDays(today, -30),
  endDate: today,
});

const monthAtFacility = ({facilityId, today}: Scene) => ({
  query: {facilityId, ...monthUpTo(today)},
});

const payTwice = (scene: Scene) =>
  insertRow(scene, 'payments', {
    order_id: scene.family.orderId,
    tender: 'cmi',
    external_id: randomUUID(),
    amount: 50_000,
    state: 'to_return',
    received_at: scene.today,
  });

export const moneyExamples: Examples = calledBy('manager', {
  'GET /staff/reports/takings': monthAtFacility,
  'GET /staff/reports/takings/export': monthAtFacility,
  'GET /staff/reports/visits': monthAtFacility,
  'GET /staff/reports/visits/export': monthAtFacility,
  'GET /staff/reports/fill': atFacility,
  'GET /staff/reports/fill/export': atFacility,

  'GET /staff/stray-payments': async scene => ({
    ...atFacility(scene),
    expects: await payTwice(scene),
  }),
  'POST /staff/stray-payments/{id}/returned': async scene => ({
    params: {id: await payTwice(scene)},
  }),
  'GET /staff/subscriptions/{id}/refund': ({family}) => ({
    params: {id: family.subscriptionId},
  }),
  'POST /staff/subscriptions/{id}/cancel': async scene => ({
    params: {id: (await registerOnSite(scene)).id},
    body: {refund: 150},
  }),
});
