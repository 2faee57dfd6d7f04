import type {FacilityOffer, Promotion} from '@douz/domain/contracts/catalogue';
import type {Network} from '@douz/domain/contracts/network';
import {isRunning} from '@douz/domain/rules/promotions';
import {toIso} from '@douz/domain/rules/time';
import {PROCESSORS} from '../payments';
import type {RouteTable} from '../route';
import {facilityView, planView} from '../views';
import {byId, ZONE} from '../world';

export const catalogueRoutes: RouteTable = {
  'GET /health': () => ({status: 'ok'}),

  'GET /network': ({now}): Network => ({
    serverTime: toIso(now),
    zone: ZONE,
    processors: PROCESSORS,
    channels: ['email', 'sms'],
    operator: {
      name: 'Réseau sportif Douz',
      address: '12, avenue Ibn Sina, Rabat',
      email: 'contact@douz.test',
    },
  }),

  'GET /activities': ({network}) => network.activities,

  'GET /facilities': call =>
    call.network.facilities.map(facility => facilityView(call, facility)),

  'GET /facilities/:id': (call): FacilityOffer => ({
    ...facilityView(call, byId(call.network.facilities, call.id)),
    plans: call.network.plans
      .filter(plan => plan.facilityId === call.id)
      .map(plan => planView(call, plan.id)),
  }),

  'GET /promotions': ({network, today}): Promotion[] =>
    network.promotions
      .filter(promotion => isRunning(promotion, today))
      .map(({code, ...terms}) => ({
        ...terms,
        title: terms.titles.fr,
        needsCode: code !== null,
      })),
};
