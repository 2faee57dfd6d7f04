import {atFacility, calledBy, type Examples, type Scene} from '../example';
import {holderWithPhoto, photoUpload} from '../photos';
import {
  newAttempt,
  newRegistration,
  registerOnSite,
  unpaidOrder,
} from '../purchases';

async function unpaidCode(scene: Scene) {
  const {paymentCode} = await unpaidOrder(scene);
  return {body: {paymentCode}};
}

export const counterExamples: Examples = calledBy('cashier', {
  'POST /staff/cash-payments/lookup': unpaidCode,
  'POST /staff/cash-payments': unpaidCode,
  'POST /staff/quotes': async scene => ({
    body: (await newRegistration(scene)).body,
  }),
  'POST /staff/registrations': newRegistration,
  'POST /staff/renewals': async scene => {
    const {id} = await registerOnSite(scene);
    await scene.pool.query(
      `update subscriptions set start_date = start_date - 20, end_date = end_date - 20,
        held_until = held_until - interval '20 days' where id = $1`,
      [id],
    );
    return {headers: newAttempt(), body: {subscriptionId: id}};
  },
  'GET /staff/till': atFacility,
  'GET /staff/invoices/{id}/pdf': ({family}) => ({
    params: {id: family.receiptId},
    expects: '%PDF',
  }),

  'POST /staff/members/search': ({facilityId, family}) => ({
    body: {facilityId, text: family.phone},
    expects: family.holderId,
  }),
  'GET /staff/members/{id}': ({family}) => ({params: {id: family.holderId}}),
  'PATCH /staff/members/{id}': ({family}) => ({
    params: {id: family.holderId},
    body: {fullName: 'Houda Berrada', birthDate: '1979-11-02'},
  }),
  'GET /staff/members/{id}/photo': holderWithPhoto,
  'PUT /staff/members/{id}/photo': photoUpload,
  'DELETE /staff/members/{id}/photo': holderWithPhoto,
});
