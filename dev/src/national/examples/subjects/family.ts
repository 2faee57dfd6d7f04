import {plusMonths} from '@douz/domain/rules/calendar';
import {idOf} from '../../numbering';
import {orderOf} from '../../sales';
import {bare, calledBy, type Examples, type Scene} from '../example';
import {addHolder} from '../people';
import {holderWithPhoto, photoUpload} from '../photos';
import {addSeat, registerOnSite, unpaidOrder} from '../purchases';
import {insertRow} from '../rows';

const childOn = (today: string) => ({
  fullName: 'Yassine Alaoui',
  birthDate: plusMonths(today, -120),
  relation: 'child',
});

const addSpouse = (scene: Scene) =>
  insertRow(scene, 'beneficiaries', {
    account_id: idOf('account', scene.family.number),
    full_name: 'Driss Tazi',
    search_name: 'driss tazi',
    birth_date: '1982-09-30',
    relation: 'spouse',
    created_at: scene.today,
  });

export const familyExamples: Examples = {
  'GET /network': bare,
  'GET /health': bare,
  'GET /activities': bare,
  'GET /facilities': bare,
  'GET /facilities/{id}': ({facilityId: id}) => ({params: {id}}),
  'GET /promotions': bare,
  ...calledBy('member', {
    'GET /beneficiaries': bare,
    'POST /beneficiaries': ({today}) => ({body: childOn(today)}),
    'PATCH /beneficiaries/{id}': ({family, today}) => ({
      params: {id: family.personIds[1] ?? ''},
      body: childOn(today),
    }),
    'DELETE /beneficiaries/{id}': async scene => ({
      params: {id: await addSpouse(scene)},
    }),
    'GET /beneficiaries/{id}/photo': holderWithPhoto,
    'PUT /beneficiaries/{id}/photo': photoUpload,
    'DELETE /beneficiaries/{id}/photo': holderWithPhoto,

    'POST /orders/quote': async scene => {
      const {token, holderId} = await addHolder(scene);
      return {
        token,
        body: {...(await addSeat(scene)), beneficiaryIds: [holderId]},
      };
    },
    'POST /orders': async scene =>
      orderOf(await addHolder(scene), await addSeat(scene)),
    'GET /orders': bare,
    'GET /orders/{id}': ({family}) => ({params: {id: family.orderId}}),
    'POST /orders/{id}/cancel': async scene => {
      const {id, token} = await unpaidOrder(scene);
      return {token, params: {id}, expects: 'cancelled'};
    },

    'GET /subscriptions': bare,
    'GET /subscriptions/{id}': ({family}) => ({
      params: {id: family.subscriptionId},
    }),
    'POST /registrations/link': async scene => {
      const {reference, birthDate} = await registerOnSite(scene);
      return {body: {reference, birthDate}};
    },
    'GET /access-tokens': () => ({query: {count: '10'}}),
    'GET /invoices': bare,
    'GET /invoices/{id}/pdf': ({family}) => ({
      params: {id: family.receiptId},
      expects: '%PDF',
    }),
  }),
};
